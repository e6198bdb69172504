import type { Draft, Submission } from '@/lib/schemas/draft';
import type { Moment } from '@/lib/schemas/moment';
import { isErrorCode, type ErrorCode } from './errors';

export type SubmittedDraft = Draft & { submission: Submission };

export function isSubmitted(draft: Draft): draft is SubmittedDraft {
  return draft.submission !== null;
}

export function isQueued(draft: Draft): draft is SubmittedDraft {
  return draft.submission !== null && draft.submission.blockedBy === null;
}

/** Why automatic retries of `draft` have stopped, or null. */
export function getBlockingErrorCode({ submission }: Draft): ErrorCode | null {
  if (!submission?.blockedBy) return null;
  return isErrorCode(submission.blockedBy) ? submission.blockedBy : 'unknown';
}

/** A finished draft was sent or discarded. Its record lasts until its files are released. */
export function isFinished(draft: Draft): boolean {
  return draft.submission === null && draft.form === null;
}

/** The drafts of `previousDrafts` whose submission is the stored revision in `currentDrafts`. */
export function listSentDrafts(previousDrafts: Draft[], currentDrafts: Draft[]): SubmittedDraft[] {
  const storedRevisions = new Set(currentDrafts.map(({ baseRevision }) => baseRevision));
  return previousDrafts
    .filter(isSubmitted)
    .filter(({ submission }) => storedRevisions.has(submission.revision));
}

/** The moment as it will be stored, for display while `draft` is in the outbox. */
export function previewMoment(draft: SubmittedDraft, storedMoment?: Moment | null): Moment {
  return {
    id: draft.id,
    fixationId: draft.fixationId,
    authorId: draft.userId,
    mediaIds: [],
    createdAt: draft.submission.savedAt,
    editedAt: null,
    reactionCounts: {},
    commentCount: 0,
    ...storedMoment,
    ...draft.submission.content,
    revision: draft.submission.revision,
  };
}

/** `moments` with each submitted draft in place of, or beside, its stored version. Newest first. */
export function mergeDraftsIntoMoments(moments: Moment[], drafts: Draft[]): Moment[] {
  const momentsById = new Map(moments.map((moment) => [moment.id, moment]));
  for (const draft of drafts.filter(isSubmitted)) {
    momentsById.set(draft.id, previewMoment(draft, momentsById.get(draft.id)));
  }
  return [...momentsById.values()].sort((first, second) => second.occurredAt - first.occurredAt);
}
