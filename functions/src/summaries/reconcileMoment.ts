import { isDeepStrictEqual } from 'node:util';
import { getMembershipId } from '@/lib/domain/documentIds';
import { computeContribution } from '@/lib/domain/summaries';
import { growTree } from '@/lib/domain/tree';
import { hasUnreadMoments } from '@/lib/domain/unread';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import type { Moment } from '@/lib/schemas/moment';
import type { Tree } from '@/lib/schemas/tree';
import type { ServerContext } from '../context';
import { getReference, readDocument, runTransaction, type TransactionContext } from '../database';
import { computeSummaryWrites } from './summaryWrites';

function writeGrownTree(context: TransactionContext, tree: Tree, savedAt: number): void {
  const grownTree = growTree(tree, savedAt);
  context.transaction.set(getReference(context, 'trees', tree.userId), {
    ...grownTree,
    lastLogAt: new Date(grownTree.lastLogAt),
  });
}

function writeLastLog(
  context: TransactionContext,
  fixation: Fixation,
  author: Membership | null,
  savedAt: number,
): void {
  if (savedAt <= (fixation.lastLogAt ?? 0)) return;
  context.transaction.update(getReference(context, 'fixations', fixation.id), {
    lastLogAt: new Date(savedAt),
  });
  // An author's own moment neither sets nor clears their unread mark.
  if (author && !hasUnreadMoments({ fixation, membership: author })) {
    context.transaction.update(getReference(context, 'memberships', author.id), {
      momentsReadAt: new Date(savedAt),
    });
  }
}

/**
 * Applies the difference between the moment as it is now and the record of what it last added to
 * the summaries. The tree grows only when that record is created, which happens once per id.
 * `lastKnownMoment` credits the tree for a moment that was deleted before this first ran.
 */
export function reconcileMoment(
  serverContext: ServerContext,
  momentId: string,
  lastKnownMoment?: Moment,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const record = await readDocument(context, 'momentRecords', momentId);
    const moment = await readDocument(context, 'moments', momentId);
    const latestMoment = moment ?? lastKnownMoment;
    const fixation = moment && (await readDocument(context, 'fixations', moment.fixationId));
    // The tree is deleted with the account, so it also shows that the author still exists.
    const tree = latestMoment && (await readDocument(context, 'trees', latestMoment.authorId));

    const previous = record?.contribution ?? null;
    const current =
      moment && fixation && tree ? computeContribution(fixation.logTypes, moment) : null;
    if (record && isDeepStrictEqual(previous, current)) return;
    const summaryWrites = await computeSummaryWrites(context, previous, current);

    if (!record && latestMoment && tree) {
      const author = await readDocument(
        context,
        'memberships',
        getMembershipId(latestMoment.fixationId, tree.userId),
      );
      writeGrownTree(context, tree, latestMoment.createdAt);
      if (fixation) writeLastLog(context, fixation, author, latestMoment.createdAt);
    }
    for (const [path, summary] of summaryWrites) {
      if (summary) context.transaction.set(context.firestore.doc(path), summary);
      else context.transaction.delete(context.firestore.doc(path));
    }
    context.transaction.set(getReference(context, 'momentRecords', momentId), {
      contribution: current,
    });
  });
}
