import { getSummaryId } from '@/lib/domain/documentIds';
import { computeContribution } from '@/lib/domain/summaries';
import { parseDocuments } from '@/lib/schemas/collections';
import type { Fixation } from '@/lib/schemas/fixation';
import type { ServerContext } from '../context';
import {
  buildQuery,
  deleteDocuments,
  getReference,
  readDocument,
  readDocuments,
  readPages,
  runTransaction,
} from '../database';
import { applyContribution, type SummaryWrites } from './summaryWrites';

/** A record that outlived the rebuild would subtract its deleted moment a second time. */
async function clearMomentRecords(context: ServerContext, fixationId: string): Promise<void> {
  const records = buildQuery(context, 'momentRecords', { 'contribution.fixationId': fixationId });
  for await (const page of readPages(records.select())) {
    const batch = context.firestore.batch();
    page.forEach(({ ref }) => batch.set(ref, { contribution: null }));
    await batch.commit();
  }
}

/** Writes the record of each moment, and returns the summaries that the records add up to. */
async function recountMoments(context: ServerContext, fixation: Fixation): Promise<SummaryWrites> {
  const writes: SummaryWrites = new Map();
  for await (const page of readPages(buildQuery(context, 'moments', { fixationId: fixation.id }))) {
    const batch = context.firestore.batch();
    for (const moment of parseDocuments('moments', page)) {
      const contribution = computeContribution(fixation.logTypes, moment);
      await applyContribution(writes, async () => null, contribution, 1);
      batch.set(getReference(context, 'momentRecords', moment.id), { contribution });
    }
    await batch.commit();
  }
  return writes;
}

/** Uses a transaction, because the user may be logging in another fixation meanwhile. */
function removeFromUserSummaries(
  serverContext: ServerContext,
  userId: string,
  fixationId: string,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    for (const summary of await readDocuments(context, 'userSummaries', { userId })) {
      const reference = getReference(context, 'userSummaries', getSummaryId(userId, summary.year));
      delete summary.dayCountsByFixation[fixationId];
      if (Object.keys(summary.dayCountsByFixation).length > 0)
        context.transaction.set(reference, summary);
      else context.transaction.delete(reference);
    }
  });
}

/**
 * Recounts one fixation's summaries from its moments, for repairs and imports. Trees do not change.
 * It is not transactional: archive the fixation first, so that no moment changes meanwhile.
 */
export async function rebuildSummaries(context: ServerContext, fixationId: string): Promise<void> {
  const fixation = await readDocument(context, 'fixations', fixationId);
  if (!fixation) throw new Error(`fixationId ${fixationId} does not exist`);

  await clearMomentRecords(context, fixationId);
  const writes = await recountMoments(context, fixation);

  await deleteDocuments(buildQuery(context, 'fixationSummaries', { fixationId }));
  await deleteDocuments(buildQuery(context, 'tagSummaries', { fixationId }));
  const formerMembers = await readDocuments(context, 'formerMembers', { fixationId });
  for (const userId of [...fixation.memberIds, ...formerMembers.map((member) => member.userId)]) {
    await removeFromUserSummaries(context, userId, fixationId);
  }
  for (const [path, summary] of writes) {
    // Merging keeps the other fixations' entries in a user summary.
    if (summary) await context.firestore.doc(path).set(summary, { merge: true });
  }
}
