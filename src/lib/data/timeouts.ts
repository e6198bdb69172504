import pTimeout from 'p-timeout';
import { AppError } from '@/lib/domain/errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/** On a stalled connection, the Firebase SDKs wait for a minute or forever. */
export function withTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, {
    milliseconds: REQUEST_TIMEOUT_MS,
    message: new AppError('unreachable', `No response within ${REQUEST_TIMEOUT_MS} ms`),
  });
}
