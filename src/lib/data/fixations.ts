import { updateDoc, where } from 'firebase/firestore';
import type { Fixation } from '@/lib/schemas/fixation';
import { getReference } from './documents';
import { createQuerySource, type LiveSource } from './liveSources';
import { withTimeout } from './timeouts';

export function createFixationsSource(userId: string): LiveSource<Fixation[]> {
  return createQuerySource(['fixations'], 'fixations', [
    where('memberIds', 'array-contains', userId),
  ]);
}

export function updateFixation(
  fixationId: string,
  changes: Partial<Pick<Fixation, 'name' | 'coverId' | 'archived'>>,
): Promise<void> {
  return withTimeout(updateDoc(getReference('fixations', fixationId), changes));
}
