import { isSignInRedirect } from '@/lib/device/signIn/redirects';

/** Android also delivers a sign-in redirect as a deep link. Null keeps the current screen open. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isSignInRedirect(path) ? null : path;
}
