import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@/lib/domain/errors';
import { sumNumbers } from '@/lib/domain/numbers';
import type { OperationInput } from '@/lib/domain/operations';
import { PLANS } from '@/lib/domain/plans';
import type { Membership } from '@/lib/schemas/membership';
import type { User } from '@/lib/schemas/user';
import {
  assertAccess,
  assertNotArchived,
  assertNotOverLimit,
  requireMember,
  requireUser,
} from '../access';
import type { Caller, OperationHandler, ServerContext } from '../context';
import { getReference, readDocument, runTransaction } from '../database';

async function assertMomentWritable(
  context: ServerContext,
  membership: Membership,
  momentId: string,
): Promise<void> {
  const moment = await readDocument(context, 'moments', momentId);
  if (moment) {
    assertAccess(
      moment.authorId === membership.userId && moment.fixationId === membership.fixationId,
    );
    return;
  }
  if (membership.role === 'viewer') throw new AppError('viewer-cannot-log');
  if (await readDocument(context, 'momentRecords', momentId)) throw new AppError('moment-deleted');
}

async function requireUploader(
  context: ServerContext,
  caller: Caller,
  { fixationId, parent }: OperationInput<'reserveMedia'>,
): Promise<User> {
  if (parent.kind === 'avatar') {
    assertAccess(fixationId === null && parent.id === caller.userId);
    return requireUser(context, caller);
  }
  assertAccess(fixationId);
  const { user, fixation, membership } = await requireMember(context, caller, fixationId);
  if (parent.kind === 'cover')
    assertAccess(parent.id === fixationId && membership.role === 'owner');
  if (parent.kind === 'moment') await assertMomentWritable(context, membership, parent.id);
  assertNotArchived(fixation);
  return user;
}

/** Fixes each file's uploader and parent, and counts its bytes against the quota, once per id. */
export const reserveMedia: OperationHandler<'reserveMedia'> = (serverContext, caller, input) =>
  runTransaction(serverContext, async (context) => {
    const user = await requireUploader(context, caller, input);
    if (!context.mediaStore) throw new AppError('media-unavailable');

    const { fixationId, parent, files } = input;
    const reservations = await Promise.all(
      files.map(({ id }) => readDocument(context, 'media', id)),
    );
    for (const media of reservations.filter((reservation) => reservation !== null)) {
      assertAccess(
        media.ownerId === user.id &&
          media.fixationId === fixationId &&
          isDeepStrictEqual(media.parent, parent),
      );
      if (media.status === 'failed')
        throw new AppError('upload-failed', `media ${media.id} is being removed`);
      // Restarts the retention period, so that `sweepMedia` does not remove a resumed upload.
      if (media.status === 'uploading')
        context.transaction.update(getReference(context, 'media', media.id), {
          createdAt: new Date(),
        });
    }

    const newFiles = files.filter((_, index) => reservations[index] === null);
    if (newFiles.length === 0) return;
    assertNotOverLimit(user);
    const storageUsedBytes = user.storageUsedBytes + sumNumbers(newFiles.map(({ bytes }) => bytes));
    if (storageUsedBytes > PLANS[user.plan].limits.storage) throw new AppError('storage-limit');

    context.transaction.update(getReference(context, 'users', user.id), { storageUsedBytes });
    for (const { id, ...file } of newFiles) {
      context.transaction.create(getReference(context, 'media', id), {
        ...file,
        ownerId: user.id,
        fixationId,
        parent,
        path: `media/${id}`,
        status: 'uploading',
        createdAt: new Date(),
      });
    }
  });
