import { AppError } from '@/lib/domain/errors';
import { useConnectionStore } from '@/lib/stores/connectionStore';

export const OFFLINE_ERROR = new AppError('unreachable');

/** Why the account's own documents are not arriving, or null. */
export function useSyncError(): unknown {
  return useConnectionStore(({ isOffline, syncError }) => (isOffline ? OFFLINE_ERROR : syncError));
}
