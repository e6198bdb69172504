import { FieldValue } from 'firebase-admin/firestore';
import { addMonths, getMonth } from '@/lib/domain/days';
import { getHighlightId } from '@/lib/domain/documentIds';
import { buildHighlight, getHighlightDueAt, getHighlightMonth } from '@/lib/domain/highlights';
import { routes } from '@/lib/domain/routes';
import { momentSchema } from '@/lib/schemas/moment';
import type { User } from '@/lib/schemas/user';
import type { ServerContext } from '../context';
import {
  buildQuery,
  getReference,
  processDocuments,
  readDocument,
  readDocuments,
  runTransaction,
  type TransactionContext,
} from '../database';
import { logNotificationFailure, sendNotification } from '../notifications/sendNotification';

const USER_CONCURRENCY = 10;
/** Omits `searchTerms`, which is most of a typical moment's size. */
const MOMENT_FIELDS = Object.keys(momentSchema.shape);

/** Writes the card for `month`, or deletes it if the month has no logs. Returns whether it exists. */
async function writeHighlight(
  context: TransactionContext,
  user: User,
  month: string,
): Promise<boolean> {
  const moments = await readDocuments(context, 'moments', { authorId: user.id }, (query) =>
    query
      .where('day', '>=', `${month}-01`)
      .where('day', '<=', `${month}-31`)
      .select(...MOMENT_FIELDS),
  );
  const fixationIds = [...new Set(moments.map(({ fixationId }) => fixationId))];
  const fixations = await Promise.all(
    fixationIds.map((id) => readDocument(context, 'fixations', id)),
  );
  const entries = moments.flatMap((moment) => {
    const fixation = fixations[fixationIds.indexOf(moment.fixationId)];
    return fixation ? [{ moment, logTypes: fixation.logTypes }] : [];
  });

  const hasLogs = entries.length > 0;
  const reference = getReference(context, 'highlights', getHighlightId(user.id, month));
  if (hasLogs)
    context.transaction.set(reference, { userId: user.id, month, ...buildHighlight(entries) });
  else context.transaction.delete(reference);
  // Deleting a fixation runs this once per moment, and those runs must not contend for the user.
  if (hasLogs !== user.highlightMonths.includes(month)) {
    context.transaction.update(getReference(context, 'users', user.id), {
      highlightMonths: hasLogs ? FieldValue.arrayUnion(month) : FieldValue.arrayRemove(month),
    });
  }
  return hasLogs;
}

function scheduleHighlight(context: TransactionContext, user: User, month: string): void {
  const nextHighlightAt = new Date(getHighlightDueAt(month, user.timeZone));
  context.transaction.update(getReference(context, 'users', user.id), { nextHighlightAt });
}

/** Generates one month per transaction, and repeats until no month of `userId` is due. */
async function generateUserHighlights(
  serverContext: ServerContext,
  userId: string,
  now: number,
): Promise<void> {
  const result = await runTransaction(serverContext, async (context) => {
    const user = await readDocument(context, 'users', userId);
    if (!user || user.nextHighlightAt > now) return null;
    const month = getHighlightMonth(user.nextHighlightAt);
    const hasCard =
      !user.highlightMonths.includes(month) && (await writeHighlight(context, user, month));
    scheduleHighlight(context, user, addMonths(month, 1));
    return { month, hasCard };
  });
  if (!result) return;
  if (result.hasCard) {
    await sendNotification(serverContext, [userId], null, {
      id: `highlight_${result.month}`,
      topic: 'highlights',
      senderId: null,
      title: 'Your monthly highlights',
      body: 'A new card is ready',
      link: routes.highlight(result.month),
    }).catch(logNotificationFailure);
  }
  await generateUserHighlights(serverContext, userId, now);
}

export function generateDueHighlights(context: ServerContext, now: number): Promise<void> {
  const dueUsers = buildQuery(context, 'users').where('nextHighlightAt', '<=', new Date(now));
  return processDocuments(
    dueUsers,
    (userId) => generateUserHighlights(context, userId, now),
    USER_CONCURRENCY,
  );
}

/** Updates the cards that cover `days`, after a moment on one was created, updated or deleted. */
export async function refreshHighlights(
  serverContext: ServerContext,
  userId: string,
  days: string[],
): Promise<void> {
  for (const month of new Set(days.map(getMonth))) {
    await runTransaction(serverContext, async (context) => {
      const user = await readDocument(context, 'users', userId);
      if (!user || month >= getHighlightMonth(user.nextHighlightAt)) return;
      const card = await readDocument(context, 'highlights', getHighlightId(userId, month));
      const wasDeletedByUser = user.highlightMonths.includes(month);
      const wasDueBeforeSignUp = getHighlightDueAt(month, user.timeZone) < user.createdAt;
      if (card || !(wasDeletedByUser || wasDueBeforeSignUp))
        await writeHighlight(context, user, month);
    });
  }
}

/** Moves the next card's due time to 06:00 in the user's current time zone. */
export function rescheduleHighlight(serverContext: ServerContext, userId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const user = await readDocument(context, 'users', userId);
    if (user) scheduleHighlight(context, user, getHighlightMonth(user.nextHighlightAt));
  });
}
