import { deleteDoc, serverTimestamp, setDoc, type DocumentReference } from 'firebase/firestore';
import { getErrorCode } from '@/lib/domain/errors';
import type { PendingPost } from '@/lib/schemas/pendingPost';
import { getReference } from './documents';
import type { FirebaseClient } from './firebaseClient';
import { runServerTransaction } from './runServerTransaction';

function getPostReference(client: FirebaseClient, post: PendingPost): DocumentReference {
  return getReference(post.momentId === null ? 'messages' : 'comments', post.id, client);
}

export function isPostStored(client: FirebaseClient, post: PendingPost): Promise<boolean> {
  // Unlike `getDocFromServer`, a transaction ignores this device's unacknowledged writes.
  return runServerTransaction(client, async (transaction) =>
    (await transaction.get(getPostReference(client, post))).exists(),
  );
}

/** Takes one round trip. It has no timeout: the SDK keeps the write until the server answers. */
export async function writePost(client: FirebaseClient, post: PendingPost): Promise<void> {
  const { fixationId, momentId, authorId, text, imageId } = post;
  const fields =
    momentId === null
      ? { imageId, sentAt: serverTimestamp() }
      : { momentId, createdAt: serverTimestamp() };
  try {
    await setDoc(getPostReference(client, post), { fixationId, authorId, text, ...fields });
  } catch (error) {
    // Rules refuse a repeated write as an update, so a denial can mean that the first one arrived.
    if (getErrorCode(error) !== 'no-access' || !(await isPostStored(client, post))) throw error;
  }
}

/** Queues a deletion behind any write of `post` that the SDK still holds. */
export function retractPost(client: FirebaseClient, post: PendingPost): void {
  // Rules deny this when the post never arrived, which is the intended result.
  deleteDoc(getPostReference(client, post)).catch(() => undefined);
}
