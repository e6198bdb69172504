import { runTransaction, type Transaction } from 'firebase/firestore';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import type { FirebaseClient } from './firebaseClient';
import { withTimeout } from './timeouts';

/**
 * The SDK would retry a network error, which the outbox does with its own backoff. Worse, when an
 * expired ID token cannot be refreshed offline, it fails an assertion and never settles.
 */
function convertNetworkError(error: unknown): never {
  if (getErrorCode(error) !== 'unreachable') throw error;
  throw new AppError('unreachable', 'A read of the transaction failed', { cause: error });
}

/** A transaction that has a timeout, and rejects at once when there is no connection. */
export function runServerTransaction<Result>(
  client: FirebaseClient,
  applyTransaction: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withTimeout(
    runTransaction(client.firestore, (transaction) =>
      applyTransaction(transaction).catch(convertNetworkError),
    ),
  );
}
