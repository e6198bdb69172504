import { withTimeout } from '@/lib/data/timeouts';
import { getAppConfig } from '@/lib/services/appConfig';

let unregisterDevice: (() => Promise<void>) | undefined;

/** A failure only costs notifications, and the next connection tries again. */
export async function registerForPush(): Promise<void> {
  unregisterDevice ??= await getAppConfig()
    .pushService?.register()
    .catch(() => undefined);
}

/** Call this while the user is still signed in. It does not reject, so sign-out works offline. */
export async function unregisterFromPush(): Promise<void> {
  const request = unregisterDevice?.();
  unregisterDevice = undefined;
  if (request) await withTimeout(request).catch(() => undefined);
}
