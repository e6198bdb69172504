/** Keeps the Expo CLI from contacting Expo's servers, so that every command works offline. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
