import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type AuthenticationOutcome = 'authenticated' | 'cancelled' | 'failed' | 'no-passcode';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** Asks for a fingerprint or a face. The system falls back to the device's passcode. */
export async function authenticateOwner(promptMessage: string): Promise<AuthenticationOutcome> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'authenticated';
  return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
}
