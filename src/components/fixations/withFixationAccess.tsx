import type { ComponentType, ReactElement } from 'react';
import type { FixationAccess } from '@/lib/domain/permissions';
import { useFixation, useOwnMembership } from '@/lib/hooks/useFixations';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import { useSyncError } from '@/lib/hooks/useSyncError';
import { retrySync } from '@/lib/stores/connectionStore';
import { UnavailableScreen } from './UnavailableScreen';

/** Makes a screen for the route's `fixationId`. It closes as soon as the user loses access. */
export function withFixationAccess(
  Component: ComponentType<FixationAccess>,
  isAllowed: (access: FixationAccess) => boolean = () => true,
): () => ReactElement {
  return function FixationAccessGuard() {
    const fixationId = useRouteId('fixationId');
    const fixation = useFixation(fixationId);
    const membership = useOwnMembership(fixationId);
    const syncError = useSyncError();

    if (fixation && !membership)
      return (
        <UnavailableScreen title={fixation.name} pending={{ error: syncError, retry: retrySync }} />
      );
    if (!fixation || !membership || !isAllowed({ fixation, membership }))
      return <UnavailableScreen title="Fixation" />;
    return <Component key={fixation.id} fixation={fixation} membership={membership} />;
  };
}
