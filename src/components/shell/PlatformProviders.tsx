import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { NotificationServices } from '@/components/reminders/NotificationServices';
import { fontFamilies } from '@/theme/tokens';
import type { PlatformProvidersComponent } from './PlatformProviders.types';

const FONT_ASSETS = {
  [fontFamilies.regular]: require('../../../assets/fonts/JetBrainsMono-Regular.ttf'),
  [fontFamilies.medium]: require('../../../assets/fonts/JetBrainsMono-Medium.ttf'),
};

export const PlatformProviders: PlatformProvidersComponent = ({ children }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <KeyboardProvider>
        <AppLockGate>
          {children}
          <NotificationServices />
        </AppLockGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
};
