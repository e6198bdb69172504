import type { ReactElement } from 'react';
import type { VirtualListProps } from '@/components/ui/VirtualList.types';

interface ChatListProps<Item> extends Omit<VirtualListProps<Item>, 'ListHeaderComponent'> {
  /** The user's latest unconfirmed message. A new value scrolls the list to its end. */
  sentItemId: string | undefined;
}

/** A list that is anchored at its end and loads older items at its start. */
export type ChatListComponent = <Item extends { id: string }>(
  props: ChatListProps<Item>,
) => ReactElement;
