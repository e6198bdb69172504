import { deleteDoc, limit, setDoc, where } from 'firebase/firestore';
import { getReactionId } from '@/lib/domain/documentIds';
import type { Moment } from '@/lib/schemas/moment';
import type { Emoji, Reaction } from '@/lib/schemas/reaction';
import { getReference } from './documents';
import { createQuerySource, type LiveSource } from './liveSources';
import { withTimeout } from './timeouts';

/** A moment's page reads this many reactions. Beyond that it relies on the server's counts. */
export const MAX_LISTED_REACTIONS = 8;

export function createReactionsSource({ id, fixationId }: Moment): LiveSource<Reaction[]> {
  const constraints = [
    where('fixationId', '==', fixationId),
    where('momentId', '==', id),
    limit(MAX_LISTED_REACTIONS),
  ];
  return createQuerySource([fixationId, 'reactions', id], 'reactions', constraints);
}

export function createOwnReactionSource(
  { id, fixationId }: Moment,
  userId: string,
): LiveSource<Reaction[]> {
  const constraints = [
    where('fixationId', '==', fixationId),
    where('momentId', '==', id),
    where('userId', '==', userId),
  ];
  return createQuerySource([fixationId, 'ownReaction', id], 'reactions', constraints);
}

/** A null `emoji` removes the reaction. */
export function setReaction(
  { id: momentId, fixationId }: Moment,
  userId: string,
  emoji: Emoji | null,
): Promise<void> {
  const reference = getReference('reactions', getReactionId(momentId, userId));
  return withTimeout(
    emoji ? setDoc(reference, { fixationId, momentId, userId, emoji }) : deleteDoc(reference),
  );
}
