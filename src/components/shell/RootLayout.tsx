import '@/theme/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Slot, SplashScreen, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '@/lib/stores/queryClient';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { colors } from '@/theme/tokens';
import { PlatformProviders } from './PlatformProviders';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.purple,
    background: colors.page,
    card: colors.card,
  },
};

export function RootLayout(): ReactElement {
  const isReady = useSessionStore((state) => state.isReady);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <PlatformProviders>
      <ThemeProvider value={NAVIGATION_THEME}>
        <QueryClientProvider client={queryClient}>
          <View
            className="flex-1 bg-page"
            style={{ paddingLeft: insets.left, paddingRight: insets.right }}
          >
            <Slot />
          </View>
        </QueryClientProvider>
      </ThemeProvider>
    </PlatformProviders>
  );
}
