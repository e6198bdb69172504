import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Column } from './Column';

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  renderRow(item: Item, index: number): ReactElement;
  onVisibleItemChange?(itemId: string): void;
  ref?: Ref<FlashListRef<Item>>;
}

/** A recycling list that scrolls across the full width and keeps its rows in the column. */
export function VirtualList<Item extends { id: string }>({
  renderRow,
  onVisibleItemChange,
  ...props
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => <Column>{renderRow(item, index)}</Column>}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first?.item && onVisibleItemChange?.(first.item.id)
      }
      {...props}
    />
  );
}
