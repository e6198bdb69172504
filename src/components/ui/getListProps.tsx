import type { FlashListProps } from '@shopify/flash-list';
import { Column } from './Column';
import type { VirtualListProps } from './VirtualList.types';

/** The props that the moment lists and the chat pass to FlashList alike. */
export function getListProps<Item extends { id: string }>({
  data,
  renderRow,
  ListHeaderComponent,
  ListFooterComponent,
  onVisibleItemChange,
}: VirtualListProps<Item>): FlashListProps<Item> {
  return {
    data,
    keyExtractor: ({ id }) => id,
    renderItem: ({ item, index }) => <Column>{renderRow(item, index)}</Column>,
    onViewableItemsChanged: ({ viewableItems: [first] }) =>
      first?.item && onVisibleItemChange?.(first.item.id),
    keyboardShouldPersistTaps: 'handled',
    // No key closes the keyboard of a multiline input on iOS.
    keyboardDismissMode: 'on-drag',
    ListHeaderComponent,
    ListFooterComponent,
  };
}
