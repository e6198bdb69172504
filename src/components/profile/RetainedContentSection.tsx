import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StaleListBanner } from '@/components/ui/StaleListBanner';
import { callOperation } from '@/lib/data/operations';
import type { RetainedContent } from '@/lib/domain/operations';
import { useAction } from '@/lib/hooks/useAction';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { describeStoredContent } from './describeStoredContent';

/** What the user still stores in fixations that they have left. Hidden when there is nothing. */
export function RetainedContentSection(): ReactElement {
  const {
    data: entries = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['retainedContent'],
    queryFn: () => callOperation('listRetainedContent', {}),
    enabled: useIsFocused(),
  });
  const removal = useAction(async (entry: RetainedContent) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove what you left in ${entry.fixationName}?`,
      message: `This deletes your ${describeStoredContent(entry)} for its members too. It can't be undone.`,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    await callOperation('removeRetainedContent', { fixationId: entry.fixationId });
    await refetch();
  });

  // Offline, the screen's own notice explains the failure.
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (entries.length === 0)
    return <StaleListBanner error={isOffline ? null : error} retry={refetch} />;
  return (
    <Section title="In fixations that you have left">
      <RowGroup>
        {entries.map((entry) => (
          <Row
            key={entry.fixationId}
            label={entry.fixationName}
            description={describeStoredContent(entry)}
          >
            <Button
              variant="dangerGhost"
              label="Remove"
              aria-label={`Remove what you left in ${entry.fixationName}`}
              className="-mr-2"
              disabled={removal.isPending}
              isLoading={removal.isPending && removal.input?.fixationId === entry.fixationId}
              onPress={() => removal.run(entry)}
            />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
