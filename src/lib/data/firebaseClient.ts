import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { getAppConfig } from '@/lib/services/appConfig';

export interface FirebaseClient {
  firestore: Firestore;
  functions: Functions;
}

let client: FirebaseClient | null = null;

export function getFirebaseClient(): FirebaseClient {
  if (!client) {
    const { auth, firestoreSettings = {}, functionsLocation } = getAppConfig();
    // The SDK logs a lost connection as an error. Here it is a normal state that screens show.
    setLogLevel('silent');
    // By default the SDK keeps every document that a long scroll has passed, up to 40 MB.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    client = {
      firestore: initializeFirestore(auth.app, { localCache, ...firestoreSettings }),
      functions: getFunctions(auth.app, functionsLocation),
    };
  }
  return client;
}

/** Reopens Firestore's streams, which makes its listeners report the true connection state. */
export async function restartConnection(): Promise<void> {
  const { firestore } = getFirebaseClient();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
