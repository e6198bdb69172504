import { useState, type ReactElement } from 'react';
import { Column } from '@/components/ui/Column';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { StaleListBanner } from '@/components/ui/StaleListBanner';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { createMessagesSource } from '@/lib/data/conversations';
import { getDeviceDay } from '@/lib/device/deviceTime';
import { formatRelativeDay } from '@/lib/domain/formatting';
import type { FixationAccess } from '@/lib/domain/permissions';
import { hasUnreadMessages } from '@/lib/domain/unread';
import { useToday } from '@/lib/hooks/useNow';
import { usePagedList } from '@/lib/hooks/usePagedList';
import { useReadMarker } from '@/lib/hooks/useReadMarker';
import { useThread, type ThreadPost } from '@/lib/hooks/useThread';
import { MessageCircleIcon } from '@/theme/icons';
import { ChatList } from './ChatList';
import { MessageBubble } from './MessageBubble';

export function ChatTab(access: FixationAccess): ReactElement {
  const { fixation, membership } = access;
  const messages = usePagedList(createMessagesSource(fixation.id));
  const posts = useThread(messages.items, fixation.id, null);
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useReadMarker(
    membership.id,
    'chatReadAt',
    messages.isLive && hasUnreadMessages(access) ? fixation.lastMessageAt : null,
  );

  if (posts.length === 0) {
    return (
      <ScrollArea>
        {messages.items ? (
          <EmptyState
            icon={MessageCircleIcon}
            title="No messages yet"
            message="Only the people in this fixation can read this chat."
          />
        ) : (
          <PendingState {...messages} />
        )}
      </ScrollArea>
    );
  }

  function renderPost(post: ThreadPost, index: number): ReactElement {
    const previousPost = posts[index - 1];
    const day = getDeviceDay(post.createdAt);
    const startsDay = !previousPost || getDeviceDay(previousPost.createdAt) !== day;
    return (
      <>
        {startsDay && (
          <Text size="caption" tone="secondary" className="pb-1 pt-4 text-center">
            {formatRelativeDay(day, today)}
          </Text>
        )}
        <MessageBubble
          fixationId={fixation.id}
          post={post}
          startsGroup={startsDay || previousPost.authorId !== post.authorId}
          isSelected={post.id === selectedId}
          onSelect={setSelectedId}
        />
      </>
    );
  }

  // While older messages exist, the oldest loaded one stays hidden. Its separator and sender line
  // depend on the message before it, and changing them later would shift the list.
  const hiddenCount = messages.hasMore ? 1 : 0;
  return (
    <ChatList
      sentItemId={posts.at(-1)?.pendingPost?.id}
      data={posts.slice(hiddenCount)}
      renderRow={(post, index) => renderPost(post, index + hiddenCount)}
      onLoadMore={messages.loadMore}
      onVisibleItemChange={messages.setVisibleItem}
      ListFooterComponent={
        <Column className="pb-2">
          <StaleListBanner {...messages} />
        </Column>
      }
    />
  );
}
