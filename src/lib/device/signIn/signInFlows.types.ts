import type { ProviderResult } from '@/lib/services/SignInProvider';

export interface SignInFlows {
  preload(): void;
  requestGoogleToken(clientId: string): Promise<ProviderResult>;
  requestAppleToken(clientId: string, appUrl: string): Promise<ProviderResult>;
  /** Runs on the callback route. Resolves to false when no sign-in is waiting for a result. */
  completeRedirect(): Promise<boolean>;
}
