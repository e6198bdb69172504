import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { splitIntoChunks } from '@/lib/domain/arrays';
import { deduplicateTags } from '@/lib/domain/tags';
import type { DocumentOf } from '@/lib/schemas/collections';
import { fetchDocuments, MAX_FIXATIONS_PER_QUERY } from './documents';

const MAX_TAGS_PER_QUERY = 30;
const MAX_PEOPLE_PER_QUERY = 200;

async function fetchAcrossFixations<Name extends 'tagSummaries' | 'memberships' | 'formerMembers'>(
  collectionName: Name,
  fixationIds: string[],
  constraints: QueryConstraint[],
): Promise<DocumentOf<Name>[]> {
  const chunks = splitIntoChunks(fixationIds, MAX_FIXATIONS_PER_QUERY);
  return (
    await Promise.all(
      chunks.map((chunk) =>
        fetchDocuments(collectionName, [where('fixationId', 'in', chunk), ...constraints]),
      ),
    )
  ).flat();
}

/** The most used tags of the fixations, most used first. */
export async function fetchTagOptions(
  fixationIds: string[],
): Promise<{ value: string; label: string }[]> {
  const summaries = await fetchAcrossFixations('tagSummaries', fixationIds, [
    orderBy('count', 'desc'),
    limit(MAX_TAGS_PER_QUERY),
  ]);
  const tags = summaries
    .sort((first, second) => second.count - first.count)
    .map(({ label }) => label);
  return deduplicateTags(tags).map((tag) => ({ value: tag, label: `#${tag}` }));
}

/** The current and former members of the fixations, by name. */
export async function fetchAuthorOptions(
  fixationIds: string[],
): Promise<{ value: string; label: string }[]> {
  const people = await Promise.all(
    (['formerMembers', 'memberships'] as const).map((name) =>
      fetchAcrossFixations(name, fixationIds, [limit(MAX_PEOPLE_PER_QUERY)]),
    ),
  );
  const namesByUserId = new Map(
    people.flat().map(({ userId, displayName }) => [userId, displayName]),
  );
  return [...namesByUserId]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
