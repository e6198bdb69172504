import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  initializeAuth,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { AppError } from '@/lib/domain/errors';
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

/** Resolves to null when the user cancels. */
export async function requestProviderCredential(
  provider: SignInProvider,
): Promise<AuthCredential | null> {
  const result = await provider.requestToken();
  return result.outcome === 'cancelled' ? null : new OAuthProvider(provider.id).credential(result);
}

export async function signIn(credential: AuthCredential): Promise<void> {
  await withTimeout(signInWithCredential(getAppConfig().auth, credential));
}

export async function createLogin(email: string, password: string): Promise<void> {
  await withTimeout(
    createUserWithEmailAndPassword(getAppConfig().auth, normalizeEmail(email), password),
  );
}

export async function reauthenticate(credential: AuthCredential): Promise<void> {
  const { currentUser } = getAppConfig().auth;
  if (!currentUser) throw new AppError('signed-out');
  await withTimeout(reauthenticateWithCredential(currentUser, credential));
}

export function requestPasswordReset(email: string): Promise<void> {
  return withTimeout(sendPasswordResetEmail(getAppConfig().auth, normalizeEmail(email)));
}

export function endLogin(): Promise<void> {
  return signOut(getAppConfig().auth);
}
