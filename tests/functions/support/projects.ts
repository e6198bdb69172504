import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getServiceUrl } from '../../../dev/addresses';
import { getServerContext } from '../../../dev/backend/serverContext';

/** Each Jest worker has its own project in the emulators. It has no triggers, and may be cleared. */
export function getIsolatedProjectId(workerId) {
  return `demo-heartwood-worker-${workerId}`;
}

export const ISOLATED_PROJECT_ID = getIsolatedProjectId(process.env.JEST_WORKER_ID);

export function connectToIsolatedProject() {
  // This also points the Admin SDK at the emulators.
  const { mediaStore } = getServerContext();
  const app = initializeApp({ projectId: ISOLATED_PROJECT_ID }, ISOLATED_PROJECT_ID);
  return { firestore: getFirestore(app), auth: getAuth(app), mediaStore };
}

export async function clearIsolatedProject() {
  const response = await fetch(
    `${getServiceUrl('firestore')}/emulator/v1/projects/${ISOLATED_PROJECT_ID}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  if (!response.ok) throw new Error(`Clearing the project returned status ${response.status}`);
}

export async function readAllSnapshots(firestore) {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return results.flatMap(({ docs }) => docs);
}

/** The paths of the documents, in any collection, whose path or data holds one of `searchTexts`. */
export async function findDocumentsContaining(firestore, searchTexts) {
  return (await readAllSnapshots(firestore))
    .filter((snapshot) => {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      return searchTexts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.path);
}
