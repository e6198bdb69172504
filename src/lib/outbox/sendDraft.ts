import { listFileIds } from '@/lib/domain/documentIds';
import { isFinished, type SubmittedDraft } from '@/lib/domain/drafts';
import { getErrorCode, type ErrorCode } from '@/lib/domain/errors';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import type { Draft } from '@/lib/schemas/draft';
import type { RecordStore } from './recordStore';
import { releaseFiles } from './releaseFiles';
import type { OutboxDependencies } from './types';
import { uploadFiles } from './uploadFiles';

/** Errors that a later attempt can overcome. Any other error blocks the draft. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unreachable',
  'upload-failed',
  'device-full',
  'signed-out',
  'unknown',
];

async function deliverSubmission(
  dependencies: OutboxDependencies,
  drafts: RecordStore<Draft>,
  draft: SubmittedDraft,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { revision, content } = draft.submission;
  const usedFileIds = listMediaRefs(readFields(draft.logTypes, content.values)).flatMap(({ id }) =>
    listFileIds(id),
  );
  const files = draft.files.filter(({ id }) => usedFileIds.includes(id));
  const isSubmissionCurrent = async (): Promise<boolean> =>
    (await drafts.read(draft.id))?.submission?.revision === revision;

  // Otherwise a file that the author has replaced would count against the quota for this upload.
  const unusedFileIds = draft.reservedFileIds.filter((id) => !usedFileIds.includes(id));
  // A failure must not delay the moment, and `cleanUpDraft` releases the same files again.
  await releaseFiles(dependencies.backend, unusedFileIds).catch(() => undefined);

  if (files.some(({ id }) => !draft.reservedFileIds.includes(id))) {
    // Recorded before the request, so that a reservation whose reply is lost is still released.
    await drafts.update(
      draft.id,
      (current) =>
        current && {
          ...current,
          reservedFileIds: [...new Set([...current.reservedFileIds, ...files.map(({ id }) => id)])],
        },
    );
  }
  await uploadFiles(
    dependencies,
    { fixationId: draft.fixationId, parent: { kind: 'moment', id: draft.id }, files },
    {
      readFile: dependencies.fileStore.readFile,
      attemptedFileIds: [...draft.reservedFileIds, ...draft.sentFileIds],
      onProgress,
      isCancelled: async () => !(await isSubmissionCurrent()),
    },
  );

  if (!(await dependencies.backend.writeMoment(draft, isSubmissionCurrent))) return;

  await drafts.update(
    draft.id,
    (current) =>
      current && {
        ...current,
        submission: current.submission?.revision === revision ? null : current.submission,
        baseRevision: revision,
        reservedFileIds: current.reservedFileIds.filter((id) => !usedFileIds.includes(id)),
        sentFileIds: files.map(({ id }) => id),
      },
  );
}

/** Sends the draft's submission, or blocks it. Rejects only with an error that is worth a retry. */
export async function sendDraft(
  dependencies: OutboxDependencies,
  drafts: RecordStore<Draft>,
  draft: SubmittedDraft,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    await deliverSubmission(dependencies, drafts, draft, onProgress);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) throw error;
    const blockedBy: ErrorCode = errorCode === 'no-access' ? 'removed-from-fixation' : errorCode;
    await drafts.update(draft.id, (current) =>
      current?.submission?.revision === draft.submission.revision
        ? { ...current, submission: { ...draft.submission, blockedBy } }
        : current,
    );
  }
}

/** Releases a finished draft's unused reservations and local files, then removes its record. */
export async function cleanUpDraft(
  { backend, fileStore }: OutboxDependencies,
  drafts: RecordStore<Draft>,
  draft: Draft,
): Promise<void> {
  await releaseFiles(backend, draft.reservedFileIds);
  const localFileIds = draft.files.map(({ id }) => id);
  await fileStore.removeFiles(localFileIds);
  await drafts.update(draft.id, (current) => {
    if (!current) return null;
    // The author may have started a new edit of this moment since the cleanup began.
    const files = current.files.filter(({ id }) => !localFileIds.includes(id));
    return isFinished(current) && files.length === 0
      ? null
      : { ...current, files, reservedFileIds: [] };
  });
}
