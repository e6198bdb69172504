import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  initializeAuth,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import { getAppConfig } from '@/lib/services/appConfig';
import type { SignInProvider } from '@/lib/services/SignInProvider';
import { authPersistence } from './authPersistence';
import { withTimeout } from './timeouts';

/** The Firebase Auth account, as opposed to the `users` document. */
export interface Login {
  userId: string;
  email: string | null;
  displayName: string | null;
  providerIds: string[];
}

export type Credential = AuthCredential;

export function createAuth(options: FirebaseOptions): Auth {
  // `getAuth` would also load Google's pop-up helper, which the app does not use.
  return initializeAuth(initializeApp(options), { persistence: authPersistence });
}

export function normalizeEmail(email: string): string {
  return email.normalize('NFKC').trim().toLowerCase();
}

export function subscribeToLogin(onChange: (login: Login | null) => void): () => void {
  return onAuthStateChanged(getAppConfig().auth, (user) =>
    onChange(
      user && {
        userId: user.uid,
        email: user.email,
        displayName: user.displayName,
        providerIds: user.providerData.map(({ providerId }) => providerId),
      },
    ),
  );
}

export function createPasswordCredential(email: string, password: string): AuthCredential {
  return EmailAuthProvider.credential(normalizeEmail(email), password);
}

function throwProviderError(cause: Error & { code?: string }): never {
  if (cause instanceof AppError) throw cause;
  const code = cause.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'popup-blocked' : 'provider-failed';
  throw new AppError(code, cause.message, { cause });
}

/** Resolves to null when the user cancels. */
export async function requestProviderCredential(
  provider: SignInProvider,
): Promise<AuthCredential | null> {
  const result = await provider.requestToken().catch(throwProviderError);
  return result.outcome === 'cancelled' ? null : new OAuthProvider(provider.id).credential(result);
}

/** Firebase refuses a provider's token with the same code as a wrong password. */
async function waitForVerification(
  request: Promise<unknown>,
  { providerId }: AuthCredential,
): Promise<void> {
  try {
    await withTimeout(request);
  } catch (cause) {
    const isProviderToken = providerId !== EmailAuthProvider.PROVIDER_ID;
    if (isProviderToken && getErrorCode(cause) === 'wrong-credentials')
      throw new AppError('provider-failed', `Firebase refused the ${providerId} token`, { cause });
    throw cause;
  }
}

export function signIn(credential: AuthCredential): Promise<void> {
  return waitForVerification(signInWithCredential(getAppConfig().auth, credential), credential);
}

export async function createLogin(email: string, password: string): Promise<void> {
  const { user } = await withTimeout(
    createUserWithEmailAndPassword(getAppConfig().auth, normalizeEmail(email), password),
  );
  // Optional. A verified address keeps its password when Google or Apple later signs in with it.
  sendEmailVerification(user).catch(() => undefined);
}

export async function reauthenticate(credential: AuthCredential): Promise<void> {
  const { currentUser } = getAppConfig().auth;
  if (!currentUser) throw new AppError('signed-out');
  await waitForVerification(reauthenticateWithCredential(currentUser, credential), credential);
}

export function requestPasswordReset(email: string): Promise<void> {
  return withTimeout(sendPasswordResetEmail(getAppConfig().auth, normalizeEmail(email)));
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getAppConfig().auth);
}
