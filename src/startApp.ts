import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { App } from '@/components/shell/App';
import { setAppConfig, type AppConfig } from '@/lib/services/appConfig';
import { startSession } from '@/lib/session/startSession';

export function startApp(config: AppConfig): void {
  void SplashScreen.preventAutoHideAsync();
  setAppConfig(config);
  void startSession();
  registerRootComponent(App);
}
