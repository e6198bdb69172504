import { restartConnection } from '@/lib/data/firebaseClient';
import type { ErrorCode } from '@/lib/domain/errors';
import { useConnectionStore } from '@/lib/stores/connectionStore';

const MIN_RESTART_INTERVAL_MS = 30_000;

let lastRestartAt = 0;

/** Firestore never notices a stalled connection by itself, so a failed request makes it reconnect. */
export function reconnectIfUnreachable(errorCode: ErrorCode): void {
  if (errorCode !== 'unreachable' || useConnectionStore.getState().isOffline) return;
  if (Date.now() - lastRestartAt < MIN_RESTART_INTERVAL_MS) return;
  lastRestartAt = Date.now();
  void restartConnection();
}
