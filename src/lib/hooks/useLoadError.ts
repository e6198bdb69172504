import { useCallback, useState } from 'react';
import { getErrorCode } from '@/lib/domain/errors';
import { reconnectIfUnreachable } from '@/lib/session/reconnectIfUnreachable';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { OFFLINE_ERROR } from './useSyncError';

interface LoadError {
  error: unknown;
  /** Changes on `retry`, so that an effect which depends on it subscribes again. */
  attempt: number;
  /** Null clears the error. */
  reportError(error: unknown): void;
  retry(): void;
}

/** The error state of the listener for `sourceKey`. Waiting while offline counts as an error. */
export function useLoadError(sourceKey: string, isWaiting: boolean): LoadError {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const [failure, setFailure] = useState<{ sourceKey: string; error: unknown } | null>(null);
  const [attempt, setAttempt] = useState(0);

  const reportError = useCallback(
    (error: unknown) => {
      setFailure(error === null ? null : { sourceKey, error });
      reconnectIfUnreachable(getErrorCode(error));
    },
    [sourceKey],
  );
  const retry = useCallback(() => {
    setFailure(null);
    setAttempt((count) => count + 1);
  }, []);

  const offlineError = isWaiting && isOffline ? OFFLINE_ERROR : null;
  return {
    error: failure?.sourceKey === sourceKey ? failure.error : offlineError,
    attempt,
    reportError,
    retry,
  };
}
