import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { computeContribution } from '@/lib/domain/summaries';
import { parseDocuments } from '@/lib/schemas/collections';
import type { ServerContext } from '../context';
import { buildQuery, deleteDocuments, getReference, readDocument, readPages } from '../database';
import { applyContribution, type SummaryWrites } from './summaryWrites';

/**
 * Recounts one fixation's summaries from its moments, for repairs and imports. Trees do not change.
 * It is not transactional: archive the fixation first, so that no moment changes meanwhile.
 */
export async function rebuildSummaries(context: ServerContext, fixationId: string): Promise<void> {
  const fixation = await readDocument(context, 'fixations', fixationId);
  if (!fixation) throw new Error(`fixationId ${fixationId} does not exist`);

  const writes: SummaryWrites = new Map();
  const userIds = new Set(fixation.memberIds);
  for await (const page of readPages(buildQuery(context, 'moments', { fixationId }))) {
    const batch = context.firestore.batch();
    for (const moment of parseDocuments('moments', page)) {
      const contribution = computeContribution(fixation.logTypes, moment);
      await applyContribution(writes, async () => null, contribution, 1);
      batch.set(getReference(context, 'momentRecords', moment.id), { contribution });
      userIds.add(moment.authorId);
    }
    await batch.commit();
  }

  await deleteDocuments(buildQuery(context, 'fixationSummaries', { fixationId }));
  await deleteDocuments(buildQuery(context, 'tagSummaries', { fixationId }));
  for (const userId of userIds) {
    const { docs } = await buildQuery(context, 'userSummaries', { userId }).get();
    await Promise.all(
      docs.map(({ ref }) =>
        ref.update(new FieldPath('dayCountsByFixation', fixationId), FieldValue.delete()),
      ),
    );
  }
  for (const [path, summary] of writes) {
    // Merging keeps the other fixations' entries in a user summary.
    if (summary) await context.firestore.doc(path).set(summary, { merge: true });
  }
}
