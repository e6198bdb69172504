import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PagedItems, PagedSource, PagedSubscription } from '@/lib/data/pagedSources';
import { queryClient } from '@/lib/stores/queryClient';
import { useLoadError } from './useLoadError';

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  hasMore: boolean;
  /** False while `items` come from an earlier visit. */
  isLive: boolean;
  error: unknown;
  retry(): void;
  loadMore(): void;
  setVisibleItem(itemId: string): void;
}

/** Keeps the identity of unchanged items, so that their memoized rows do not render again. */
function reuseEqualItems<Item extends { id: string }>(
  previousItems: Item[],
  items: Item[],
): Item[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  return items.map((item) => replaceEqualDeep(previousById.get(item.id), item));
}

export function usePagedList<Item extends { id: string }>(
  source: PagedSource<Item>,
): PagedList<Item> {
  const sourceKey = JSON.stringify(source.key);
  const subscriptionRef = useRef<PagedSubscription | null>(null);
  const [latest, setLatest] = useState<{ sourceKey: string; value: PagedItems<Item> } | null>(null);
  // The first page is cached, so that returning to a list draws it before its listener reports.
  const value =
    latest?.sourceKey === sourceKey
      ? latest.value
      : queryClient.getQueryData<PagedItems<Item>>(source.key);
  const { error, attempt, reportError, retry } = useLoadError(sourceKey, value === undefined);

  const subscribe = useEffectEvent(() =>
    source.subscribe((newValue) => {
      queryClient.setQueryData(source.key, {
        items: newValue.items.slice(0, source.pageSize),
        hasMore: false,
      });
      setLatest((previous) => ({
        sourceKey,
        value: { ...newValue, items: reuseEqualItems(previous?.value.items ?? [], newValue.items) },
      }));
      reportError(null);
    }, reportError),
  );
  useEffect(() => {
    subscriptionRef.current = subscribe();
    return subscriptionRef.current.unsubscribe;
  }, [sourceKey, attempt]);

  const loadMore = useCallback(() => subscriptionRef.current?.loadMore(), []);
  const setVisibleItem = useCallback(
    (itemId: string) => subscriptionRef.current?.setVisibleItem(itemId),
    [],
  );

  return {
    items: value?.items,
    hasMore: value?.hasMore ?? false,
    isLive: latest?.sourceKey === sourceKey,
    error,
    retry,
    loadMore,
    setVisibleItem,
  };
}
