import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/lib/hooks/useLayout';
import { UserIdContext } from '@/lib/hooks/useUserId';
import { useJournalStore } from '@/lib/stores/journalStore';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { createDeferredComponent, createDeferredScreen } from './deferredLoading';
import { SideRail } from './Navigation';

const AccountServices = createDeferredComponent('AccountServices');
const CompleteSignUpScreen = createDeferredScreen('CompleteSignUpScreen');

/** Remembers a link that was opened while signed out. A sign-out leaves nothing to resume. */
function usePendingPath(isSignedIn: boolean, isSignedOut: boolean): void {
  const [openedPath] = useState(useUnstableGlobalHref());
  const wasSignedInRef = useRef(false);
  useEffect(() => {
    wasSignedInRef.current ||= isSignedIn;
    if (isSignedIn) useSessionStore.setState({ pendingPath: null });
    if (isSignedOut && !wasSignedInRef.current && openedPath !== '/')
      useSessionStore.setState({ pendingPath: openedPath });
  }, [isSignedIn, isSignedOut, openedPath]);
}

function SignedInScreens(): ReactElement {
  const { isWide } = useLayout();
  const hasUser = useJournalStore(({ user }) => user !== null);
  return (
    <View className="flex-1 flex-row">
      {isWide && hasUser && <SideRail />}
      <View className="flex-1">
        {/* The navigator stays mounted during sign-up, so that the opened link is not lost. */}
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => (hasUser ? children : <CompleteSignUpScreen />)}
        />
      </View>
    </View>
  );
}

export function SignedInLayout(): ReactElement | null {
  const isReady = useSessionStore((state) => state.isReady);
  const userId = useSessionStore((state) => state.login?.userId);
  usePendingPath(isReady && userId !== undefined, isReady && userId === undefined);

  if (!isReady) return null;
  if (userId === undefined) return <Redirect href="/sign-in" />;
  return (
    <UserIdContext key={userId} value={userId}>
      <SignedInScreens />
      <AccountServices />
    </UserIdContext>
  );
}
