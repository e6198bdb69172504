import { AppState } from 'react-native';
import { subscribeToNetworkChanges } from '@/lib/device/network';
import { getAppConfig } from '@/lib/services/appConfig';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** Ignores a failure, which `retryPushUnregistration` covers. */
export async function unregisterIfSignedOut(): Promise<void> {
  const { login, isReady } = useSessionStore.getState();
  const { pushService } = getAppConfig();
  if (isReady && !login) await pushService?.unregister().catch(() => undefined);
}

/** A failure only costs notifications, and the next connection tries again. */
export async function registerForPush(): Promise<void> {
  const { pushService } = getAppConfig();
  await pushService?.register().catch(() => undefined);
  // The user may have signed out while `register` was running.
  await unregisterIfSignedOut();
}

/** A sign-out can happen offline, so the device unregisters again when a connection is likely. */
export function retryPushUnregistration(): void {
  subscribeToNetworkChanges(() => void unregisterIfSignedOut());
  AppState.addEventListener('change', () => void unregisterIfSignedOut());
}
