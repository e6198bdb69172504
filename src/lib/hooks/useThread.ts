import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Comment } from '@/lib/schemas/comment';
import type { Message } from '@/lib/schemas/message';
import type { PendingPost } from '@/lib/schemas/pendingPost';
import { useOutbox } from './useOutbox';

/** A comment or a chat message, stored or not. */
export interface ThreadPost extends Pick<
  PendingPost,
  'id' | 'authorId' | 'text' | 'imageId' | 'createdAt'
> {
  collection: 'messages' | 'comments';
  /** Set until the server has confirmed the post. */
  pendingPost?: PendingPost;
}

/** Keeps each post's identity, so that its memoized row does not render again. */
const threadPostsBySource = new WeakMap<Message | Comment, ThreadPost>();

function convertToThreadPost(post: Message | Comment): ThreadPost {
  const threadPost: ThreadPost =
    threadPostsBySource.get(post) ??
    ('sentAt' in post
      ? { ...post, collection: 'messages', createdAt: post.sentAt }
      : { ...post, collection: 'comments', imageId: null });
  threadPostsBySource.set(post, threadPost);
  return threadPost;
}

/** `storedPosts`, which are newest first, as an oldest-first thread that ends with unsent posts. */
export function useThread(
  storedPosts: (Message | Comment)[] | undefined,
  fixationId: string,
  momentId: string | null,
): ThreadPost[] {
  const allPendingPosts = useStore(useOutbox().posts, (state) => state.items);
  return useMemo(() => {
    const pendingPosts = allPendingPosts
      .filter((post) => post.fixationId === fixationId && post.momentId === momentId)
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((post): ThreadPost => ({
        ...post,
        collection: momentId === null ? 'messages' : 'comments',
        pendingPost: post,
      }));
    const confirmedPosts = (storedPosts ?? []).filter(
      ({ id }) => !pendingPosts.some((post) => post.id === id),
    );
    return [...confirmedPosts.map(convertToThreadPost).reverse(), ...pendingPosts];
  }, [storedPosts, allPendingPosts, fixationId, momentId]);
}
