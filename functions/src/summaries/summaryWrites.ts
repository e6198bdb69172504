import { createHash } from 'node:crypto';
import type { Sign } from '@/lib/domain/counts';
import { getYear } from '@/lib/domain/days';
import { getSummaryId } from '@/lib/domain/documentIds';
import { applyToFixationSummary, applyToUserSummary } from '@/lib/domain/summaries';
import { getTagKey } from '@/lib/domain/tags';
import type { DocumentOf } from '@/lib/schemas/collections';
import type { Contribution } from '@/lib/schemas/summary';
import type { ServerContext } from '../context';
import { readDocument } from '../database';

type SummaryCollection = 'fixationSummaries' | 'userSummaries' | 'tagSummaries';

/** New content by document path. Null deletes the document. */
export type SummaryWrites = Map<string, DocumentOf<SummaryCollection> | null>;

export type SummaryReader = <Name extends SummaryCollection>(
  collectionName: Name,
  id: string,
) => Promise<DocumentOf<Name> | null>;

/** The tag is hashed because it may hold `/` or other text that a document id cannot. */
function getTagSummaryId(fixationId: string, tag: string): string {
  return `${fixationId}_${createHash('sha256').update(getTagKey(tag)).digest('hex')}`;
}

/** Adds (`sign` 1) or subtracts (`sign` -1) `contribution`, and records the results in `writes`. */
export async function applyContribution(
  writes: SummaryWrites,
  readSummary: SummaryReader,
  contribution: Contribution,
  sign: Sign,
): Promise<void> {
  async function updateSummary<Name extends SummaryCollection>(
    collectionName: Name,
    id: string,
    applyChange: (summary: DocumentOf<Name> | null) => DocumentOf<Name> | null,
  ): Promise<void> {
    const path = `${collectionName}/${id}`;
    const summary = writes.has(path)
      ? (writes.get(path) as DocumentOf<Name> | null)
      : await readSummary(collectionName, id);
    // A deletion job may have removed the summary, and a subtraction must not recreate it.
    if (summary || sign === 1) writes.set(path, applyChange(summary));
  }

  const { fixationId, authorId, day, tags } = contribution;
  await Promise.all([
    updateSummary('fixationSummaries', getSummaryId(fixationId, getYear(day)), (summary) =>
      applyToFixationSummary(summary, contribution, sign),
    ),
    updateSummary('userSummaries', getSummaryId(authorId, getYear(day)), (summary) =>
      applyToUserSummary(summary, contribution, sign),
    ),
    ...tags.map((tag) =>
      updateSummary('tagSummaries', getTagSummaryId(fixationId, tag), (summary) => {
        const count = (summary?.count ?? 0) + sign;
        return count > 0 ? { fixationId, label: summary?.label ?? tag, count } : null;
      }),
    ),
  ]);
}

export async function computeSummaryWrites(
  context: ServerContext,
  previous: Contribution | null,
  current: Contribution | null,
): Promise<SummaryWrites> {
  const writes: SummaryWrites = new Map();
  const readSummary: SummaryReader = (collectionName, id) =>
    readDocument(context, collectionName, id);
  if (previous) await applyContribution(writes, readSummary, previous, -1);
  if (current) await applyContribution(writes, readSummary, current, 1);
  return writes;
}
