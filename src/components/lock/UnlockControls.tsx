import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { signOutOfFirebase } from '@/lib/data/auth';
import { authenticateOwner } from '@/lib/device/deviceAuthentication';
import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { showToast } from '@/lib/stores/toasts';

export function UnlockControls(): ReactElement {
  const isForeground = useIsForeground();
  const hasPromptedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function unlockApp(): Promise<void> {
    const outcome = await authenticateOwner('Unlock Heartwood').catch(() => 'failed' as const);
    setHasFailed(outcome === 'failed');
    if (outcome === 'authenticated') useAppLockStore.setState({ isAuthenticated: true });
    // Removing the device's passcode requires that passcode, so only its owner gets this outcome.
    if (outcome === 'no-passcode') {
      useAppLockStore.setState({ isEnabled: false });
      showToast('App lock is off because this phone has no passcode.', 'error');
    }
  }

  /** Anyone who holds the phone can press this, so it keeps the account's drafts. */
  async function signOut(): Promise<void> {
    setIsSigningOut(true);
    await signOutOfFirebase();
  }

  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    // The keyboard has its own window, above the overlay.
    Keyboard.dismiss();
    void unlockApp();
  });
  useEffect(() => {
    if (isForeground) promptOnce();
  }, [isForeground]);

  return (
    <>
      <Text headingLevel={1} size="heading" className="mb-4 text-center">
        Heartwood is locked
      </Text>
      {hasFailed && <ErrorText message="That didn't unlock it. Try again, or sign in instead." />}
      <Button isLarge label="Unlock" onPress={unlockApp} />
      <Button variant="ghost" label="Sign in instead" isLoading={isSigningOut} onPress={signOut} />
      <Text size="caption" tone="secondary" className="text-center">
        Signing in again needs a connection. Your unsent drafts are kept.
      </Text>
    </>
  );
}
