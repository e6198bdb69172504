import { DAY_MS } from '@/lib/domain/days';
import { listFileIds } from '@/lib/domain/documentIds';
import type { Media, MediaParent } from '@/lib/schemas/media';
import type { ServerContext } from '../context';
import {
  buildQuery,
  getReference,
  processDocuments,
  readDocument,
  readDocuments,
  runTransaction,
  settleAll,
} from '../database';
import { removeFile } from './removeFile';

const UNATTACHED_RETENTION_MS = 30 * DAY_MS;
const SWEEP_CONCURRENCY = 5;

/** The media ids that the parent of `media` refers to. A parent written by another user has none. */
async function listReferencedIds(
  context: ServerContext,
  { parent, ownerId }: Media,
): Promise<(string | null)[]> {
  switch (parent.kind) {
    case 'moment': {
      const moment = await readDocument(context, 'moments', parent.id);
      return moment?.authorId === ownerId ? moment.mediaIds : [];
    }
    case 'message': {
      const message = await readDocument(context, 'messages', parent.id);
      return message?.authorId === ownerId ? [message.imageId] : [];
    }
    case 'cover':
      return [(await readDocument(context, 'fixations', parent.id))?.coverId ?? null];
    case 'avatar':
      return [(await readDocument(context, 'users', parent.id))?.avatarId ?? null];
  }
}

/**
 * Marks the file `ready` if its parent refers to it, and otherwise removes it. With
 * `keepsPendingUpload`, a file that was never attached stays: its draft may still be uploading.
 */
export async function attachOrRemoveFile(
  serverContext: ServerContext,
  fileId: string,
  { keepsPendingUpload = false } = {},
): Promise<void> {
  const newStatus = await runTransaction(serverContext, async (context) => {
    const media = await readDocument(context, 'media', fileId);
    if (!media || media.status === 'failed') return media?.status;
    const isReferenced = (await listReferencedIds(context, media))
      .flatMap(listFileIds)
      .includes(fileId);
    if (!isReferenced && keepsPendingUpload && media.status === 'uploading') return media.status;
    const status = isReferenced ? 'ready' : 'failed';
    if (status !== media.status)
      context.transaction.update(getReference(context, 'media', fileId), { status });
    return status;
  });
  if (newStatus === 'failed') await removeFile(serverContext, fileId);
}

/** Finds files by their reservations, never by the ids that a client wrote into `parent`. */
export async function syncAttachedMedia(
  context: ServerContext,
  parent: MediaParent,
  previousFileIds: string[],
): Promise<void> {
  const files = await readDocuments(context, 'media', {
    'parent.kind': parent.kind,
    'parent.id': parent.id,
  });
  for (const { id } of files) {
    await attachOrRemoveFile(context, id, { keepsPendingUpload: !previousFileIds.includes(id) });
  }
}

/** Removes files that stayed unattached for 30 days, and finishes interrupted removals. */
export function sweepMedia(context: ServerContext, now: number): Promise<void> {
  const queries = [
    buildQuery(context, 'media', { status: 'uploading' }).where(
      'createdAt',
      '<=',
      new Date(now - UNATTACHED_RETENTION_MS),
    ),
    buildQuery(context, 'media', { status: 'failed' }),
  ];
  return settleAll(
    queries.map((query) =>
      processDocuments(query, (id) => attachOrRemoveFile(context, id), SWEEP_CONCURRENCY),
    ),
  );
}
