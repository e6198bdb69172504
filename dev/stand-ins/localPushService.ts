import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';
import type { PushService } from '@/lib/services/PushService';
import { createAuthorizedFetch, convertStatusToError } from './authorizedFetch';

const DEVICE_TOKEN_KEY = 'dev.pushDeviceToken';

/** The app's half of the push stand-in. `dev/functions/services.ts` has the server's half. */
export function createLocalPushService(
  auth: Auth,
  functionsUrl: string,
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>,
): Pick<PushService, 'register' | 'unregister'> {
  const fetchFunction = createAuthorizedFetch(auth, functionsUrl);
  return {
    register: async () => {
      const deviceToken =
        (await storage.getItem(DEVICE_TOKEN_KEY)) ?? Math.random().toString(36).slice(2);
      await storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
      await fetchFunction('POST', '/devServices', {
        data: { action: 'registerDevice', deviceToken },
      });
    },

    unregister: async () => {
      const deviceToken = await storage.getItem(DEVICE_TOKEN_KEY);
      if (deviceToken === null) return;
      const response = await fetch(`${functionsUrl}/devServices`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { action: 'unregisterDevice', deviceToken } }),
      });
      if (!response.ok) throw convertStatusToError(response.status);
      await storage.removeItem(DEVICE_TOKEN_KEY);
    },
  };
}
