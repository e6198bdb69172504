import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { getListProps } from '@/components/ui/getListProps';
import type { ChatListComponent } from './ChatList.types';

/** Opens at the newest message, follows new ones, and keeps its position as older ones load. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export const ChatList: ChatListComponent = ({ sentItemId, ...props }) => {
  const listRef = useRef<FlashListRef<(typeof props.data)[number]>>(null);
  useEffect(() => {
    if (sentItemId) listRef.current?.scrollToEnd({ animated: false });
  }, [sentItemId]);

  return (
    <FlashList
      {...getListProps(props)}
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={props.onLoadMore}
      onStartReachedThreshold={0.2}
    />
  );
};
