import { updateDoc, where } from 'firebase/firestore';
import type { Fixation } from '@/lib/schemas/fixation';
import { getReference } from './documents';
import { createQuerySource, type LiveSource } from './liveSources';
import { callOperation } from './operations';
import { withTimeout } from './timeouts';

export function createFixationsSource(userId: string): LiveSource<Fixation[]> {
  return createQuerySource(['fixations'], 'fixations', [
    where('memberIds', 'array-contains', userId),
  ]);
}

/** Applies edits that were made after a creation whose reply was lost. */
export async function amendCreatedFixation(
  storedFixation: Fixation,
  { name, logTypes }: Pick<Fixation, 'name' | 'logTypes'>,
): Promise<void> {
  const removedLogTypes = storedFixation.logTypes
    .filter(({ id }) => !logTypes.some((logType) => logType.id === id))
    .map((logType) => ({ ...logType, removed: true }));
  await callOperation('updateLogTypes', {
    fixationId: storedFixation.id,
    logTypes: [...logTypes, ...removedLogTypes],
  });
  await updateFixation(storedFixation.id, { name: name.trim() });
}

export function updateFixation(
  fixationId: string,
  changes: Partial<Pick<Fixation, 'name' | 'coverId' | 'archived'>>,
): Promise<void> {
  return withTimeout(updateDoc(getReference('fixations', fixationId), changes));
}
