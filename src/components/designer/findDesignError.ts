import { submittedLogTypesSchema } from '@/lib/domain/logTypes';
import type { LogType } from '@/lib/schemas/logType';

/** The first error in `logTypes`, worded for display beside the main button. */
export function findDesignError(logTypes: LogType[]): string | undefined {
  const issue = submittedLogTypesSchema.safeParse(logTypes).error?.issues[0];
  if (!issue) return undefined;
  return issue.path.length === 0 ? issue.message : 'Check the marked log type.';
}
