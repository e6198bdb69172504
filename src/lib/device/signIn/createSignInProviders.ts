import type { SignInProvider } from '@/lib/services/SignInProvider';
import { signInFlows } from './signInFlows';

interface SignInSettings {
  appUrl: string;
  /** The OAuth client of the current platform. */
  googleClientId?: string;
  /** The Services ID, which all platforms share. */
  appleClientId?: string;
}

/** Returns a provider for each client id that is set. */
export function createSignInProviders({
  appUrl,
  googleClientId,
  appleClientId,
}: SignInSettings): SignInProvider[] {
  const providers: SignInProvider[] = [];
  if (googleClientId)
    providers.push({
      id: 'google.com',
      preload: signInFlows.preload,
      requestToken: () => signInFlows.requestGoogleToken(googleClientId),
    });
  if (appleClientId)
    providers.push({
      id: 'apple.com',
      preload: signInFlows.preload,
      requestToken: () => signInFlows.requestAppleToken(appleClientId, appUrl),
    });
  return providers;
}
