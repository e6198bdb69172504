import type { PushService } from '@/lib/services/PushService';
import type { AuthorizedFetch } from './authorizedFetch';

/** The app's half of the push stand-in. `dev/functions/services.ts` has the server's half. */
export function createLocalPushService(
  fetchFunction: AuthorizedFetch,
): Pick<PushService, 'register'> {
  async function setRegistration(isRegistered: boolean): Promise<void> {
    await fetchFunction('POST', '/devServices', {
      data: { action: 'setPushRegistration', isRegistered },
    });
  }
  return {
    register: async () => {
      await setRegistration(true);
      return () => setRegistration(false);
    },
  };
}
