import { runWithErrorCode } from '@/lib/device/media/runWithErrorCode';
import type { SignInFlows } from './signInFlows.types';

/** One lazy module, because Metro loads whatever two lazy chunks share at start. */
function loadPopupFlows(): Promise<typeof import('./web/popupFlows')> {
  return runWithErrorCode('unreachable', () => import('./web/popupFlows'));
}

export const signInFlows: SignInFlows = {
  // A failed download is retried, and reported, when a button is pressed.
  preload: () => void loadPopupFlows().catch(() => undefined),
  requestGoogleToken: async (clientId) => (await loadPopupFlows()).requestGoogleToken(clientId),
  requestAppleToken: async (clientId) => (await loadPopupFlows()).requestAppleToken(clientId),
  completeRedirect: async () => (await loadPopupFlows()).completeRedirect(),
};
