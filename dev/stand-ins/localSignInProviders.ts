import type { SignInProvider } from '@/lib/services/SignInProvider';
import type { ReadSetting } from './devPlatform.types';

/** The Auth emulator accepts plain JSON claims in place of a signed ID token. */
export function createLocalSignInProviders(readSetting: ReadSetting): SignInProvider[] {
  return (['google.com', 'apple.com'] as const).map((id) => ({
    id,
    requestToken: async () => {
      const email = (await readSetting('dev.providerEmail')) ?? `robin@${id}.example`;
      if (email === 'cancelled') return { outcome: 'cancelled' };
      // An unverified address makes the emulator refuse one that already has an account.
      return {
        outcome: 'authorized',
        idToken: JSON.stringify({
          sub: `${id}-${email}`,
          email,
          email_verified: false,
          name: 'Robin Vale',
        }),
      };
    },
  }));
}
