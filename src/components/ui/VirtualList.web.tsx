import { FlatList } from 'react-native';
import { useListProps } from './useListProps';
import type { VirtualListComponent } from './VirtualList.types';

/** FlashList recycles rows out of document order, which the Tab key and screen readers follow. */
export const VirtualList: VirtualListComponent = (props) => (
  <FlatList
    {...useListProps(props)}
    initialNumToRender={4}
    maxToRenderPerBatch={2}
    windowSize={5}
    onEndReached={props.onLoadMore}
    onEndReachedThreshold={1}
  />
);
