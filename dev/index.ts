import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { connectAuthEmulator } from 'firebase/auth';
import { createAuth } from '@/lib/data/auth';
import { startApp } from '@/startApp';
import { getFunctionsUrl, getServiceUrl, PORTS, PROJECT_ID } from './addresses';
import { createAuthorizedFetch } from './stand-ins/authorizedFetch';
import { devPlatform } from './stand-ins/devPlatform';
import { createLocalMediaStore } from './stand-ins/localMediaStore';
import { createLocalPushService } from './stand-ins/localPushService';
import { createLocalSignInProviders } from './stand-ins/localSignInProviders';
import { createLocalSubscriptionService } from './stand-ins/localSubscriptionService';

const { appUrl, readSetting, keepUploadedFile } = devPlatform;
const host = new URL(appUrl).hostname;

const auth = createAuth({ apiKey: 'demo-key', projectId: PROJECT_ID });
connectAuthEmulator(auth, getServiceUrl('auth', host), { disableWarnings: true });
const fetchFunction = createAuthorizedFetch(auth, getFunctionsUrl(host));

startApp({
  auth,
  firestoreSettings: { host: `${host}:${PORTS.firestore}`, ssl: false },
  functionsLocation: getFunctionsUrl(host),
  appUrl,
  signInProviders: createLocalSignInProviders(readSetting),
  mediaStore: createLocalMediaStore(auth, getServiceUrl('media', host), keepUploadedFile),
  subscriptionService: createLocalSubscriptionService(auth, fetchFunction, readSetting),
  pushService: createLocalPushService(auth, getFunctionsUrl(host), AsyncStorage),
});
