import type { PreparedFile } from '@/lib/device/media/types';
import { getThumbnailId, listFileIds } from '@/lib/domain/documentIds';
import type { SubmittedDraft } from '@/lib/domain/drafts';
import { AppError } from '@/lib/domain/errors';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import { createForm } from '@/lib/domain/momentForm';
import type { DraftActions } from './draftActions';
import type { OutboxDependencies } from './types';

/**
 * Replaces the draft of a deleted moment, whose id can never be used again, with a new moment.
 * Files get new ids too, because a reservation is tied to its moment. Files that existed only on
 * the server were deleted with the moment and are left out.
 */
export async function submitAsNewMoment(
  { fileStore, createId }: OutboxDependencies,
  actions: DraftActions,
  draft: SubmittedDraft,
): Promise<void> {
  const values = { ...draft.submission.content.values };
  const copiedFiles: PreparedFile[] = [];

  for (const field of readFields(draft.logTypes, values)) {
    const mediaRefs = listMediaRefs([field]);
    if (mediaRefs.length === 0) continue;
    const copiedRefs = [];
    for (const mediaRef of mediaRefs.filter(({ id }) =>
      draft.files.some((file) => file.id === id),
    )) {
      const id = createId();
      copiedRefs.push({ ...mediaRef, id, thumbnailId: getThumbnailId(id) });
      for (const file of draft.files.filter((candidate) =>
        listFileIds(mediaRef.id).includes(candidate.id),
      )) {
        const source = await fileStore.readFile(file.id);
        if (source !== null)
          copiedFiles.push({ file: { ...file, id: file.id.replace(mediaRef.id, id) }, source });
      }
    }
    if (copiedRefs.length > 0) values[field.logType.id] = copiedRefs;
    else delete values[field.logType.id];
  }

  const content = { ...draft.submission.content, values };
  if (readFields(draft.logTypes, values).length === 0 && content.tags.length === 0)
    throw new AppError('moment-empty');
  // The id derives from the submission, so repeating this after an interruption copies nothing twice.
  const target = {
    id: draft.submission.revision,
    fixationId: draft.fixationId,
    logTypes: draft.logTypes,
    baseRevision: null,
    supersededRevisions: [],
  };
  await actions.saveFiles(target, createForm(content), copiedFiles);
  await actions.submitDraft(target, content);
  await actions.discardDraft(draft.id);
}
