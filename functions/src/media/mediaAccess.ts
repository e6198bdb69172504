import type { Media } from '@/lib/schemas/media';
import { assertAccess, requireMember, requireUser } from '../access';
import type { Caller, ServerContext } from '../context';
import { readDocument, readDocuments } from '../database';
import { isReferencedByParent } from './attachments';

/** A MediaStore adapter's server calls this before it issues a URL for `fileId`. */
export async function requireReadableMedia(
  context: ServerContext,
  caller: Caller,
  fileId: string,
): Promise<Media> {
  const [media, user] = await Promise.all([
    readDocument(context, 'media', fileId),
    requireUser(context, caller),
  ]);
  assertAccess(media && media.status !== 'failed');
  if (media.ownerId === user.id) return media;

  // A draft's files are private. `status` lags behind the parent until its trigger has run.
  assertAccess(media.status === 'ready' || (await isReferencedByParent(context, media)));
  if (media.fixationId === null) {
    const fixations = await readDocuments(context, 'fixations', {}, (query) =>
      query.where('memberIds', 'array-contains', user.id),
    );
    assertAccess(fixations.some(({ memberIds }) => memberIds.includes(media.ownerId)));
  } else {
    const fixation = await readDocument(context, 'fixations', media.fixationId);
    assertAccess(fixation?.memberIds.includes(user.id));
  }
  return media;
}

/** A MediaStore adapter's server calls this before it accepts exactly `bytes` bytes for `fileId`. */
export async function requireWritableMedia(
  context: ServerContext,
  caller: Caller,
  fileId: string,
): Promise<Media> {
  const media = await readDocument(context, 'media', fileId);
  assertAccess(media && media.ownerId === caller.userId && media.status !== 'failed');
  await (media.fixationId === null
    ? requireUser(context, caller)
    : requireMember(context, caller, media.fixationId));
  return media;
}
