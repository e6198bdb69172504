import type { StoreApi } from 'zustand/vanilla';
import { withTimeout } from '@/lib/data/timeouts';
import type { PreparedMedia } from '@/lib/device/media/types';
import { getErrorCode } from '@/lib/domain/errors';
import { PENDING_POST_FORMAT_VERSION, type PendingPost } from '@/lib/schemas/pendingPost';
import type { RecordStore } from './recordStore';
import type { OutboxDependencies, SendStates } from './types';
import { uploadFiles } from './uploadFiles';

/** Comments and chat messages. Unlike a moment, a failed one waits for the user to retry it. */
export interface PostActions {
  /** Resolves once the post is on the device's disk or, when the disk is full, on the server. */
  submitPost(
    content: Pick<PendingPost, 'fixationId' | 'momentId' | 'text'>,
    image: PreparedMedia | null,
  ): Promise<void>;
  sendPost(post: PendingPost): Promise<void>;
  discardPost(post: PendingPost): Promise<void>;
  /** Removes the posts that reached the server although their reply was lost. */
  removeDeliveredPosts(): Promise<void>;
}

export function createPostActions(
  dependencies: OutboxDependencies,
  posts: RecordStore<PendingPost>,
  sendStates: StoreApi<SendStates>,
): PostActions {
  const { backend, fileStore } = dependencies;

  async function removePost(post: PendingPost): Promise<void> {
    await fileStore.removeFiles(post.files.map(({ id }) => id));
    await posts.update(post.id, () => null);
    sendStates.setState({ [post.id]: undefined });
  }

  function reportProgress(post: PendingPost, progress: number): void {
    sendStates.setState({ [post.id]: { status: 'sending', progress } });
  }

  async function sendPost(post: PendingPost): Promise<void> {
    reportProgress(post, 0);
    try {
      await uploadFiles(
        dependencies,
        {
          fixationId: post.fixationId,
          parent: { kind: 'message', id: post.id },
          files: post.files,
        },
        { readFile: fileStore.readFile, onProgress: (progress) => reportProgress(post, progress) },
      );
      // A write that outlasts the timeout still removes its post when it arrives.
      await withTimeout(backend.writePost(post).then(() => removePost(post)));
    } catch (error) {
      sendStates.setState({ [post.id]: { status: 'failed', errorCode: getErrorCode(error) } });
    }
  }

  return {
    sendPost,

    submitPost: async (content, image) => {
      const post: PendingPost = {
        ...content,
        formatVersion: PENDING_POST_FORMAT_VERSION,
        id: dependencies.createId(),
        authorId: dependencies.userId,
        imageId: image?.ref.id ?? null,
        files: image?.files.map(({ file }) => file) ?? [],
        createdAt: Date.now(),
      };
      for (const { file, source } of image?.files ?? []) await fileStore.saveFile(file, source);
      // Sending starts at once, so that delivery does not wait for the disk and a render.
      const storing = posts.update(post.id, () => post);
      const sending = sendPost(post);
      try {
        await storing;
      } catch (storageError) {
        await sending;
        if (sendStates.getState()[post.id]?.status !== 'failed') return;
        backend.retractPost(post);
        throw storageError;
      }
    },

    discardPost: async (post) => {
      backend.retractPost(post);
      await removePost(post);
      // If this fails, the server's sweep of unattached files releases them later.
      if (post.files.length > 0)
        backend.releaseMedia(post.files.map(({ id }) => id)).catch(() => undefined);
    },

    removeDeliveredPosts: async () => {
      const idlePosts = posts.state
        .getState()
        .items.filter(({ id }) => sendStates.getState()[id]?.status !== 'sending');
      await Promise.allSettled(
        idlePosts.map(async (post) => {
          if (await backend.isPostStored(post)) await removePost(post);
        }),
      );
    },
  };
}
