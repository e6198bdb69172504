import { deleteDoc, orderBy, where } from 'firebase/firestore';
import type { Highlight } from '@/lib/schemas/highlight';
import { getReference } from './documents';
import { createPagedSource, type PagedSource } from './pagedSources';
import { withTimeout } from './timeouts';

const HIGHLIGHTS_PAGE_SIZE = 12;

export function createHighlightsSource(userId: string): PagedSource<Highlight> {
  return createPagedSource(
    ['highlights'],
    'highlights',
    [where('userId', '==', userId), orderBy('month', 'desc')],
    HIGHLIGHTS_PAGE_SIZE,
  );
}

export function deleteHighlight(highlightId: string): Promise<void> {
  return withTimeout(deleteDoc(getReference('highlights', highlightId)));
}
