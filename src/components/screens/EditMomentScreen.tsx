import type { ReactElement } from 'react';
import { MomentEditor } from '@/components/editor/MomentEditor';
import { UnavailableScreen } from '@/components/fixations/UnavailableScreen';
import { routes } from '@/lib/domain/routes';
import { useFixation } from '@/lib/hooks/useFixations';
import { useMoment } from '@/lib/hooks/useMoments';
import { useDraft, useOutbox } from '@/lib/hooks/useOutbox';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import { useUserId } from '@/lib/hooks/useUserId';
import { openMomentEditor } from '@/lib/outbox/openEditor';

export function EditMomentScreen(): ReactElement {
  const momentId = useRouteId('momentId');
  const userId = useUserId();
  const outbox = useOutbox();
  const draft = useDraft(momentId);
  const { storedMoment, error, retry } = useMoment(momentId);
  const ownMoment = storedMoment?.authorId === userId ? storedMoment : undefined;
  const fixation = useFixation((draft ?? ownMoment)?.fixationId);

  if (!fixation)
    return (
      <UnavailableScreen
        title="Edit moment"
        pending={storedMoment === undefined ? { error, retry } : undefined}
      />
    );
  return (
    <MomentEditor
      key={momentId}
      title="Edit moment"
      parentPath={routes.moment(momentId)}
      fixation={fixation}
      openSession={() => openMomentEditor(outbox, fixation, momentId, ownMoment)}
    />
  );
}
