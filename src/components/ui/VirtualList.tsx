import { FlashList } from '@shopify/flash-list';
import { getListProps } from './getListProps';
import type { VirtualListComponent } from './VirtualList.types';

/** Lists are newest first, so a new item must appear at the top instead of above the view. */
const SCROLL_ANCHORING = { disabled: true };

export const VirtualList: VirtualListComponent = (props) => (
  <FlashList
    {...getListProps(props)}
    maintainVisibleContentPosition={SCROLL_ANCHORING}
    onEndReached={props.onLoadMore}
    onEndReachedThreshold={1}
  />
);
