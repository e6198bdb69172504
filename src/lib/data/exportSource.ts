import { where, type QueryConstraint } from 'firebase/firestore';
import { AppError, getErrorCode } from '@/lib/domain/errors';
import type { ExportSource, PageListener } from '@/lib/export/types';
import type { CollectionName, DocumentOf } from '@/lib/schemas/collections';
import { fetchDocument, fetchPage, type Page, type PageCursor } from './documents';

const PAGE_SIZE = 250;
/** Used after a timeout: a page of long notes can be too large for a slow connection. */
const REDUCED_PAGE_SIZE = 15;

/** Pages by document id, so a moment that is re-dated meanwhile is neither skipped nor repeated. */
async function fetchAllPages<Name extends CollectionName>(
  collectionName: Name,
  constraints: QueryConstraint[],
  onPage: PageListener,
): Promise<DocumentOf<Name>[]> {
  let pageSize = PAGE_SIZE;
  async function fetchNextPage(cursor: PageCursor | null): Promise<Page<DocumentOf<Name>>> {
    try {
      return await fetchPage(collectionName, constraints, pageSize, cursor);
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable' || pageSize === REDUCED_PAGE_SIZE) throw error;
      pageSize = REDUCED_PAGE_SIZE;
      return fetchNextPage(cursor);
    }
  }

  const documents: DocumentOf<Name>[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<DocumentOf<Name>> = await fetchNextPage(cursor);
    documents.push(...page.items);
    onPage(collectionName, page.items.length);
    cursor = page.nextCursor;
  } while (cursor);
  return documents;
}

export const exportSource: ExportSource = {
  fetchAccount: async (userId, onPage) => {
    const ofUser = [where('userId', '==', userId)];
    const isOwnAvatar = [where('ownerId', '==', userId), where('parent.kind', '==', 'avatar')];
    const [user, tree, highlights, reviews, media, fixations] = await Promise.all([
      fetchDocument('users', userId),
      fetchDocument('trees', userId),
      fetchAllPages('highlights', ofUser, onPage),
      fetchAllPages('reviews', ofUser, onPage),
      fetchAllPages('media', isOwnAvatar, onPage),
      fetchAllPages('fixations', [where('memberIds', 'array-contains', userId)], onPage),
    ]);
    if (!user) throw new AppError('account-deleted');
    return { user, tree, highlights, reviews, media, fixations };
  },

  fetchFixation: async (fixationId, onPage) => {
    const inFixation = [where('fixationId', '==', fixationId)];
    const [moments, reactions, comments, messages] = await Promise.all([
      fetchAllPages('moments', inFixation, onPage),
      fetchAllPages('reactions', inFixation, onPage),
      fetchAllPages('comments', inFixation, onPage),
      fetchAllPages('messages', inFixation, onPage),
    ]);
    // Read after the content, so that every log type, person and file that it refers to is known.
    const fixation = await fetchDocument('fixations', fixationId);
    if (!fixation) throw new AppError('no-access');
    const [members, formerMembers, media] = await Promise.all([
      fetchAllPages('memberships', inFixation, onPage),
      fetchAllPages('formerMembers', inFixation, onPage),
      fetchAllPages('media', inFixation, onPage),
    ]);
    return { fixation, members, formerMembers, moments, reactions, comments, messages, media };
  },
};
