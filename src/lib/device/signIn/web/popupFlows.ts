import { ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ProviderResult } from '@/lib/services/SignInProvider';
import {
  GOOGLE_OPTIONS,
  requestAppleAuthorization,
  requestAuthorization,
  requireIdToken,
} from '../authorization';
import { APPLE_REDIRECT_PATHS, WEB_CALLBACK_PATH } from '../redirects';

/** A popup can report only to an opener of the same origin, which may not be `appUrl`. */
function buildSameOriginUrl(path: string): string {
  return window.location.origin + path;
}

/** Google's code flow needs a client secret on the web, so this asks for the ID token directly. */
export async function requestGoogleToken(clientId: string): Promise<ProviderResult> {
  const nonce = randomUUID();
  const authorization = await requestAuthorization({
    ...GOOGLE_OPTIONS,
    clientId,
    redirectUri: buildSameOriginUrl(WEB_CALLBACK_PATH),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce },
  });
  if (!authorization) return { outcome: 'cancelled' };
  return { outcome: 'authorized', idToken: requireIdToken(authorization, nonce) };
}

export function requestAppleToken(clientId: string): Promise<ProviderResult> {
  return requestAppleAuthorization({
    clientId,
    redirectUri: buildSameOriginUrl(APPLE_REDIRECT_PATHS.web),
    callbackUrl: buildSameOriginUrl(WEB_CALLBACK_PATH),
  });
}

export function completeRedirect(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
