import type { DocumentReference } from 'firebase-admin/firestore';
import { routes } from '@/lib/domain/routes';
import type { Comment } from '@/lib/schemas/comment';
import type { Message } from '@/lib/schemas/message';
import type { Moment } from '@/lib/schemas/moment';
import type { Reaction } from '@/lib/schemas/reaction';
import type { PushPayload } from '@/lib/services/PushService';
import type { ServerContext } from '../context';
import { getReference, readDocument, readDocuments } from '../database';
import { sendNotification } from '../notifications/sendNotification';

/** The authors of this many of a thread's latest comments are notified of a new one. */
const THREAD_PARTICIPANT_WINDOW = 30;

interface Activity extends Omit<PushPayload, 'title'> {
  /** The document that the notification announces. It may be deleted before its trigger runs. */
  subject: DocumentReference;
  fixationId: string;
  senderId: string;
  /** Defaults to every member. */
  recipientIds?: string[];
}

async function notifyActivity(context: ServerContext, activity: Activity): Promise<void> {
  const { subject, fixationId, recipientIds, ...payload } = activity;
  const { senderId } = payload;
  const [subjectSnapshot, fixation, sender] = await Promise.all([
    subject.get(),
    readDocument(context, 'fixations', fixationId),
    readDocument(context, 'users', senderId),
  ]);
  if (!subjectSnapshot.exists || !fixation || !sender) return;
  const otherUserIds = [...new Set(recipientIds ?? fixation.memberIds)].filter(
    (userId) => userId !== senderId,
  );
  await sendNotification(context, otherUserIds, fixationId, {
    ...payload,
    title: sender.displayName,
  });
}

export function notifyMoment(context: ServerContext, moment: Moment): Promise<void> {
  return notifyActivity(context, {
    id: `moment_${moment.id}`,
    subject: getReference(context, 'moments', moment.id),
    topic: 'moments',
    body: 'Logged a moment',
    link: routes.moment(moment.id),
    fixationId: moment.fixationId,
    senderId: moment.authorId,
  });
}

export function notifyMessage(context: ServerContext, message: Message): Promise<void> {
  return notifyActivity(context, {
    id: `message_${message.id}`,
    subject: getReference(context, 'messages', message.id),
    topic: 'chat',
    body: 'Sent a message',
    link: routes.chat(message.fixationId),
    fixationId: message.fixationId,
    senderId: message.authorId,
  });
}

export async function notifyReaction(context: ServerContext, reaction: Reaction): Promise<void> {
  const moment = await readDocument(context, 'moments', reaction.momentId);
  if (!moment) return;
  await notifyActivity(context, {
    id: `reaction_${reaction.id}`,
    subject: getReference(context, 'reactions', reaction.id),
    topic: 'reactions',
    body: 'Reacted to your moment',
    link: routes.moment(moment.id),
    fixationId: moment.fixationId,
    senderId: reaction.userId,
    recipientIds: [moment.authorId],
  });
}

export async function notifyComment(context: ServerContext, comment: Comment): Promise<void> {
  const { fixationId, momentId } = comment;
  const moment = await readDocument(context, 'moments', momentId);
  if (!moment) return;
  const earlierComments = await readDocuments(
    context,
    'comments',
    { fixationId, momentId },
    (query) =>
      query
        .orderBy('createdAt', 'desc')
        .startAt(new Date(comment.createdAt))
        .limit(THREAD_PARTICIPANT_WINDOW),
  );
  await notifyActivity(context, {
    id: `comment_${comment.id}`,
    subject: getReference(context, 'comments', comment.id),
    topic: 'comments',
    body: 'Commented on a moment',
    link: routes.moment(momentId),
    fixationId,
    senderId: comment.authorId,
    recipientIds: [moment.authorId, ...earlierComments.map(({ authorId }) => authorId)],
  });
}
