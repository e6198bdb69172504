import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/context';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { localServerServices } from '../functions/services';

/** Admin access to the emulators, for running server code outside the Functions emulator. */
export function getServerContext(): ServerContext {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  const app =
    getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp({ projectId: PROJECT_ID });
  return { ...localServerServices, firestore: getFirestore(app), auth: getAuth(app) };
}
