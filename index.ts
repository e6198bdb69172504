import { createAuth } from '@/lib/data/auth';
import { startApp } from '@/startApp';

// Pass the MediaStore, SubscriptionService and PushService adapters here. See docs/deploying.md.
startApp({
  auth: createAuth({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  }),
  appUrl: process.env.EXPO_PUBLIC_APP_URL ?? '',
  signInProviders: [],
});
