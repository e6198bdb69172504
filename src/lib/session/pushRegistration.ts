import pLimit from 'p-limit';
import { withTimeout } from '@/lib/data/timeouts';
import { getAppConfig } from '@/lib/services/appConfig';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** In order, so that a slow `register` cannot complete after the `unregister` of a sign-out. */
const enqueue = pLimit(1);

/** Ignores a failure, because both callers run again on the next connection. */
async function callPushService(methodName: 'register' | 'unregister'): Promise<void> {
  const { pushService } = getAppConfig();
  if (pushService)
    await enqueue(() => withTimeout(pushService[methodName]()).catch(() => undefined));
}

export function registerForPush(): Promise<void> {
  return callPushService('register');
}

/** A sign-out can happen offline, so this also runs at start and when the network changes. */
export async function unregisterIfSignedOut(): Promise<void> {
  if (!useSessionStore.getState().login) await callPushService('unregister');
}
