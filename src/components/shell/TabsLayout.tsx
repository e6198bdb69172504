import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/lib/hooks/useLayout';
import { BottomTabs } from './Navigation';

/** On the web, the navigator only stacks inactive tabs, which leaves them reachable by keyboard. */
function FocusedTab({ children }: { children: ReactElement }): ReactElement {
  // Unlike `display: none`, this keeps the tab's layout for the next switch.
  const visibilityClass = useIsFocused() ? '' : 'web:[content-visibility:hidden]';
  return <View className={`flex-1 ${visibilityClass}`}>{children}</View>;
}

export function TabsLayout(): ReactElement {
  const { isWide } = useLayout();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusedTab>{children}</FocusedTab>}
      tabBar={() => !isWide && <BottomTabs />}
    />
  );
}
