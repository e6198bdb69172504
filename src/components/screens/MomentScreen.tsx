import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { CommentThread } from '@/components/conversation/CommentThread';
import { ReactionBar } from '@/components/conversation/ReactionBar';
import { UnavailableScreen } from '@/components/fixations/UnavailableScreen';
import { MomentContentView } from '@/components/moments/MomentContentView';
import { DraftStatus } from '@/components/outbox/DraftStatus';
import { Byline } from '@/components/people/Byline';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { callOperation } from '@/lib/data/operations';
import { formatDay, formatTime } from '@/lib/domain/formatting';
import { canDeleteContent, canEditContent } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { getLocalTime } from '@/lib/domain/timeZones';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useFixationAccess } from '@/lib/hooks/useFixations';
import { evictMoment, useMoment } from '@/lib/hooks/useMoments';
import { useDraft, useOutbox } from '@/lib/hooks/useOutbox';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { PencilIcon, TrashIcon } from '@/theme/icons';

function describeOccurrence(moment: Moment): string {
  const dateTime = `${formatDay(moment.day, 'shortDay')}, ${formatTime(getLocalTime(moment))}`;
  return moment.editedAt === null ? dateTime : `${dateTime} · edited`;
}

export function MomentScreen(): ReactElement {
  const momentId = useRouteId('momentId');
  const { moment, storedMoment, error, retry } = useMoment(momentId);
  const access = useFixationAccess(moment?.fixationId);
  const { goBack } = useLeaveScreen();
  const outbox = useOutbox();
  const draft = useDraft(momentId);

  const deletion = useAction(async (parentFixation: Fixation) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this moment?',
      message: "Its photos, reactions and comments go with it, for everyone. This can't be undone.",
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await callOperation('deleteContent', { collection: 'moments', id: momentId });
    await outbox.discardDraft(momentId);
    evictMoment(parentFixation, momentId);
    goBack(routes.fixation(parentFixation.id));
  });

  if (!moment && draft?.submission && !deletion.isPending)
    return <Redirect href={routes.draft(draft.id)} />;
  if (!moment || !access) {
    const isPending = moment === undefined || deletion.isPending;
    return <UnavailableScreen title="Moment" pending={isPending ? { error, retry } : undefined} />;
  }

  const { fixation } = access;
  return (
    <Screen
      title={fixation.name}
      parentPath={routes.fixation(fixation.id)}
      actions={
        <>
          {canEditContent(access, moment.authorId) && (
            <IconButton
              icon={PencilIcon}
              label="Edit"
              onPress={() => router.push(routes.editMoment(momentId))}
            />
          )}
          {storedMoment && canDeleteContent(access, moment.authorId) && (
            <IconButton
              icon={TrashIcon}
              label="Delete"
              disabled={deletion.isPending}
              onPress={() => deletion.run(fixation)}
            />
          )}
        </>
      }
    >
      <Byline
        fixationId={fixation.id}
        userId={moment.authorId}
        detail={describeOccurrence(moment)}
      />
      {draft && (
        <TouchableLink href={routes.draft(draft.id)} className="rounded-card bg-card p-4">
          <DraftStatus draft={draft} />
        </TouchableLink>
      )}
      <MomentContentView logTypes={fixation.logTypes} content={moment} />
      {storedMoment && <ReactionBar access={access} moment={storedMoment} />}
      {storedMoment && <CommentThread access={access} momentId={momentId} />}
    </Screen>
  );
}
