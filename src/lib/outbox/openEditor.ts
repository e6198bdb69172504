import { createId } from '@/lib/device/createId';
import { isFinished } from '@/lib/domain/drafts';
import { createForm } from '@/lib/domain/momentForm';
import type { Draft } from '@/lib/schemas/draft';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import type { Outbox } from './createOutbox';
import { openEditorSession, type EditorSession } from './editorSession';

async function listUnfinishedDrafts(outbox: Outbox): Promise<Draft[]> {
  await outbox.loaded;
  return outbox.drafts.getState().items.filter((draft) => !isFinished(draft));
}

/** Edits the draft of `momentId` if there is one, and otherwise `storedMoment` or a blank form. */
export async function openMomentEditor(
  outbox: Outbox,
  fixation: Fixation,
  momentId: string,
  storedMoment?: Moment,
): Promise<EditorSession | null> {
  const draft = (await listUnfinishedDrafts(outbox)).find(({ id }) => id === momentId);
  const submittedRevisions = draft?.submission ? [draft.submission.revision] : [];
  return openEditorSession(outbox, {
    target: {
      id: momentId,
      fixationId: fixation.id,
      logTypes: fixation.logTypes,
      baseRevision: draft ? draft.baseRevision : (storedMoment?.revision ?? null),
      // The outbox may send and remove the draft before this editor's first change.
      supersededRevisions: [...(draft?.supersededRevisions ?? []), ...submittedRevisions],
    },
    form: draft?.form ?? createForm(draft?.submission?.content ?? storedMoment),
    hasChanges: Boolean(draft?.form),
  });
}

/** Resumes an unsaved new moment of `fixation` that no other tab has open, or starts a blank one. */
export async function openNewMomentEditor(
  outbox: Outbox,
  fixation: Fixation,
): Promise<EditorSession | null> {
  const unsavedDrafts = (await listUnfinishedDrafts(outbox))
    .filter(
      ({ fixationId, submission, baseRevision, supersededRevisions }) =>
        fixationId === fixation.id &&
        !submission &&
        !baseRevision &&
        supersededRevisions.length === 0,
    )
    .sort((first, second) => second.updatedAt - first.updatedAt);
  for (const { id } of unsavedDrafts) {
    const session = await openMomentEditor(outbox, fixation, id);
    if (session) return session;
  }
  return openMomentEditor(outbox, fixation, createId());
}
