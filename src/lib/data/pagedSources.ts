import {
  endAt,
  limit,
  startAfter,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { DocumentOf } from '@/lib/schemas/collections';
import { listenToQuery, type ErrorHandler, type Unsubscribe } from './liveSources';

type PagedCollection =
  'moments' | 'messages' | 'comments' | 'memberships' | 'invites' | 'highlights';

export interface PagedItems<Item> {
  items: Item[];
  hasMore: boolean;
}

export interface PagedSubscription {
  loadMore(): void;
  /** Keeps listeners only on the first page and on the pages around `itemId`. */
  setVisibleItem(itemId: string): void;
  unsubscribe(): void;
}

export interface PagedSource<Item> {
  key: string[];
  pageSize: number;
  subscribe(onValue: (value: PagedItems<Item>) => void, onError: ErrorHandler): PagedSubscription;
}

interface LivePage<Item> {
  /** Exclusive. Null for the first page. */
  startCursor: QueryDocumentSnapshot | null;
  /** Inclusive. Null for the last page, which `pageSize` bounds instead. */
  endCursor: QueryDocumentSnapshot | null;
  /** The last document of a page that came back full. */
  nextCursor: QueryDocumentSnapshot | null;
  items: Item[] | null;
  unsubscribe: Unsubscribe | null;
}

function createPage<Item>(startCursor: QueryDocumentSnapshot | null): LivePage<Item> {
  return { startCursor, endCursor: null, nextCursor: null, items: null, unsubscribe: null };
}

/**
 * A live list in pages. Every page but the last is a fixed range between two cursors, so that an
 * insertion or deletion never opens a gap or an overlap between pages.
 */
export function createPagedSource<Name extends PagedCollection>(
  key: string[],
  collectionName: Name,
  constraints: QueryConstraint[],
  pageSize: number,
): PagedSource<DocumentOf<Name>> {
  type Page = LivePage<DocumentOf<Name>>;

  function subscribe(
    onValue: (value: PagedItems<DocumentOf<Name>>) => void,
    onError: ErrorHandler,
  ): PagedSubscription {
    let lastPage: Page = createPage(null);
    const pages = [lastPage];

    function storeItems(updatedPage: Page, items: DocumentOf<Name>[]): void {
      // A re-dated item may have moved here from a page that has no listener to report that.
      const itemIds = new Set(items.map(({ id }) => id));
      for (const page of pages)
        page.items = page.items?.filter(({ id }) => !itemIds.has(id)) ?? null;
      updatedPage.items = items;
      onValue({
        items: pages.flatMap((page) => page.items ?? []),
        hasMore: lastPage.items === null || lastPage.nextCursor !== null,
      });
    }

    function startListening(page: Page): void {
      const isBoundedBySize = page.endCursor === null;
      const range = [
        ...(page.startCursor ? [startAfter(page.startCursor)] : []),
        page.endCursor ? endAt(page.endCursor) : limit(pageSize),
      ];
      page.unsubscribe ??= listenToQuery(
        collectionName,
        [...constraints, ...range],
        (items, snapshots) => {
          // A query with the end cursor reads the whole page again, so it waits for a change.
          if (isBoundedBySize && page.endCursor) {
            restartListening(page);
            return;
          }
          page.nextCursor = snapshots[pageSize - 1] ?? null;
          storeItems(page, items);
        },
        onError,
      );
    }

    function stopListening(page: Page): void {
      page.unsubscribe?.();
      page.unsubscribe = null;
    }

    function restartListening(page: Page): void {
      stopListening(page);
      startListening(page);
    }

    function loadMore(): void {
      const cursor = lastPage.nextCursor;
      if (!cursor) return;
      lastPage.endCursor = cursor;
      // New items arrive in the first page, which must report each one without a restart's delay.
      if (pages.length === 1) restartListening(lastPage);
      lastPage = createPage(cursor);
      pages.push(lastPage);
      startListening(lastPage);
    }

    function setVisibleItem(itemId: string): void {
      const visibleIndex = pages.findIndex((page) => page.items?.some(({ id }) => id === itemId));
      if (visibleIndex === -1) return;
      pages.forEach((page, index) => {
        const isNeeded = index === 0 || page.items === null || Math.abs(index - visibleIndex) <= 1;
        if (isNeeded) startListening(page);
        else stopListening(page);
      });
    }

    startListening(lastPage);
    return { loadMore, setVisibleItem, unsubscribe: () => pages.forEach(stopListening) };
  }

  return { key, pageSize, subscribe };
}
