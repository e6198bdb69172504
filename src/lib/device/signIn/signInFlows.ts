import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { withTimeout } from '@/lib/data/timeouts';
import {
  GOOGLE_ENDPOINTS,
  GOOGLE_OPTIONS,
  requestAppleAuthorization,
  requestAuthorization,
} from './authorization';
import { APPLE_REDIRECT_PATHS, GOOGLE_REDIRECT_SUFFIX, PHONE_CALLBACK_URL } from './redirects';
import type { SignInFlows } from './signInFlows.types';

function getApplicationId(): string | undefined {
  const { ios, android } = Constants.expoConfig ?? {};
  return Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
}

export const signInFlows: SignInFlows = {
  // A phone bundle is one file.
  preload: () => undefined,

  // Google gives installed apps only the authorization code flow, which `AuthRequest` runs with PKCE.
  requestGoogleToken: async (clientId) => {
    const client = { clientId, redirectUri: getApplicationId() + GOOGLE_REDIRECT_SUFFIX };
    const authorization = await requestAuthorization({ ...GOOGLE_OPTIONS, ...client });
    if (!authorization) return { outcome: 'cancelled' };

    const { params, codeVerifier = '' } = authorization;
    if (!params.code) throw new Error('The authorization response has no code');
    const { idToken } = await withTimeout(
      exchangeCodeAsync(
        { ...client, code: params.code, extraParams: { code_verifier: codeVerifier } },
        GOOGLE_ENDPOINTS,
      ),
    );
    if (!idToken) throw new Error('The token response has no id_token');
    return { outcome: 'authorized', idToken };
  },

  requestAppleToken: (clientId, appUrl) =>
    requestAppleAuthorization({
      clientId,
      redirectUri: new URL(APPLE_REDIRECT_PATHS.phone, appUrl).href,
      callbackUrl: PHONE_CALLBACK_URL,
    }),

  // On a phone, `openAuthSessionAsync` receives the redirect itself.
  completeRedirect: async () => false,
};
