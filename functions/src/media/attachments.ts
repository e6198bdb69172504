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
  readSnapshot,
  runTransaction,
  waitForAllTasks,
} from '../database';
import { removeFile } from './removeFile';

const UNATTACHED_RETENTION_MS = 30 * DAY_MS;
const SWEEP_CONCURRENCY = 5;

const PARENT_FIELDS = {
  moment: { collectionName: 'moments', field: 'mediaIds' },
  message: { collectionName: 'messages', field: 'imageId' },
  cover: { collectionName: 'fixations', field: 'coverId' },
  avatar: { collectionName: 'users', field: 'avatarId' },
} as const;

/** Reads the parent without its schema, so that a malformed parent does not lose its files. */
export async function isReferencedByParent(context: ServerContext, media: Media): Promise<boolean> {
  const { collectionName, field } = PARENT_FIELDS[media.parent.kind];
  const parent = (await readSnapshot(context, collectionName, media.parent.id)).data();
  if (!parent) return false;
  // The client chooses a moment's or message's id, so the id alone does not identify the parent.
  const matchesReservation =
    parent.authorId === media.ownerId && parent.fixationId === media.fixationId;
  if ('authorId' in parent && !matchesReservation) return false;
  const mediaIds = [parent[field]].flat().filter((id) => typeof id === 'string');
  return mediaIds.flatMap(listFileIds).includes(media.id);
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
    const isReferenced = await isReferencedByParent(context, media);
    if (!isReferenced && keepsPendingUpload && media.status === 'uploading') return media.status;
    const status = isReferenced ? 'ready' : 'failed';
    if (status !== media.status)
      context.transaction.update(getReference(context, 'media', fileId), { status });
    return status;
  });
  if (newStatus === 'failed') await removeFile(serverContext, fileId);
}

/** Finds files by the reservations of `ownerId`, never by ids that a client wrote into `parent`. */
export async function syncAttachedMedia(
  context: ServerContext,
  parent: MediaParent,
  ownerId: string,
  previousFileIds: string[],
): Promise<void> {
  const files = await readDocuments(context, 'media', {
    'parent.kind': parent.kind,
    'parent.id': parent.id,
    ownerId,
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
  return waitForAllTasks(
    queries.map((query) =>
      processDocuments(query, (id) => attachOrRemoveFile(context, id), SWEEP_CONCURRENCY),
    ),
  );
}
