import type { Schema } from '@/lib/schemas/common';
import type { InputResult } from './types';

export const BLANK_INPUT = { status: 'blank' } as const;

export function rejectInput(message: string): InputResult<never> {
  return { status: 'invalid', message };
}

/** Accepts `candidate` if `valueSchema` does, and otherwise reports the schema's first message. */
export function validateInput<Value>(
  valueSchema: Schema<Value>,
  candidate: unknown,
): InputResult<Value> {
  const result = valueSchema.safeParse(candidate);
  return result.success
    ? { status: 'valid', value: result.data }
    : rejectInput(result.error.issues[0]?.message ?? '');
}
