import * as z from 'zod/v3';
import { LIMITS } from '@/lib/schemas/limits';
import { logTypeSchema, type LogKind, type LogType } from '@/lib/schemas/logType';
import { AppError } from './errors';
import { KIND_RULES } from './log-kinds/registry';
import { getTemplate, type TemplateKey } from './templates';
import { countJsonBytes } from './text';

function parseConfig(kind: LogKind, config: unknown): LogType['config'] {
  return KIND_RULES[kind].configSchema.parse(config) as LogType['config'];
}

/** A log type as the designer submits it, with `config` checked against its kind. */
export const submittedLogTypeSchema = logTypeSchema
  .superRefine(({ kind, config }, context) => {
    const issue = KIND_RULES[kind].configSchema.safeParse(config).error?.issues[0];
    if (issue) context.addIssue({ code: 'custom', path: ['config'], message: issue.message });
  })
  .transform((logType) => ({ ...logType, config: parseConfig(logType.kind, logType.config) }));

export const submittedLogTypesSchema = z
  .array(submittedLogTypeSchema)
  .refine((logTypes) => logTypes.some(({ removed }) => !removed), 'Add at least one log type.')
  .refine((logTypes) => new Set(logTypes.map(({ id }) => id)).size === logTypes.length);

export function createLogType(
  id: string,
  kind: LogKind,
  label: string,
  config: object = {},
): LogType {
  return { id, kind, label, config: parseConfig(kind, config), order: 0, removed: false };
}

export function createTemplateLogTypes(templateKey: TemplateKey | null): LogType[] {
  return getTemplate(templateKey).logTypes.map(({ id, kind, label, config }) =>
    createLogType(id, kind, label, config),
  );
}

/**
 * The log types to store after the designer submits `submittedLogTypes`. Nothing in
 * `storedLogTypes` is dropped, because moments and queued drafts may hold values for it.
 */
export function mergeLogTypes(storedLogTypes: LogType[], submittedLogTypes: LogType[]): LogType[] {
  const storedById = new Map(storedLogTypes.map((logType) => [logType.id, logType]));
  const submittedIds = new Set(submittedLogTypes.map(({ id }) => id));

  const updatedLogTypes = submittedLogTypes.map((submitted) => {
    const stored = storedById.get(submitted.id);
    if (!stored) return submitted;
    if (stored.kind !== submitted.kind) {
      throw new AppError('invalid-input', `kind of log type ${stored.id} must stay ${stored.kind}`);
    }
    const mergedConfig = KIND_RULES[stored.kind].mergeConfig?.(stored.config, submitted.config);
    return { ...submitted, config: parseConfig(stored.kind, mergedConfig ?? submitted.config) };
  });
  // Removal is explicit, so an omitted log type was added on another device and stays as it is.
  const omittedLogTypes = storedLogTypes.filter(({ id }) => !submittedIds.has(id));

  const logTypes = [...updatedLogTypes, ...omittedLogTypes].map((logType, order) => ({
    ...logType,
    order,
  }));
  if (countJsonBytes(logTypes) > LIMITS.logTypeBytes) throw new AppError('log-types-too-large');
  return logTypes;
}
