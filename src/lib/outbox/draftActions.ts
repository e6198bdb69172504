import type { PreparedFile } from '@/lib/device/media/types';
import { isFinished } from '@/lib/domain/drafts';
import { DRAFT_FORMAT_VERSION, type Draft, type MomentForm } from '@/lib/schemas/draft';
import type { MomentContent } from '@/lib/schemas/moment';
import type { RecordStore } from './recordStore';
import type { OutboxDependencies } from './types';

/** Identifies what an editor is editing, so that its draft can be created on the first change. */
export type DraftTarget = Pick<
  Draft,
  'id' | 'fixationId' | 'logTypes' | 'baseRevision' | 'supersededRevisions'
>;

/** Each action resolves once the change is on the device's disk, or rejects with `device-full`. */
export interface DraftActions {
  saveForm(target: DraftTarget, form: MomentForm): Promise<void>;
  /** Call this before `form` refers to the files. */
  saveFiles(target: DraftTarget, form: MomentForm, preparedFiles: PreparedFile[]): Promise<void>;
  submitDraft(target: DraftTarget, content: MomentContent): Promise<void>;
  /** Drops unsaved changes and keeps the submission. */
  discardForm(draftId: string): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Queues a blocked draft again. With `overwrittenRevision`, it replaces that stored revision. */
  retryDraft(draftId: string, overwrittenRevision?: string): Promise<void>;
}

export function createDraftActions(
  dependencies: OutboxDependencies,
  drafts: RecordStore<Draft>,
  onQueueChange: () => void,
): DraftActions {
  const { fileStore } = dependencies;

  async function upsertDraft(
    target: DraftTarget,
    getChanges: (draft: Draft) => Partial<Draft>,
  ): Promise<void> {
    await drafts.update(target.id, (storedDraft) => {
      const draft: Draft = {
        formatVersion: DRAFT_FORMAT_VERSION,
        userId: dependencies.userId,
        form: null,
        submission: null,
        files: [],
        reservedFileIds: [],
        sentFileIds: [],
        ...target,
        ...storedDraft,
        // A finished draft's revisions belong to an earlier edit.
        ...(storedDraft && isFinished(storedDraft) && target),
        logTypes: target.logTypes,
        updatedAt: Date.now(),
      };
      return { ...draft, ...getChanges(draft) };
    });
  }

  async function changeQueuedDraft(
    draftId: string,
    getChanges: (draft: Draft) => Partial<Draft>,
  ): Promise<void> {
    const changedDraft = await drafts.update(
      draftId,
      (draft) => draft && { ...draft, ...getChanges(draft) },
    );
    // The queue's cleanup needs the server, and a discard must free disk space offline too.
    if (changedDraft && isFinished(changedDraft))
      await fileStore.removeFiles(changedDraft.files.map(({ id }) => id));
    onQueueChange();
  }

  return {
    saveForm: (target, form) => upsertDraft(target, () => ({ form })),

    saveFiles: async (target, form, preparedFiles) => {
      // The draft lists a file before the file exists, so an interruption leaves no orphan.
      await upsertDraft(target, ({ files }) => ({
        form,
        files: [...files, ...preparedFiles.map(({ file }) => file)],
      }));
      try {
        for (const { file, source } of preparedFiles) await fileStore.saveFile(file, source);
      } catch (error) {
        await fileStore.removeFiles(preparedFiles.map(({ file }) => file.id));
        throw error;
      }
    },

    submitDraft: async (target, content) => {
      await upsertDraft(target, ({ submission, supersededRevisions }) => ({
        form: null,
        submission: {
          revision: dependencies.createId(),
          content,
          savedAt: Date.now(),
          blockedBy: null,
        },
        supersededRevisions: submission
          ? [...supersededRevisions, submission.revision]
          : supersededRevisions,
      }));
      onQueueChange();
    },

    discardForm: (draftId) => changeQueuedDraft(draftId, () => ({ form: null })),

    discardDraft: (draftId) => changeQueuedDraft(draftId, () => ({ form: null, submission: null })),

    retryDraft: (draftId, overwrittenRevision) =>
      changeQueuedDraft(draftId, ({ submission, baseRevision }) => ({
        submission: submission && { ...submission, blockedBy: null },
        baseRevision: overwrittenRevision ?? baseRevision,
      })),
  };
}
