import type { Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { AppError } from '@/lib/domain/errors';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { SignInProvider } from './SignInProvider';
import type { SubscriptionService } from './SubscriptionService';

/** What an entry passes to `startApp`. A feature whose service is missing says so. */
export interface AppConfig {
  auth: Auth;
  firestoreSettings?: FirestoreSettings;
  /** The region of the functions, or the URL that serves them. */
  functionsLocation?: string;
  /** The origin of the web app, for links. */
  appUrl: string;
  signInProviders: SignInProvider[];
  mediaStore?: MediaStore;
  subscriptionService?: SubscriptionService;
  pushService?: Pick<PushService, 'register' | 'unregister'>;
}

let appConfig: AppConfig | null = null;

export function setAppConfig(config: AppConfig): void {
  appConfig = config;
}

export function getAppConfig(): AppConfig {
  if (!appConfig) throw new Error('getAppConfig was called before startApp');
  return appConfig;
}

export function requireMediaStore(): MediaStore {
  const { mediaStore } = getAppConfig();
  if (!mediaStore) throw new AppError('media-unavailable');
  return mediaStore;
}

export function buildAppLink(path: string): string {
  return getAppConfig().appUrl.replace(/\/$/, '') + path;
}
