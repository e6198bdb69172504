import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { listFileIds } from '@/lib/domain/documentIds';
import { countActiveLogTypes } from '@/lib/domain/plans';
import { parseDocument, type CollectionName, type DocumentOf } from '@/lib/schemas/collections';
import type { Moment } from '@/lib/schemas/moment';
import { copyProfileToMemberships } from './accounts/copyProfile';
import { refreshExceededLimits } from './accounts/plans';
import type { ServerContext } from './context';
import { recordLastMessage, recountComments, recountReactions } from './conversations/activity';
import {
  notifyComment,
  notifyMessage,
  notifyMoment,
  notifyReaction,
} from './conversations/notifyActivity';
import { waitForAllTasks } from './database';
import { deleteMomentResponses } from './deletion/deleteContent';
import { runDeletionJob } from './deletion/runDeletionJob';
import { hasDeletionJob } from './deletion/startDeletion';
import { refreshHighlights, rescheduleHighlight } from './highlights/highlightCards';
import { syncAttachedMedia } from './media/attachments';
import { reconcileMoment } from './summaries/reconcileMoment';

type TriggerHandler = (
  context: ServerContext,
  change: { before: DocumentSnapshot; after: DocumentSnapshot },
) => Promise<void>;

/** False for a task that the change does not need. */
type OptionalTask = Promise<void> | false;

interface DocumentChange<Document> {
  before: Document | null;
  after: Document | null;
  /** `after`, or `before` for a deletion. */
  latest: Document;
}

/**
 * Events arrive at least once and in any order. So a change only selects which tasks run, and each
 * task is idempotent and reads the current documents itself.
 */
function createTrigger<Name extends CollectionName>(
  collectionName: Name,
  startTasks: (context: ServerContext, change: DocumentChange<DocumentOf<Name>>) => OptionalTask[],
  handleMalformedDeletion?: (context: ServerContext, deleted: DocumentSnapshot) => Promise<void>,
): TriggerHandler {
  return async (context, change) => {
    const before = parseDocument(collectionName, change.before);
    const after = parseDocument(collectionName, change.after);
    const latest = after ?? before;
    if (latest) {
      const tasks = startTasks(context, { before, after, latest });
      await waitForAllTasks(tasks.filter((task) => task !== false));
    } else if (change.before.exists && !change.after.exists) {
      await handleMalformedDeletion?.(context, change.before);
    }
  };
}

async function syncTotalsAndFiles(
  context: ServerContext,
  { before, after, latest }: DocumentChange<Moment>,
): Promise<void> {
  const { id, fixationId, authorId } = latest;
  // A job does this work in sequence. Thousands of triggers would contend for the same documents.
  const isHandledByJob =
    !after &&
    ((await hasDeletionJob(context, { kind: 'fixation', fixationId })) ||
      (await hasDeletionJob(context, { kind: 'account', userId: authorId })));
  if (isHandledByJob) return;

  const previousFileIds = before?.mediaIds.flatMap(listFileIds) ?? [];
  await waitForAllTasks([
    reconcileMoment(context, id, latest),
    syncAttachedMedia(context, { kind: 'moment', id }, authorId, previousFileIds),
  ]);
}

function startMomentTasks(
  context: ServerContext,
  { before, after, latest }: DocumentChange<Moment>,
): OptionalTask[] {
  // Rules require a new revision for every edit, so this is a reaction or comment count update.
  if (before?.revision === after?.revision) return [];
  return [
    syncTotalsAndFiles(context, { before, after, latest }),
    refreshHighlights(context, latest.authorId, [latest.day, before?.day ?? latest.day]),
    !before && notifyMoment(context, latest),
    !after && deleteMomentResponses(context, latest.id),
  ];
}

/** Rules cannot check list items, so an edit can leave a moment with files and responses malformed. */
function cleanUpMalformedMoment(context: ServerContext, deleted: DocumentSnapshot): Promise<void> {
  return waitForAllTasks([
    syncAttachedMedia(context, { kind: 'moment', id: deleted.id }, deleted.get('authorId'), []),
    deleteMomentResponses(context, deleted.id),
  ]);
}

export const TRIGGER_HANDLERS = {
  moments: createTrigger('moments', startMomentTasks, cleanUpMalformedMoment),

  reactions: createTrigger('reactions', (context, { before, latest }) => [
    recountReactions(context, latest.momentId),
    !before && notifyReaction(context, latest),
  ]),

  comments: createTrigger('comments', (context, { before, latest }) => [
    recountComments(context, latest.momentId),
    !before && notifyComment(context, latest),
  ]),

  messages: createTrigger('messages', (context, { before, latest }) => [
    recordLastMessage(context, latest.fixationId),
    latest.imageId !== null &&
      syncAttachedMedia(
        context,
        { kind: 'message', id: latest.id },
        latest.authorId,
        listFileIds(latest.imageId),
      ),
    !before && notifyMessage(context, latest),
  ]),

  fixations: createTrigger('fixations', (context, { before, after }) => {
    if (!before) return [];
    const hasShrunk =
      !after ||
      after.memberIds.length < before.memberIds.length ||
      countActiveLogTypes(after.logTypes) < countActiveLogTypes(before.logTypes);
    return [
      hasShrunk && refreshExceededLimits(context, before.ownerId),
      before.coverId !== after?.coverId &&
        syncAttachedMedia(
          context,
          { kind: 'cover', id: before.id },
          before.ownerId,
          listFileIds(before.coverId),
        ),
    ];
  }),

  users: createTrigger('users', (context, { before, after }) => {
    if (!before || !after) return [];
    const hasNewAvatar = before.avatarId !== after.avatarId;
    return [
      hasNewAvatar &&
        syncAttachedMedia(
          context,
          { kind: 'avatar', id: after.id },
          after.id,
          listFileIds(before.avatarId),
        ),
      (hasNewAvatar || before.displayName !== after.displayName) &&
        copyProfileToMemberships(context, after.id),
      before.timeZone !== after.timeZone && rescheduleHighlight(context, after.id),
      after.exceededLimits.length > 0 && refreshExceededLimits(context, after.id),
    ];
  }),

  jobs: createTrigger('jobs', (context, { after }) => [
    after !== null && runDeletionJob(context, after.id),
  ]),
} satisfies Partial<Record<CollectionName, TriggerHandler>>;
