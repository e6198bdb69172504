import pTimeout from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PreparedMedia } from '@/lib/device/media/types';
import type { SubmittedDraft } from '@/lib/domain/drafts';
import { draftSchema, type Draft } from '@/lib/schemas/draft';
import type { MediaParent } from '@/lib/schemas/media';
import { pendingPostSchema, type PendingPost } from '@/lib/schemas/pendingPost';
import { submitAsNewMoment } from './copyDraft';
import { createDraftActions, type DraftActions } from './draftActions';
import { createDraftQueue } from './draftQueue';
import { createPostActions, type PostActions } from './postActions';
import { createRecordStore, type RecordState } from './recordStore';
import { releaseFiles } from './releaseFiles';
import { removeOrphanFiles } from './removeOrphanFiles';
import type { OutboxDependencies, SendStates } from './types';
import { uploadFiles } from './uploadFiles';

/** A post's files are saved just before its record, so a newer file may be about to get one. */
const ORPHAN_MIN_AGE_MS = 60_000;
/** Short, because a sign-out waits for it. */
const RELEASE_TIMEOUT_MS = 2_000;

/** Everything that one account has written on this device and the server has not confirmed. */
export interface Outbox extends DraftActions, PostActions {
  drafts: StoreApi<RecordState<Draft>>;
  posts: StoreApi<RecordState<PendingPost>>;
  sendStates: StoreApi<SendStates>;
  /** Resolves when the stored records have been read. */
  loaded: Promise<void>;
  /** Reads a storage key that another tab has changed. */
  reloadKey(key: string): Promise<void>;
  flush(): Promise<void>;
  submitAsNewMoment(draft: SubmittedDraft): Promise<void>;
  discardUnreadableDrafts(): Promise<void>;
  /** Removes the local files that an interrupted write left without a record. */
  removeOrphanFiles(): Promise<void>;
  /** Uploads a cover or an avatar now. These are not queued. */
  uploadImage(fixationId: string | null, parent: MediaParent, image: PreparedMedia): Promise<void>;
  /** Stops all work and keeps the records for the account's next sign-in. */
  close(): void;
  /** Stops all work and removes the account's records and files from the device. */
  erase(): Promise<void>;
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const drafts = createRecordStore(dependencies, 'draft', draftSchema);
  const posts = createRecordStore(dependencies, 'post', pendingPostSchema);
  const sendStates = createStore<SendStates>(() => ({}));
  const queue = createDraftQueue(dependencies, drafts, sendStates);
  const draftActions = createDraftActions(dependencies, drafts, () => void queue.flush());
  const postActions = createPostActions(dependencies, posts, sendStates);
  const loaded = drafts.loadAll().then(posts.loadAll);

  function removeOldOrphanFiles(): Promise<void> {
    return removeOrphanFiles(dependencies, Date.now() - ORPHAN_MIN_AGE_MS);
  }

  function close(): void {
    queue.stop();
    drafts.close();
    posts.close();
  }

  return {
    ...draftActions,
    ...postActions,
    drafts: drafts.state,
    posts: posts.state,
    sendStates,
    loaded,
    close,

    reloadKey: async (key) => {
      await Promise.all([drafts.reloadKey(key), posts.reloadKey(key)]);
    },

    flush: async () => {
      await loaded;
      await Promise.all([queue.flush(), postActions.removeDeliveredPosts()]);
    },

    submitAsNewMoment: (draft) => submitAsNewMoment(dependencies, draftActions, draft),

    removeOrphanFiles: removeOldOrphanFiles,

    discardUnreadableDrafts: () => drafts.removeUnreadable().then(removeOldOrphanFiles),

    uploadImage: (fixationId, parent, image) =>
      uploadFiles(
        dependencies,
        { fixationId, parent, files: image.files.map(({ file }) => file) },
        {
          readFile: async (fileId) =>
            image.files.find(({ file }) => file.id === fileId)?.source ?? null,
        },
      ),

    erase: async () => {
      await loaded;
      close();
      const fileIds = drafts.state.getState().items.flatMap((draft) => draft.reservedFileIds);
      await Promise.all([drafts.removeAll(), posts.removeAll()]);
      await removeOrphanFiles(dependencies, Infinity);
      // If this fails, the server's sweep of unattached files releases them later.
      const release = releaseFiles(dependencies.backend, fileIds);
      await pTimeout(release, { milliseconds: RELEASE_TIMEOUT_MS }).catch(() => undefined);
    },
  };
}
