import { AppState } from 'react-native';
import { hideAppSwitcherPreview, showAppSwitcherPreview } from '@/lib/device/appSwitcher';
import { useAppLockStore } from '@/lib/stores/appLockStore';

/** Android counts the photo picker and the share sheet as time in the background. */
export const LOCK_TIMEOUT_MS = 60_000;

/** Hides the preview and locks after `LOCK_TIMEOUT_MS`, until the returned function is called. */
export function runAppLock(): () => void {
  let backgroundedAt: number | null = null;
  const subscription = AppState.addEventListener('change', (appState) => {
    // Android's passcode prompt also backgrounds the app, and must not start the timeout.
    if (appState === 'background' && useAppLockStore.getState().isAuthenticated)
      backgroundedAt ??= Date.now();
    if (appState !== 'active' || backgroundedAt === null) return;
    const elapsedMs = Date.now() - backgroundedAt;
    backgroundedAt = null;
    // A negative `elapsedMs` means that the clock was set back.
    if (elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS)
      useAppLockStore.setState({ isAuthenticated: false });
  });
  void hideAppSwitcherPreview();

  return () => {
    subscription.remove();
    void showAppSwitcherPreview();
  };
}
