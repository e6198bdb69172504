import {
  defaultRangeExtractor,
  observeElementOffset,
  useVirtualizer,
  type Range,
} from '@tanstack/react-virtual';
import { useIsFocused } from 'expo-router';
import { startTransition, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Column } from './Column';
import type { VirtualListComponent } from './VirtualList.types';

const ESTIMATED_ROW_HEIGHT = 400;
const MIN_ROW_HEIGHT = 80;
/** The size for the first render, before the list is measured. */
const INITIAL_RECT = { width: 0, height: 2 * ESTIMATED_ROW_HEIGHT };

/** Too high an estimate for a new first row would unmount rows that are still in view. */
function estimateRowHeight(index: number): number {
  return index === 0 ? MIN_ROW_HEIGHT : ESTIMATED_ROW_HEIGHT;
}

/** The visible rows, and as many again on each side. */
function listMountedIndexes(range: Range): number[] {
  return defaultRangeExtractor({
    ...range,
    overscan: Math.max(2, range.endIndex - range.startIndex),
  });
}

/** Scrolling renders as a transition, so that React spreads a new row over several frames. */
const observeOffsetInTransition: typeof observeElementOffset = (virtualizer, onOffset) =>
  observeElementOffset(virtualizer, (offset, isScrolling) => {
    // A scroll can end after another screen has opened, and a hidden list reports an offset of 0.
    const isHidden = virtualizer.scrollElement?.clientHeight === 0;
    if (!isHidden) startTransition(() => onOffset(offset, isScrolling));
  });

/** FlashList recycles rows out of document order, which the Tab key and screen readers follow. */
export const VirtualList: VirtualListComponent = ({
  data: items,
  renderRow,
  ListHeaderComponent: header,
  ListFooterComponent: footer,
  onLoadMore,
  onVisibleItemChange,
}) => {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  // eslint-disable-next-line react-hooks/incompatible-library -- The app does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    getScrollElement: () => scrollerRef.current,
    estimateSize: estimateRowHeight,
    rangeExtractor: listMountedIndexes,
    initialRect: INITIAL_RECT,
    scrollMargin: headerHeight,
    // An unfocused screen has `display: none`, where every row measures 0.
    useCachedMeasurements: !useIsFocused(),
    observeElementOffset: observeOffsetInTransition,
    useFlushSync: false,
    // A new first item appears at the top of the list, and moves nothing in a scrolled one.
    anchorTo: isScrolled ? 'end' : 'start',
    onChange: ({ scrollOffset }) => setIsScrolled(Boolean(scrollOffset)),
  });
  const { measureElement, range } = virtualizer;

  const mountedRows = virtualizer.getVirtualItems();
  const startIndex = mountedRows[0]?.index ?? 0;
  const endIndex = startIndex + mountedRows.length;
  const rows = useMemo(
    () =>
      items.slice(startIndex, endIndex).map((item, offset) => (
        <div
          key={item.id}
          ref={measureElement}
          data-index={startIndex + offset}
          className="flex flex-col"
        >
          <Column>{renderRow(item, startIndex + offset)}</Column>
        </div>
      )),
    [items, startIndex, endIndex, renderRow, measureElement],
  );

  const isEndMounted = endIndex >= items.length;
  useEffect(() => {
    if (isEndMounted) onLoadMore?.();
  }, [isEndMounted, items.length, onLoadMore]);

  const visibleItemId = range && items[range.startIndex]?.id;
  useEffect(() => {
    if (visibleItemId) onVisibleItemChange?.(visibleItemId);
  }, [visibleItemId, onVisibleItemChange]);

  const paddingTop = startIndex === 0 ? 0 : (mountedRows[0]?.start ?? 0) - headerHeight;
  return (
    <div
      ref={scrollerRef}
      className="min-h-0 flex-1 overflow-y-auto will-change-scroll [overflow-anchor:none]"
    >
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setHeaderHeight(layout.height)
        }
      >
        {header}
      </View>
      <div className="box-border" style={{ paddingTop, minHeight: virtualizer.getTotalSize() }}>
        {rows}
      </div>
      <View>{footer}</View>
    </div>
  );
};
