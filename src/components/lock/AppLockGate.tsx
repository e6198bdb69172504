import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Logo } from '@/components/ui/Logo';
import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { runAppLock } from '@/lib/session/runAppLock';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { LockOverlay } from './LockOverlay';
import { UnlockControls } from './UnlockControls';

/** Keeps `children` mounted under the lock, so that an open editor and its uploads continue. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement | null {
  const { isLoaded, isEnabled, isAuthenticated } = useAppLockStore();
  const isSignedOut = useSessionStore(({ isReady, login }) => isReady && login === null);
  const isForeground = useIsForeground();

  useEffect(() => (isEnabled ? runAppLock() : undefined), [isEnabled]);
  useEffect(() => {
    if (isEnabled && isSignedOut) useAppLockStore.setState({ isEnabled: false });
  }, [isEnabled, isSignedOut]);

  if (!isLoaded) return null;
  // Covered on leaving, because the system shows the last frame again before any code runs.
  const isCovered = isEnabled && !(isAuthenticated && isForeground);
  return (
    <>
      {/* A view that stops being flattened would re-parent every native screen under it. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        className={isCovered ? 'flex-1 opacity-0' : 'flex-1'}
      >
        {children}
      </View>
      {isCovered && (
        <LockOverlay>
          <ScrollView className="flex-1 bg-page" contentContainerClassName="grow justify-center">
            <Column width="form" className="gap-3 py-16">
              <View className="items-center">
                <Logo size={96} />
              </View>
              {!isAuthenticated && <UnlockControls />}
            </Column>
          </ScrollView>
        </LockOverlay>
      )}
    </>
  );
}
