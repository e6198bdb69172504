import type { ReactElement } from 'react';
import { FittedHighlightCard } from '@/components/highlights/FittedHighlightCard';
import { ShareHighlightButton } from '@/components/highlights/ShareHighlightButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { deleteHighlight } from '@/lib/data/highlights';
import { createDocumentSource } from '@/lib/data/liveSources';
import { getHighlightId } from '@/lib/domain/documentIds';
import { useAction } from '@/lib/hooks/useAction';
import { useLeaveScreen } from '@/lib/hooks/useLeaveScreen';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import { useRouteId } from '@/lib/hooks/useRouteParams';
import { useUserId } from '@/lib/hooks/useUserId';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { SparklesIcon, TrashIcon } from '@/theme/icons';

export function HighlightScreen(): ReactElement {
  const month = useRouteId('month');
  const { goBack } = useLeaveScreen();
  const highlightId = getHighlightId(useUserId(), month);
  const {
    value: highlight,
    error,
    retry,
  } = useLiveValue(createDocumentSource('highlights', highlightId));

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this card?',
      message: "Your moments stay. The card won't be made again.",
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteHighlight(highlightId);
    goBack('/highlights');
  });

  return (
    <Screen
      title="Highlight"
      parentPath="/highlights"
      width="form"
      actions={highlight && <IconButton icon={TrashIcon} label="Delete" onPress={deletion.run} />}
    >
      {highlight === undefined && <PendingState error={error} retry={retry} />}
      {highlight === null && (
        <EmptyState
          icon={SparklesIcon}
          title="No card for this month"
          message="A card is made on the 1st, for a month with at least one moment."
        />
      )}
      {highlight && (
        <>
          <FittedHighlightCard highlight={highlight} />
          <ShareHighlightButton highlight={highlight} />
          <Text size="caption" tone="secondary" className="text-center">
            Only you can see this card until you share it.
          </Text>
        </>
      )}
    </Screen>
  );
}
