import {
  onSnapshot,
  snapshotEqual,
  type DocumentSnapshot,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { AppError } from '@/lib/domain/errors';
import { parseDocument, type CollectionName, type DocumentOf } from '@/lib/schemas/collections';
import { buildQuery, getReference } from './documents';
import { REQUEST_TIMEOUT_MS } from './timeouts';

export type Unsubscribe = () => void;
export type ErrorHandler = (error: unknown) => void;

/** A value that the server keeps current. After an `unreachable` error, values may still follow. */
export interface LiveSource<Value> {
  /** Identifies the value in the query cache. */
  key: string[];
  subscribe(onValue: (value: Value) => void, onError: ErrorHandler): Unsubscribe;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Passes on server snapshots only: offline, the SDK reports an uncached query as empty. */
function listenToServer<Snapshot extends { metadata: SnapshotMetadata }>(
  listen: (onNext: (snapshot: Snapshot) => void, onError: ErrorHandler) => Unsubscribe,
  onServerSnapshot: (snapshot: Snapshot) => void,
  onError: ErrorHandler,
): Unsubscribe {
  const timeout = setTimeout(() => onError(new AppError('unreachable')), REQUEST_TIMEOUT_MS);
  const unsubscribe = listen(
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      clearTimeout(timeout);
      onServerSnapshot(snapshot);
    },
    (error) => {
      clearTimeout(timeout);
      onError(error);
    },
  );
  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

/** Returns a parser for the results of one query, which parses only the documents that changed. */
function createResultParser<Name extends CollectionName>(
  collectionName: Name,
): (snapshots: QueryDocumentSnapshot[]) => DocumentOf<Name>[] {
  type Entry = { snapshot: QueryDocumentSnapshot; document: DocumentOf<Name> | null };
  let entriesById = new Map<string, Entry>();

  function getEntry(snapshot: QueryDocumentSnapshot): Entry {
    const previousEntry = entriesById.get(snapshot.id);
    if (previousEntry && snapshotEqual(previousEntry.snapshot, snapshot)) return previousEntry;
    // A write of this device's has no server timestamp until it is acknowledged.
    const data = snapshot.data({ serverTimestamps: 'estimate' });
    return {
      snapshot,
      document: parseDocument(collectionName, { id: snapshot.id, data: () => data }),
    };
  }

  return (snapshots) => {
    entriesById = new Map(snapshots.map((snapshot) => [snapshot.id, getEntry(snapshot)]));
    return [...entriesById.values()]
      .map(({ document }) => document)
      .filter((document) => document !== null);
  };
}

export function listenToQuery<Name extends CollectionName>(
  collectionName: Name,
  constraints: QueryConstraint[],
  onResult: (documents: DocumentOf<Name>[], snapshots: QueryDocumentSnapshot[]) => void,
  onError: ErrorHandler,
): Unsubscribe {
  const parseResult = createResultParser(collectionName);
  return listenToServer<QuerySnapshot>(
    (onNext, onFailure) =>
      onSnapshot(buildQuery(collectionName, constraints), LISTEN_OPTIONS, onNext, onFailure),
    ({ docs }) => onResult(parseResult(docs), docs),
    onError,
  );
}

export function createQuerySource<Name extends CollectionName>(
  key: string[],
  collectionName: Name,
  constraints: QueryConstraint[],
): LiveSource<DocumentOf<Name>[]> {
  return {
    key,
    subscribe: (onValue, onError) =>
      listenToQuery(collectionName, constraints, (documents) => onValue(documents), onError),
  };
}

export function createDocumentSource<Name extends CollectionName>(
  collectionName: Name,
  id: string,
): LiveSource<DocumentOf<Name> | null> {
  return {
    key: [collectionName, id],
    subscribe: (onValue, onError) =>
      listenToServer<DocumentSnapshot>(
        (onNext, onFailure) =>
          onSnapshot(getReference(collectionName, id), LISTEN_OPTIONS, onNext, onFailure),
        (snapshot) => onValue(parseDocument(collectionName, snapshot)),
        onError,
      ),
  };
}

/** Whether the listener on the user's own document is in sync with the server. */
export function createConnectionSource(userId: string): LiveSource<boolean> {
  return {
    key: ['connection'],
    subscribe: (onValue, onError) =>
      onSnapshot(
        getReference('users', userId),
        LISTEN_OPTIONS,
        ({ metadata }) => onValue(!metadata.fromCache),
        onError,
      ),
  };
}
