import type { Schema } from '@/lib/schemas/common';

export type InputResult<Value> =
  { status: 'blank' } | { status: 'valid'; value: Value } | { status: 'invalid'; message: string };

export interface InputContext {
  decimalSeparator: string;
  now: number;
}

/** What one value adds to the totals of its log type. */
export interface Measurement {
  amount: number;
  optionIds?: string[];
}

/** The sum of the measurements of one log type. */
export interface Totals {
  count: number;
  sum: number;
  optionCounts: Record<string, number>;
}

export type Statistic =
  { figure: string; caption: string } | { breakdown: { label: string; count: number }[] };

/**
 * The pure rules of one kind of log type. `Config` is its settings, `Value` is what a moment
 * stores, and `Input` is the editor's state, which a draft stores even when it is not valid.
 */
export interface KindRules<Config = unknown, Value = unknown, Input = unknown> {
  title: string;
  description: string;
  /** Supplies a default for every setting. */
  configSchema: Schema<Config>;
  valueSchema: Schema<Value>;
  inputSchema: Schema<Input>;
  createInput(value: Value | undefined, config: Config, context: InputContext): Input;
  parseInput(input: Input, config: Config, context: InputContext): InputResult<Value>;
  /** One line, for a card. */
  summarizeValue(value: Value, config: Config): string;
  /** The whole value without locale formatting, for a spreadsheet cell. */
  exportValue(value: Value, config: Config): string | number;
  /** Keeps the parts of `storedConfig` that existing values may refer to. */
  mergeConfig?(storedConfig: Config, submittedConfig: Config): Config;
  getSearchText?(value: Value): string;
  /** Counts toward `LIMITS.listItemsPerMoment`. */
  countListItems?(value: Value): number;
  measureValue?(value: Value, config: Config): Measurement;
  describeTotals?(totals: Totals, config: Config): Statistic;
}
