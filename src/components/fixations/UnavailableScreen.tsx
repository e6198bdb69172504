import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { AppError } from '@/lib/domain/errors';
import { useSyncError } from '@/lib/hooks/useSyncError';
import { retrySync, useConnectionStore } from '@/lib/stores/connectionStore';

interface UnavailableScreenProps {
  title: string;
  /** The state of the screen's own data while that is still loading. */
  pending?: { error: unknown; retry(): void };
}

/** Stands in for a fixation's content. It says "no access" only once the server has confirmed it. */
export function UnavailableScreen({ title, pending }: UnavailableScreenProps): ReactElement {
  const areFixationsCurrent = useConnectionStore((state) => state.areFixationsCurrent);
  const syncError = useSyncError();
  return (
    <Screen title={title} parentPath="/">
      <PendingState
        {...(pending ?? {
          error: areFixationsCurrent ? new AppError('no-access') : syncError,
          retry: retrySync,
        })}
      />
    </Screen>
  );
}
