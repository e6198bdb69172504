import type { ReactElement } from 'react';

export interface VirtualListProps<Item> {
  data: Item[];
  renderRow(item: Item, index: number): ReactElement;
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  /** Called as the user nears the end that older items load at. */
  onLoadMore?(): void;
  onVisibleItemChange?(itemId: string): void;
}

/** A long list that scrolls across the full width and keeps its rows in the column. */
export type VirtualListComponent = <Item extends { id: string }>(
  props: VirtualListProps<Item>,
) => ReactElement;
