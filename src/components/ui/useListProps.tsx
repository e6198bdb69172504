import { useCallback, type ReactElement } from 'react';
import { Column } from './Column';
import type { VirtualListProps } from './VirtualList.types';

interface ListProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(info: { item: Item; index: number }): ReactElement;
  onViewableItemsChanged(info: { viewableItems: { item?: Item }[] }): void;
  keyboardShouldPersistTaps: 'handled';
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
}

/** The props that FlashList and FlatList have in common. */
export function useListProps<Item extends { id: string }>({
  data,
  renderRow,
  ListHeaderComponent,
  ListFooterComponent,
  onVisibleItemChange,
}: VirtualListProps<Item>): ListProps<Item> {
  // On the web, FlatList throws when this callback changes.
  const onViewableItemsChanged = useCallback<ListProps<Item>['onViewableItemsChanged']>(
    ({ viewableItems: [first] }) => first?.item && onVisibleItemChange?.(first.item.id),
    [onVisibleItemChange],
  );
  return {
    data,
    keyExtractor: ({ id }) => id,
    renderItem: ({ item, index }) => <Column>{renderRow(item, index)}</Column>,
    onViewableItemsChanged,
    keyboardShouldPersistTaps: 'handled',
    ListHeaderComponent,
    ListFooterComponent,
  };
}
