import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getServiceUrl, PROJECT_ID } from '../../../dev/addresses';

/** The client SDK's Auth for one device on the shared backend. A null `account` is signed out. */
export async function createClientAuth(account) {
  const app = initializeApp({ apiKey: 'demo-key', projectId: PROJECT_ID }, randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, getServiceUrl('auth'), { disableWarnings: true });
  if (account) await signInWithEmailAndPassword(auth, account.email, account.password);
  return auth;
}

export function closeClients() {
  return Promise.all(getApps().map(deleteApp));
}
