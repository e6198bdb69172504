import { withTimeout } from '@/lib/data/timeouts';
import { AppError } from '@/lib/domain/errors';
import { sumNumbers } from '@/lib/domain/numbers';
import type { OperationInput } from '@/lib/domain/operations';
import type { FileSource, MediaStore } from '@/lib/services/MediaStore';
import type { OutboxDependencies } from './types';

interface UploadOptions {
  readFile(fileId: string): Promise<FileSource | null>;
  /** Files that an earlier attempt may have uploaded. */
  attemptedFileIds?: string[];
  onProgress?(fraction: number): void;
  /** Checked before each file. */
  isCancelled?(): Promise<boolean>;
}

function isUploaded(mediaStore: MediaStore, fileId: string): Promise<boolean> {
  return withTimeout(mediaStore.getUrl(fileId)).then(
    () => true,
    () => false,
  );
}

/** Reserves the files of `reservation` against the quota, then uploads those that are missing. */
export async function uploadFiles(
  { backend, mediaStore }: Pick<OutboxDependencies, 'backend' | 'mediaStore'>,
  reservation: OperationInput<'reserveMedia'>,
  { readFile, attemptedFileIds = [], onProgress, isCancelled }: UploadOptions,
): Promise<void> {
  if (reservation.files.length === 0) return;
  if (!mediaStore) throw new AppError('media-unavailable');
  await backend.reserveMedia(reservation);

  const totalBytes = sumNumbers(reservation.files.map(({ bytes }) => bytes));
  let uploadedBytes = 0;
  for (const { id, contentType, bytes } of reservation.files) {
    if (await isCancelled?.()) return;
    if (!(attemptedFileIds.includes(id) && (await isUploaded(mediaStore, id)))) {
      const source = await readFile(id);
      if (source === null) throw new AppError('file-missing', `No local file for fileId ${id}`);
      await mediaStore.upload({ id, contentType, bytes, source }, (fraction) =>
        onProgress?.((uploadedBytes + fraction * bytes) / totalBytes),
      );
    }
    uploadedBytes += bytes;
  }
}
