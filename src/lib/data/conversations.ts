import { deleteDoc, orderBy, where } from 'firebase/firestore';
import type { Comment } from '@/lib/schemas/comment';
import type { Message } from '@/lib/schemas/message';
import { getReference } from './documents';
import { callOperation } from './operations';
import { createPagedSource, type PagedSource } from './pagedSources';
import { withTimeout } from './timeouts';

const MESSAGES_PAGE_SIZE = 20;
const COMMENTS_PAGE_SIZE = 15;

/** Newest first. */
export function createMessagesSource(fixationId: string): PagedSource<Message> {
  const constraints = [where('fixationId', '==', fixationId), orderBy('sentAt', 'desc')];
  return createPagedSource([fixationId, 'messages'], 'messages', constraints, MESSAGES_PAGE_SIZE);
}

/** Newest first. */
export function createCommentsSource(fixationId: string, momentId: string): PagedSource<Comment> {
  const constraints = [
    where('fixationId', '==', fixationId),
    where('momentId', '==', momentId),
    orderBy('createdAt', 'desc'),
  ];
  return createPagedSource(
    [fixationId, 'comments', momentId],
    'comments',
    constraints,
    COMMENTS_PAGE_SIZE,
  );
}

/** An author deletes directly. The fixation's owner goes through the server. */
export function deletePost(
  collection: 'messages' | 'comments',
  id: string,
  isAuthor: boolean,
): Promise<void> {
  return isAuthor
    ? withTimeout(deleteDoc(getReference(collection, id)))
    : callOperation('deleteContent', { collection, id });
}
