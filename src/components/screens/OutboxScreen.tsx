import type { ReactElement } from 'react';
import { DraftRow } from '@/components/outbox/DraftRow';
import { FailedPostCard } from '@/components/outbox/FailedPostCard';
import { QueueProgress } from '@/components/outbox/QueueProgress';
import { UnreadableDraftsBanner } from '@/components/outbox/UnreadableDraftsBanner';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { VirtualList } from '@/components/ui/VirtualList';
import { getBlockingErrorCode, isQueued } from '@/lib/domain/drafts';
import {
  useAreDraftsLoaded,
  useDrafts,
  useFailedPosts,
  useUnreadableDraftCount,
} from '@/lib/hooks/useOutbox';
import type { Draft } from '@/lib/schemas/draft';
import { CheckIcon } from '@/theme/icons';

/** Drafts that need a decision come first, then the newest. */
function compareDrafts(first: Draft, second: Draft): number {
  const getPriority = (draft: Draft): number => (getBlockingErrorCode(draft) ? 1 : 0);
  return getPriority(second) - getPriority(first) || second.updatedAt - first.updatedAt;
}

export function OutboxScreen(): ReactElement {
  const drafts = [...useDrafts()].sort(compareDrafts);
  const unreadableCount = useUnreadableDraftCount();
  const failedPosts = useFailedPosts();
  const isEmpty =
    useAreDraftsLoaded() && drafts.length + failedPosts.length + unreadableCount === 0;
  const queuedCount = drafts.filter(isQueued).length;

  return (
    <Screen title="Unsent moments" parentPath="/" hasOwnScroll>
      <VirtualList
        data={drafts}
        renderRow={(draft) => <DraftRow draft={draft} />}
        ListHeaderComponent={
          <Column className="gap-3 pb-3">
            {queuedCount > 0 && <QueueProgress queuedCount={queuedCount} />}
            <UnreadableDraftsBanner />
            {failedPosts.map((post) => (
              <FailedPostCard key={post.id} post={post} />
            ))}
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
