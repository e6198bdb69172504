import { loadProjectEnv } from '@expo/env';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_APP_URL',
];

/** Reads the `.env` files into `process.env` as Expo does, and warns of missing settings. */
export function loadReleaseSettings(): void {
  loadProjectEnv('.', { mode: 'production', silent: true });
  const { env } = process;
  const missingNames = REQUIRED_SETTINGS.filter((name) => !env[name]);
  if (missingNames.length === 0) return;
  console.warn(
    `Warning: this build is not ready to deploy. Set ${missingNames.join(', ')}. See docs/deploying.md.`,
  );
}
