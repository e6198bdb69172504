// The functions import this module too, so it uses no platform API.

/** The route where a sign-in popup hands its result to the page that opened it. */
export const WEB_CALLBACK_PATH = '/auth/callback';
export const PHONE_CALLBACK_URL = 'heartwood://auth/callback';
/** Google's redirect URI for a phone app is the application id followed by this suffix. */
export const GOOGLE_REDIRECT_SUFFIX = ':/oauthredirect';
/** Apple posts its response to these paths, which Hosting rewrites to `forwardAppleSignIn`. */
export const APPLE_REDIRECT_PATHS = { web: '/auth/apple/web', phone: '/auth/apple/phone' };

const CALLBACKS_BY_APPLE_PATH = new Map([
  [APPLE_REDIRECT_PATHS.web, WEB_CALLBACK_PATH],
  [APPLE_REDIRECT_PATHS.phone, PHONE_CALLBACK_URL],
]);
const FORWARDED_FIELDS = ['state', 'id_token', 'error'];

/**
 * Returns the app URL for the `form` that Apple posted to `path`, or null for an unknown `path`.
 * The form never chooses the destination, and the fragment keeps the token out of server logs.
 */
export function buildAppleForwardUrl(
  path: string,
  form: Record<string, unknown> | undefined,
): string | null {
  const callbackUrl = CALLBACKS_BY_APPLE_PATH.get(path);
  if (!callbackUrl) return null;
  const fragment = new URLSearchParams();
  for (const name of FORWARDED_FIELDS) {
    const value = form?.[name];
    if (typeof value === 'string') fragment.set(name, value);
  }
  return `${callbackUrl}#${fragment}`;
}

export function isSignInRedirect(url: string): boolean {
  const baseUrl = url.replace(/(\?|#).*/, '');
  return baseUrl === PHONE_CALLBACK_URL || baseUrl.endsWith(GOOGLE_REDIRECT_SUFFIX);
}
