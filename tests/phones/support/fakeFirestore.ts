/** The part of `firebase/firestore` that the app calls, in memory. It has no rules or cursors. */

export const documentsByPath = new Map<string, Record<string, unknown>>();
const listeners = new Set<() => void>();
const metadata = { fromCache: false, hasPendingWrites: false };

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<=': (value, operand) => value <= operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
  'array-contains-any': (value, operand) => operand.some((entry) => value.includes(entry)),
};

/** Merges `fields` into a document, as the server would, and notifies the listeners. */
export function writeDocument(path: string, fields: object) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Date ? value.getTime() : value,
  ]);
  documentsByPath.set(path, { ...documentsByPath.get(path), ...Object.fromEntries(entries) });
  listeners.forEach((notify) => notify());
}

function removeDocument(path: string) {
  documentsByPath.delete(path);
  listeners.forEach((notify) => notify());
}

function readDocument({ path }) {
  const data = documentsByPath.get(path);
  return { id: path.split('/')[1], metadata, data: () => data, exists: () => data !== undefined };
}

function readQuery({ collectionName, constraints }) {
  const snapshots = [...documentsByPath.keys()]
    .filter((path) => path.startsWith(`${collectionName}/`))
    .map((path) => readDocument({ path }));
  const docs = constraints.reduce((result, applyConstraint) => applyConstraint(result), snapshots);
  return { docs, metadata };
}

export function listDocuments(collectionName: string) {
  return readQuery({ collectionName, constraints: [] }).docs.map((snapshot) => snapshot.data());
}

function onSnapshot(target, _options, onNext) {
  const notify = () => onNext(target.path ? readDocument(target) : readQuery(target));
  listeners.add(notify);
  void Promise.resolve().then(() => listeners.has(notify) && notify());
  return () => listeners.delete(notify);
}

const setDoc = async ({ path }, fields) => writeDocument(path, fields);
const getDocFromServer = async (reference) => readDocument(reference);

export const firestoreModule = {
  initializeFirestore: () => ({}),
  memoryLocalCache: () => ({}),
  memoryEagerGarbageCollector: () => ({}),
  setLogLevel: () => undefined,
  enableNetwork: async () => undefined,
  disableNetwork: async () => undefined,
  serverTimestamp: () => Date.now(),
  doc: (_firestore, collectionName, id) => ({ path: `${collectionName}/${id}` }),
  collection: (_firestore, collectionName) => collectionName,
  query: (collectionName, ...constraints) => ({ collectionName, constraints }),
  where: (field, operator, operand) => (docs) =>
    docs.filter((snapshot) => OPERATORS[operator](snapshot.data()[field], operand)),
  orderBy: (field, direction) => (docs) => {
    const sorted = docs.toSorted((first, second) =>
      first.data()[field] < second.data()[field] ? -1 : 1,
    );
    return direction === 'desc' ? sorted.reverse() : sorted;
  },
  limit: (count) => (docs) => docs.slice(0, count),
  onSnapshot,
  snapshotEqual: (first, second) => first.data() === second.data(),
  getDocFromServer,
  getDocsFromServer: async (query) => readQuery(query),
  getCountFromServer: async (query) => ({ data: () => ({ count: readQuery(query).docs.length }) }),
  setDoc,
  updateDoc: setDoc,
  deleteDoc: async ({ path }) => removeDocument(path),
  runTransaction: jest.fn(async (_firestore, update) => {
    // A real transaction takes a round trip, during which screens show the draft as queued.
    await new Promise((resolve) => setTimeout(resolve, 50));
    return update({ get: getDocFromServer, set: setDoc, update: setDoc });
  }),
};
