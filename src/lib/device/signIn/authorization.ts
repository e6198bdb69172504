import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ProviderResult } from '@/lib/services/SignInProvider';

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
export const GOOGLE_OPTIONS = {
  authorizationEndpoint: GOOGLE_ENDPOINTS.authorizationEndpoint,
  scopes: ['openid', 'email', 'profile'],
  // Without it Google reuses the last account, and nobody else could sign in on this device.
  prompt: Prompt.SelectAccount,
};

const APPLE_AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
/** What Google and Apple answer when the user declines on their page. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

interface AuthorizationOptions extends AuthRequestConfig {
  authorizationEndpoint: string;
  /** Where the response reaches the app, when a server forwards it from `redirectUri`. */
  callbackUrl?: string;
}

interface Authorization {
  params: Record<string, string>;
  codeVerifier?: string;
}

/** Opens the provider's page and checks the response's `state`. Resolves to null on cancellation. */
export async function requestAuthorization({
  authorizationEndpoint,
  callbackUrl,
  ...config
}: AuthorizationOptions): Promise<Authorization | null> {
  const request = new AuthRequest({ ...config, state: randomUUID() });
  // Apple specifies percent-encoded spaces, and URLSearchParams writes them as `+`.
  const url = (await request.makeAuthUrlAsync({ authorizationEndpoint })).replaceAll('+', '%20');
  // `promptAsync` can wait only for `redirectUri`, not for `callbackUrl`.
  const session = await openAuthSessionAsync(url, callbackUrl ?? config.redirectUri);
  if (session.type !== 'success') return null;

  const result = request.parseReturnUrl(session.url);
  if (result.type === 'success')
    return { params: result.params, codeVerifier: request.codeVerifier };
  const errorCode = result.type === 'error' ? result.error?.code : result.type;
  if (CANCELLATION_ERRORS.includes(errorCode ?? '')) return null;
  throw new Error(`Authorization at ${authorizationEndpoint} failed with ${errorCode}`);
}

/** Checks only that the token answers this request. Firebase Auth verifies its signature. */
export function requireIdToken({ params }: Authorization, expectedNonce: string): string {
  const { id_token: idToken = '' } = params;
  const [, payload] = idToken.split('.');
  if (!payload) throw new Error('The authorization response has no id_token');
  const claims = JSON.parse(atob(payload.replaceAll('-', '+').replaceAll('_', '/')));
  if (claims.nonce !== expectedNonce) throw new Error('The nonce of id_token is not expectedNonce');
  return idToken;
}

export async function requestAppleAuthorization(
  options: Pick<AuthorizationOptions, 'clientId' | 'redirectUri' | 'callbackUrl'>,
): Promise<ProviderResult> {
  // Firebase needs the nonce's preimage, so a token that another app intercepts is useless to it.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const authorization = await requestAuthorization({
    ...options,
    authorizationEndpoint: APPLE_AUTHORIZATION_ENDPOINT,
    // Apple refuses `id_token` alone, and requires `form_post` with any scope.
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });
  if (!authorization) return { outcome: 'cancelled' };
  return { outcome: 'authorized', idToken: requireIdToken(authorization, nonce), rawNonce };
}
