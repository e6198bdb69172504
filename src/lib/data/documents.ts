import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type DocumentReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import {
  parseDocument,
  parseDocuments,
  type CollectionName,
  type DocumentOf,
} from '@/lib/schemas/collections';
import { getFirebaseClient, type FirebaseClient } from './firebaseClient';
import { withTimeout } from './timeouts';

/** In production, rules may look up 10 documents per query, and each fixation takes one. */
export const MAX_FIXATIONS_PER_QUERY = 10;

export function getReference(
  collectionName: CollectionName,
  id: string,
  client: FirebaseClient = getFirebaseClient(),
): DocumentReference {
  return doc(client.firestore, collectionName, id);
}

export function buildQuery(collectionName: CollectionName, constraints: QueryConstraint[]): Query {
  return query(collection(getFirebaseClient().firestore, collectionName), ...constraints);
}

export async function fetchDocument<Name extends CollectionName>(
  collectionName: Name,
  id: string,
  client: FirebaseClient = getFirebaseClient(),
): Promise<DocumentOf<Name> | null> {
  const snapshot = await withTimeout(getDocFromServer(getReference(collectionName, id, client)));
  return parseDocument(collectionName, snapshot);
}

export async function fetchDocuments<Name extends CollectionName>(
  collectionName: Name,
  constraints: QueryConstraint[],
): Promise<DocumentOf<Name>[]> {
  const snapshot = await withTimeout(getDocsFromServer(buildQuery(collectionName, constraints)));
  return parseDocuments(collectionName, snapshot.docs);
}

export async function fetchCount(
  collectionName: CollectionName,
  constraints: QueryConstraint[],
): Promise<number> {
  return (await withTimeout(getCountFromServer(buildQuery(collectionName, constraints)))).data()
    .count;
}

export interface Page<Item> {
  items: Item[];
  /** Pass this to `fetchPage` for the next page. Null on the last page. */
  nextCursor: PageCursor | null;
}

export type PageCursor = QueryConstraint;

export async function fetchPage<Name extends CollectionName>(
  collectionName: Name,
  constraints: QueryConstraint[],
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<DocumentOf<Name>>> {
  const pageQuery = buildQuery(collectionName, [
    ...constraints,
    ...(cursor ? [cursor] : []),
    limit(pageSize),
  ]);
  const { docs } = await withTimeout(getDocsFromServer(pageQuery));
  return {
    items: parseDocuments(collectionName, docs),
    nextCursor: docs.length === pageSize ? startAfter(docs.at(-1)) : null,
  };
}
