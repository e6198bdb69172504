import { Platform } from 'react-native';
import { createAuth } from '@/lib/data/auth';
import { createSignInProviders } from '@/lib/device/signIn/createSignInProviders';
import { startApp } from '@/startApp';

const appUrl = process.env.EXPO_PUBLIC_APP_URL ?? '';

// Pass the MediaStore, SubscriptionService and PushService adapters here. See docs/deploying.md.
startApp({
  auth: createAuth({
    // Firebase Auth throws on an empty key, which would leave a build without settings blank.
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY || 'unset',
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  }),
  appUrl,
  signInProviders: createSignInProviders({
    appUrl,
    googleClientId: Platform.select({
      web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    appleClientId: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  }),
});
