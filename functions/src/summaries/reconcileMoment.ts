import { isDeepStrictEqual } from 'node:util';
import { computeContribution } from '@/lib/domain/summaries';
import { growTree } from '@/lib/domain/tree';
import type { Moment } from '@/lib/schemas/moment';
import type { ServerContext } from '../context';
import { getReference, readDocument, runTransaction } from '../database';
import { computeSummaryWrites } from './summaryWrites';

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
    const { transaction } = context;
    const record = await readDocument(context, 'momentRecords', momentId);
    const moment = await readDocument(context, 'moments', momentId);
    const fixation = moment && (await readDocument(context, 'fixations', moment.fixationId));
    const authorId = (moment ?? lastKnownMoment)?.authorId;
    // The tree is deleted with the account, so it also shows that the author still exists.
    const tree = authorId ? await readDocument(context, 'trees', authorId) : null;

    const previous = record?.contribution ?? null;
    const current =
      moment && fixation && tree ? computeContribution(fixation.logTypes, moment) : null;
    if (record && isDeepStrictEqual(previous, current)) return;

    for (const [path, summary] of await computeSummaryWrites(context, previous, current)) {
      if (summary) transaction.set(context.firestore.doc(path), summary);
      else transaction.delete(context.firestore.doc(path));
    }
    transaction.set(getReference(context, 'momentRecords', momentId), { contribution: current });

    const savedAt = (moment ?? lastKnownMoment)?.createdAt;
    if (record || !tree || savedAt === undefined) return;
    const grownTree = growTree(tree, savedAt);
    transaction.set(getReference(context, 'trees', tree.userId), {
      ...grownTree,
      lastLogAt: new Date(grownTree.lastLogAt),
    });
    if (fixation && savedAt > (fixation.lastLogAt ?? 0)) {
      transaction.update(getReference(context, 'fixations', fixation.id), {
        lastLogAt: new Date(savedAt),
        lastLogAuthorId: tree.userId,
      });
    }
  });
}
