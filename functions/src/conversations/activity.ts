import { emojiSchema } from '@/lib/schemas/reaction';
import type { ServerContext } from '../context';
import {
  buildQuery,
  countDocuments,
  getReference,
  readDocument,
  readDocuments,
  runTransaction,
} from '../database';

export function recountReactions(serverContext: ServerContext, momentId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    if (!(await readDocument(context, 'moments', momentId))) return;
    const counts = await Promise.all(
      emojiSchema.options.map(async (emoji) => {
        const count = await countDocuments(
          context,
          buildQuery(context, 'reactions', { momentId, emoji }),
        );
        return [emoji, count] as const;
      }),
    );
    const reactionCounts = Object.fromEntries(counts.filter(([, count]) => count > 0));
    context.transaction.update(getReference(context, 'moments', momentId), { reactionCounts });
  });
}

export function recountComments(serverContext: ServerContext, momentId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    if (!(await readDocument(context, 'moments', momentId))) return;
    const commentCount = await countDocuments(
      context,
      buildQuery(context, 'comments', { momentId }),
    );
    context.transaction.update(getReference(context, 'moments', momentId), { commentCount });
  });
}

export function recordLastMessage(serverContext: ServerContext, fixationId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    if (!(await readDocument(context, 'fixations', fixationId))) return;
    // Read outside the transaction: a lock on this query's range would delay new messages.
    const [message] = await readDocuments(serverContext, 'messages', { fixationId }, (query) =>
      query.orderBy('sentAt', 'desc').limit(1),
    );
    context.transaction.update(getReference(context, 'fixations', fixationId), {
      lastMessageAt: message ? new Date(message.sentAt) : null,
      lastMessageAuthorId: message?.authorId ?? null,
    });
  });
}
