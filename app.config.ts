import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { colors } from './src/theme/tokens';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.heartwood.journal';
/** Links to the web app's host open the phone app where it is installed. */
const APP_LINK_HOSTS = process.env.EXPO_PUBLIC_APP_URL
  ? [new URL(process.env.EXPO_PUBLIC_APP_URL).hostname]
  : [];
const APP_LINK_PATHS = ['/invite', '/fixations', '/moments', '/highlights', '/sign-up'];

const config: ExpoConfig = {
  name: 'Heartwood',
  slug: 'heartwood',
  description: 'A private journal that you keep together.',
  version: '1.1.0',
  // Google sign-in redirects to the application id as a scheme.
  scheme: ['heartwood', APPLICATION_ID],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: APP_LINK_HOSTS.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action requires this.
      NSPhotoLibraryAddUsageDescription:
        'Heartwood saves a photo, video or highlight card to your library when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the login and the offline cache off the device.
    allowBackup: false,
    // expo-screen-capture declares this for detecting screenshots, which the app does not do.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: colors.page,
    },
    intentFilters: APP_LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: colors.page },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: colors.page },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Heartwood adds the photos and videos that you choose to your moments.',
        cameraPermission: 'Heartwood uses the camera when you take a photo or video for a moment.',
        microphonePermission: 'Heartwood uses the microphone when you record a video for a moment.',
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Heartwood uses Face ID to unlock your journal when app lock is on.' },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: colors.purple }],
    'expo-font',
    // The interface is in English, so its layout is not mirrored.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
