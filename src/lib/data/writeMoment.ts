import { serverTimestamp, type Transaction } from 'firebase/firestore';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { SubmittedDraft } from '@/lib/domain/drafts';
import { AppError, getErrorCode, type ErrorCode } from '@/lib/domain/errors';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import { buildSearchTerms } from '@/lib/domain/search';
import { parseDocument, type CollectionName, type DocumentOf } from '@/lib/schemas/collections';
import type { Draft } from '@/lib/schemas/draft';
import { fetchDocument, getReference } from './documents';
import type { FirebaseClient } from './firebaseClient';
import { runServerTransaction } from './runServerTransaction';

/** Resolves to false once the user has discarded the submission or saved a newer one. */
export type IsSubmissionCurrent = () => Promise<boolean>;

async function applySubmission(
  client: FirebaseClient,
  transaction: Transaction,
  draft: SubmittedDraft,
  isSubmissionCurrent: IsSubmissionCurrent,
): Promise<boolean> {
  const { content, revision } = draft.submission;
  const reference = getReference('moments', draft.id, client);
  const storedMoment = parseDocument('moments', await transaction.get(reference));
  if (storedMoment?.revision === revision) return true;
  // On a stalled connection the read above can return long after its timeout, and after a discard.
  if (!(await isSubmissionCurrent())) return false;
  if (!storedMoment && draft.baseRevision !== null) throw new AppError('moment-deleted');
  if (
    storedMoment &&
    ![draft.baseRevision, ...draft.supersededRevisions].includes(storedMoment.revision)
  ) {
    throw new AppError('moment-conflict');
  }

  const mediaIds = listMediaRefs(readFields(draft.logTypes, content.values)).map(({ id }) => id);
  const availableIds = [...draft.files.map(({ id }) => id), ...(storedMoment?.mediaIds ?? [])];
  if (mediaIds.some((id) => !availableIds.includes(id))) throw new AppError('file-missing');

  const fields = {
    ...content,
    occurredAt: new Date(content.occurredAt),
    mediaIds,
    searchTerms: buildSearchTerms(draft.logTypes, { ...content, authorId: draft.userId }),
    revision,
  };
  if (storedMoment) {
    transaction.update(reference, { ...fields, editedAt: serverTimestamp() });
  } else {
    transaction.set(reference, {
      ...fields,
      fixationId: draft.fixationId,
      authorId: draft.userId,
      createdAt: serverTimestamp(),
      editedAt: null,
    });
  }
  return true;
}

/** Makes a rejection handler that calls `onDenial` when rules refused, and rethrows other errors. */
function handleDenial<Result>(onDenial: () => Result): (error: unknown) => Result {
  return (error) => {
    if (getErrorCode(error) !== 'no-access') throw error;
    return onDenial();
  };
}

/** Rules give no reason for a denial, so this checks each of their conditions in turn. */
function explainDenial(client: FirebaseClient, draft: Draft): Promise<ErrorCode> {
  // A transaction reads from the server even when a listener holds an older copy.
  const explanation = runServerTransaction(client, async (transaction): Promise<ErrorCode> => {
    const readDocument = async <Name extends CollectionName>(
      name: Name,
      id: string,
    ): Promise<DocumentOf<Name> | null> =>
      parseDocument(name, await transaction.get(getReference(name, id, client)));

    const membership = await readDocument(
      'memberships',
      getMembershipId(draft.fixationId, draft.userId),
    );
    if ((await readDocument('fixations', draft.fixationId))?.archived) return 'archived';
    if (await readDocument('moments', draft.id)) return 'invalid-input';
    if (membership?.role === 'viewer') return 'viewer-cannot-log';
    if ((await readDocument('users', draft.userId))?.exceededLimits.length) return 'over-limit';
    // Rules deny reading a record until the deletion's trigger has emptied it.
    const hasRecord = await readDocument('momentRecords', draft.id).then(
      Boolean,
      handleDenial(() => true),
    );
    return hasRecord ? 'moment-deleted' : 'invalid-input';
  });

  return explanation.catch(handleDenial((): ErrorCode => 'removed-from-fixation'));
}

/** Resolves to whether the stored moment has the submission's revision. Safe to repeat. */
export async function writeMoment(
  client: FirebaseClient,
  draft: SubmittedDraft,
  isSubmissionCurrent: IsSubmissionCurrent,
): Promise<boolean> {
  const attemptWrite = (): Promise<boolean> =>
    runServerTransaction(client, (transaction) =>
      applySubmission(client, transaction, draft, isSubmissionCurrent),
    );
  const isStored = await attemptWrite()
    // Rules also refuse a write when a delayed earlier attempt commits between its read and commit.
    .catch(handleDenial(attemptWrite))
    .catch(
      handleDenial(async () => {
        throw new AppError(await explainDenial(client, draft));
      }),
    );
  // A transaction bypasses open listeners. This read updates them before the draft is removed.
  if (isStored) await fetchDocument('moments', draft.id, client).catch(() => null);
  return isStored;
}
