import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SeePlansButton } from '@/components/plans/SeePlansButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getBlockingErrorCode, type SubmittedDraft } from '@/lib/domain/drafts';
import { isPlanErrorCode } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';
import { useAction } from '@/lib/hooks/useAction';
import { useOutbox, useSendState } from '@/lib/hooks/useOutbox';

/** The ways to get a failed or blocked draft sent. */
export function DraftRecoveryButtons({ draft }: { draft: SubmittedDraft }): ReactElement | null {
  const outbox = useOutbox();
  const errorCode = getBlockingErrorCode(draft);
  const hasFailed = useSendState(draft.id)?.status === 'failed';
  const retry = useAction(() => outbox.retryDraft(draft.id), { worksOffline: true });
  const saveAsNew = useAction(() => outbox.submitAsNewMoment(draft), { worksOffline: true });

  // Both recoveries can replace the whole draft, which would drop its unsaved changes.
  if (draft.form && (errorCode === 'moment-conflict' || errorCode === 'moment-deleted'))
    return (
      <Text tone="secondary">First choose Edit, and save or discard your unsaved changes.</Text>
    );
  if (errorCode === 'moment-conflict')
    return (
      <Button label="Compare versions" onPress={() => router.replace(routes.draft(draft.id))} />
    );
  if (errorCode === 'moment-deleted')
    return (
      <Button
        label="Save as a new moment"
        isLoading={saveAsNew.isPending}
        onPress={saveAsNew.run}
      />
    );
  if (!errorCode && !hasFailed) return null;
  const isPlanError = errorCode !== null && isPlanErrorCode(errorCode);
  return (
    <>
      {isPlanError && <SeePlansButton variant="primary" reason={errorCode} />}
      <Button variant={isPlanError ? 'secondary' : 'primary'} label="Retry" onPress={retry.run} />
    </>
  );
}
