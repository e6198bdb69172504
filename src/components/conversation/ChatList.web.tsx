import { Fragment, useEffect, useRef, type UIEvent } from 'react';
import { Column } from '@/components/ui/Column';
import type { ChatListComponent } from './ChatList.types';

const LOAD_MORE_DISTANCE = 200;

/** A reversed column measures its scroll offset from the end, so rows added above move nothing. */
export const ChatList: ChatListComponent = ({
  data: items,
  renderRow,
  ListFooterComponent: footer,
  sentItemId,
  onLoadMore,
  onVisibleItemChange,
}) => {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const startRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (sentItemId) scrollerRef.current?.scrollTo({ top: 0 });
  }, [sentItemId]);

  // A new observer reports at once, so pages keep loading until they fill a tall window.
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.at(-1)?.isIntersecting && onLoadMore?.(),
      {
        root: scrollerRef.current,
        rootMargin: `${LOAD_MORE_DISTANCE}px`,
      },
    );
    if (startRef.current) observer.observe(startRef.current);
    return () => observer.disconnect();
  }, [items, onLoadMore]);

  function reportVisibleItem({ currentTarget: { scrollTop, scrollHeight } }: UIEvent): void {
    // `scrollTop` is negative here. The estimate only has to land within a page of the real row.
    const item = items[Math.floor((1 + scrollTop / scrollHeight) * (items.length - 1))];
    if (item) onVisibleItemChange?.(item.id);
  }

  return (
    <div
      ref={scrollerRef}
      onScroll={reportVisibleItem}
      className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto"
    >
      <div className="flex shrink-0 flex-col">
        <div ref={startRef} />
        <Column>
          {items.map((item, index) => (
            <Fragment key={item.id}>{renderRow(item, index)}</Fragment>
          ))}
        </Column>
        {footer}
      </div>
    </div>
  );
};
