import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import XMLHttpRequest from 'xhr2';
import {
  getFunctionsUrl,
  getServiceUrl,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
} from '../../../dev/addresses';
import { createLocalMediaStore } from '../../../dev/stand-ins/localMediaStore';

globalThis.XMLHttpRequest = XMLHttpRequest;
setLogLevel('silent');

/** Signs `account` in on a Firebase app of its own, so that the security rules apply to it. */
export async function connectClient({ email, password }) {
  const app = initializeApp({ apiKey: 'demo-key', projectId: PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });
  await signInWithEmailAndPassword(auth, email, password);
  return {
    firestore: initializeFirestore(app, {
      host: `${LOOPBACK_HOST}:${PORTS.firestore}`,
      ssl: false,
    }),
    functions: getFunctions(app, getFunctionsUrl()),
    mediaStore: createLocalMediaStore(auth, getServiceUrl('media'), async () => undefined),
    disconnect: () => deleteApp(app),
  };
}
