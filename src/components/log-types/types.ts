import type { ReactNode } from 'react';
import type { LucideIcon } from '@/theme/icons';

export interface SettingsProps<Config> {
  config: Config;
  /** As the server has it. Undefined for a log type that is not saved yet. */
  storedConfig?: Config;
  onChange(config: Config): void;
}

export interface InputProps<Input, Config = object> {
  logTypeId: string;
  label: string;
  config: Config;
  input: Input;
  onChange(input: Input): void;
}

export interface DisplayProps<Value, Config = object> {
  label: string;
  config: Config;
  value: Value;
}

/** The components of one kind of log type. The type parameters match those of its `KindRules`. */
export interface KindViews<Config = unknown, Value = unknown, Input = unknown> {
  icon: LucideIcon;
  /** Omitted by a kind that has no settings. */
  Settings?(props: SettingsProps<Config>): ReactNode;
  Input(props: InputProps<Input, Config>): ReactNode;
  /** On the moment's page. Defaults to the label and the value's summary. */
  Display?(props: DisplayProps<Value, Config>): ReactNode;
  /** On a card, where nothing may be interactive. Defaults to the label and the value's summary. */
  CardDisplay?(props: DisplayProps<Value, Config>): ReactNode;
}
