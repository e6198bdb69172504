import { AppError, type ErrorCode } from '@/lib/domain/errors';

/** Wraps any failure of `operation` in an `AppError` with `code`, unless it already is one. */
export async function runWithErrorCode<Result>(
  code: ErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(code, `${code}: ${String(error)}`, { cause: error });
  }
}
