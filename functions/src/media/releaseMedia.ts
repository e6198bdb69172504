import { requireUser } from '../access';
import type { OperationHandler } from '../context';
import { readDocument } from '../database';
import { attachOrRemoveFile } from './attachments';

/** Removes the caller's unattached files. Missing ids and other users' ids are ignored alike. */
export const releaseMedia: OperationHandler<'releaseMedia'> = async (
  context,
  caller,
  { fileIds },
) => {
  const user = await requireUser(context, caller);
  for (const fileId of fileIds) {
    const media = await readDocument(context, 'media', fileId);
    if (media?.ownerId === user.id) await attachOrRemoveFile(context, fileId);
  }
};
