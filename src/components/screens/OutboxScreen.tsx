import type { ReactElement } from 'react';
import { MomentSummary } from '@/components/moments/MomentSummary';
import { DraftStatus } from '@/components/outbox/DraftStatus';
import { QueueProgress } from '@/components/outbox/QueueProgress';
import { UnreadableDraftsBanner } from '@/components/outbox/UnreadableDraftsBanner';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { VirtualList } from '@/components/ui/VirtualList';
import { isQueued } from '@/lib/domain/drafts';
import { formatDay } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import { useFixation } from '@/lib/hooks/useFixations';
import { useAreDraftsLoaded, useDrafts, useUnreadableDraftCount } from '@/lib/hooks/useOutbox';
import { previewDraft } from '@/lib/outbox/previewDraft';
import type { Draft } from '@/lib/schemas/draft';
import { CheckIcon } from '@/theme/icons';

function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const fixation = useFixation(draft.fixationId);
  const content = previewDraft(draft);
  return (
    <TouchableLink href={routes.draft(draft.id)} className="mb-3 rounded-card">
      <MomentSummary logTypes={draft.logTypes} values={content.values}>
        <Text isMedium>
          {fixation?.name ?? 'A former fixation'} · {formatDay(content.day, 'shortDay')}
        </Text>
        <DraftStatus draft={draft} />
      </MomentSummary>
    </TouchableLink>
  );
}

export function OutboxScreen(): ReactElement {
  const drafts = [...useDrafts()].sort((first, second) => second.updatedAt - first.updatedAt);
  const unreadableCount = useUnreadableDraftCount();
  const isEmpty = useAreDraftsLoaded() && drafts.length + unreadableCount === 0;
  const queuedCount = drafts.filter(isQueued).length;

  return (
    <Screen title="Unsent moments" parentPath="/" hasOwnScroll>
      <VirtualList
        data={drafts}
        renderRow={(draft) => <DraftCard draft={draft} />}
        ListHeaderComponent={
          <Column className="gap-3 pb-3">
            {queuedCount > 0 && <QueueProgress queuedCount={queuedCount} />}
            <UnreadableDraftsBanner />
            {isEmpty && (
              <EmptyState
                icon={CheckIcon}
                title="Everything is sent"
                message="Moments that you save without a connection wait here."
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
