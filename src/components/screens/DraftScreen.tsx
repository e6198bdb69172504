import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { MomentContentView } from '@/components/moments/MomentContentView';
import { ConflictChoice } from '@/components/outbox/ConflictChoice';
import { DraftRecoveryButtons } from '@/components/outbox/DraftRecoveryButtons';
import { DraftStatus } from '@/components/outbox/DraftStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { navigateBack } from '@/lib/device/navigation';
import { getBlockingErrorCode, isSubmitted } from '@/lib/domain/drafts';
import { formatDay } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import { useAction } from '@/lib/hooks/useAction';
import { useFixation } from '@/lib/hooks/useFixations';
import { useAreDraftsLoaded, useDraft, useOutbox } from '@/lib/hooks/useOutbox';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import { previewDraft } from '@/lib/outbox/previewDraft';
import type { Draft } from '@/lib/schemas/draft';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { PencilIcon, TrashIcon } from '@/theme/icons';

function DraftDetails({ draft }: { draft: Draft }): ReactElement {
  const content = previewDraft(draft);
  const showsVersions =
    isSubmitted(draft) && !draft.form && getBlockingErrorCode(draft) === 'moment-conflict';
  return (
    <>
      <Card>
        <DraftStatus draft={draft} />
        {isSubmitted(draft) && !showsVersions && <DraftRecoveryButtons draft={draft} />}
      </Card>
      {showsVersions ? (
        <ConflictChoice draft={draft} />
      ) : (
        <Section title={formatDay(content.day, 'shortDay')}>
          <MomentContentView logTypes={draft.logTypes} content={content} />
        </Section>
      )}
    </>
  );
}

export function DraftScreen(): ReactElement | null {
  const draftId = useRouteId('draftId');
  const outbox = useOutbox();
  const draft = useDraft(draftId);
  const fixation = useFixation(draft?.fixationId);
  const isDraftMissing = useAreDraftsLoaded() && !draft;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDraftMissing && isFocused) navigateBack('/outbox');
  }, [isDraftMissing, isFocused]);

  const discard = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Discard this draft?',
        message: "What has not been sent exists only on this device, and can't be brought back.",
        confirmLabel: 'Discard',
      });
      if (isConfirmed) await outbox.discardDraft(draftId);
    },
    { worksOffline: true },
  );

  if (!draft) return null;
  return (
    <Screen
      title={fixation?.name ?? 'Unsent moment'}
      parentPath="/outbox"
      footer={
        <View className="flex-row gap-3">
          {fixation && (
            <Button
              variant="secondary"
              icon={PencilIcon}
              label="Edit"
              className="flex-1"
              onPress={() => router.push(routes.editMoment(draft.id))}
            />
          )}
          <Button
            variant="dangerGhost"
            icon={TrashIcon}
            label="Discard"
            className="flex-1"
            onPress={discard.run}
          />
        </View>
      }
    >
      <DraftDetails draft={draft} />
    </Screen>
  );
}
