import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {
  parseDocument,
  parseDocuments,
  type CollectionName,
  type DocumentOf,
} from '@/lib/schemas/collections';
import type { ServerContext } from './context';

const PAGE_SIZE = 100;
/** Above the SDK's default of 5, for bursts such as many guests accepting invites at once. */
const MAX_TRANSACTION_ATTEMPTS = 15;

/** Reads made with this context take part in its transaction. */
export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

type ReadContext = ServerContext & { transaction?: Transaction };

/**
 * When contention aborts a query, the SDK can resend it in the closed transaction. That fails with
 * INVALID_ARGUMENT, which the SDK does not retry, so this restores the original status.
 */
function rethrowClosedTransactionAsAborted(error: Error & { code?: unknown }): never {
  const isClosed =
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

export function runTransaction<Result>(
  context: ServerContext,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(
    (transaction) => callback({ ...context, transaction }).catch(rethrowClosedTransactionAsAborted),
    {
      maxAttempts: MAX_TRANSACTION_ATTEMPTS,
    },
  );
}

export function getReference(
  context: ServerContext,
  collectionName: CollectionName,
  id: string,
): DocumentReference {
  return context.firestore.collection(collectionName).doc(id);
}

/** A query with one equality filter for each entry of `filters`. */
export function buildQuery(
  context: ServerContext,
  collectionName: CollectionName,
  filters: Record<string, unknown> = {},
): Query {
  return Object.entries(filters).reduce<Query>(
    (query, [field, value]) => query.where(field, '==', value),
    context.firestore.collection(collectionName),
  );
}

export function readSnapshot(
  context: ReadContext,
  collectionName: CollectionName,
  id: string,
): Promise<DocumentSnapshot> {
  const reference = getReference(context, collectionName, id);
  return context.transaction?.get(reference) ?? reference.get();
}

export async function readDocument<Name extends CollectionName>(
  context: ReadContext,
  collectionName: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  return parseDocument(collectionName, await readSnapshot(context, collectionName, id));
}

export async function readDocuments<Name extends CollectionName>(
  context: ReadContext,
  collectionName: Name,
  filters: Record<string, unknown>,
  refineQuery: (query: Query) => Query = (query) => query,
): Promise<DocumentOf<Name>[]> {
  const query = refineQuery(buildQuery(context, collectionName, filters));
  const snapshot = await (context.transaction?.get(query) ?? query.get());
  return parseDocuments(collectionName, snapshot.docs);
}

export async function countDocuments(context: ReadContext, query: Query): Promise<number> {
  const snapshot = await (context.transaction?.get(query.count()) ?? query.count().get());
  return snapshot.data().count;
}

export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs: page } = await query.limit(PAGE_SIZE).get();
  while (page.length > 0) {
    yield page;
    if (page.length < PAGE_SIZE) return;
    page = (await query.startAfter(page.at(-1)).limit(PAGE_SIZE).get()).docs;
  }
}

/** Runs `callback` for every result of `query`. Failures are thrown together, after the last page. */
export async function processDocuments(
  query: Query,
  callback: (id: string) => Promise<void>,
  concurrency: number,
): Promise<void> {
  const limit = pLimit(concurrency);
  const errors: unknown[] = [];
  for await (const page of readPages(query)) {
    await limit.map(page, ({ id }) => callback(id).catch((error) => errors.push(error)));
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `callback failed for ${errors.length} documents`);
}

/** `isCancelled` is checked between reading each page and deleting it. */
export async function deleteDocuments(
  query: Query,
  isCancelled?: () => Promise<boolean>,
): Promise<void> {
  // Reads ids only, because a page of large moments could exceed a function's memory.
  for await (const page of readPages(query.select())) {
    if (await isCancelled?.()) return;
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** Like `Promise.all`, but waits for every task: the runtime may stop work left after a rejection. */
export async function waitForAllTasks(tasks: Promise<unknown>[]): Promise<void> {
  const errors = (await Promise.allSettled(tasks)).flatMap((result) =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} of ${tasks.length} tasks failed: ${errors[0]}`,
    );
}
