import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { App } from '@/components/shell/App';
import { installation } from '@/lib/device/installation';
import { setAppConfig, type AppConfig } from '@/lib/services/appConfig';
import { startSession } from '@/lib/session/startSession';
import { useReleaseStore } from '@/lib/stores/releaseStore';

export function startApp(config: AppConfig): void {
  void SplashScreen.preventAutoHideAsync();
  setAppConfig(config);
  void startSession();
  registerRootComponent(App);
  installation.watchReleases(() => useReleaseStore.setState({ isUpdateReady: true }));
}
