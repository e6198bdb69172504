import type { LogType } from '@/lib/schemas/logType';
import type { MediaRef } from '@/lib/schemas/media';
import { mediaRules } from './log-kinds/media';
import { ratingRules } from './log-kinds/rating';
import { KIND_RULES } from './log-kinds/registry';
import type { KindRules } from './log-kinds/types';
import { sumNumbers } from './numbers';

/** One value of a moment. `rules` has parsed both `config` and `value`. */
export interface Field {
  logType: LogType;
  rules: KindRules;
  config: unknown;
  value: unknown;
}

/** The valid entries of `values`, in the order of `logTypes`. Invalid ones are skipped. */
export function readFields(logTypes: LogType[], values: Record<string, unknown>): Field[] {
  return logTypes.flatMap((logType) => {
    if (values[logType.id] === undefined) return [];
    const rules = KIND_RULES[logType.kind];
    const config = rules.configSchema.safeParse(logType.config);
    const value = rules.valueSchema.safeParse(values[logType.id]);
    return config.success && value.success
      ? [{ logType, rules, config: config.data, value: value.data }]
      : [];
  });
}

export function selectValues<Config, Value, Input>(
  fields: Field[],
  rules: KindRules<Config, Value, Input>,
): Value[] {
  return fields.filter((field) => field.rules === rules).map((field) => field.value as Value);
}

export function listMediaRefs(fields: Field[]): MediaRef[] {
  return selectValues(fields, mediaRules).flat();
}

/** The mean of a moment's ratings, or null when it has none. */
export function getMeanRating(fields: Field[]): number | null {
  const ratings = selectValues(fields, ratingRules);
  return ratings.length === 0 ? null : sumNumbers(ratings) / ratings.length;
}

export function summarizeField({ rules, value, config }: Field): string {
  return rules.summarizeValue(value, config);
}
