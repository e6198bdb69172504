export type ProviderId = 'google.com' | 'apple.com';

export type ProviderResult =
  { outcome: 'authorized'; idToken: string; rawNonce?: string } | { outcome: 'cancelled' };

/** Obtains a platform's ID token, which the app exchanges with `signInWithCredential`. */
export interface SignInProvider {
  id: ProviderId;
  /** Called when the button appears: a browser allows a popup only shortly after the press. */
  preload?(): void;
  requestToken(): Promise<ProviderResult>;
}
