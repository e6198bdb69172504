import type { ExportFile } from '@/lib/device/exportStorage.types';
import { sumNumbers } from '@/lib/domain/numbers';
import { createRangeReader, DownloadError, RANGE_BYTES, type RangeReader } from './download';
import type { BuildContext, MediaEntry, MissingFile, MissingReason } from './types';
import type { ZipWriter } from './zipWriter';

const CONCURRENT_DOWNLOADS = 4;
const COPY_CHUNK_BYTES = 1024 * 1024;
/** The share of a large file's progress that its download takes. Copying takes the rest. */
const DOWNLOAD_WEIGHT = 0.8;

interface Download {
  entry: MediaEntry;
  readRange: RangeReader;
  firstRange: Promise<Uint8Array<ArrayBuffer>>;
}

type ByteListener = (completedBytes: number) => void;

function startDownload(entry: MediaEntry, context: BuildContext): Download {
  const readRange = createRangeReader(entry, context);
  const firstRange = readRange(0);
  // A failure is handled when the file's turn comes. Until then it must not count as unhandled.
  firstRange.catch(() => undefined);
  return { entry, readRange, firstRange };
}

async function* readChunks(
  file: ExportFile,
  totalBytes: number,
  onRead: ByteListener,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < totalBytes; offset += COPY_CHUNK_BYTES) {
    onRead(offset);
    yield await file.read(offset, COPY_CHUNK_BYTES);
  }
}

/** A ZIP entry cannot be withdrawn, so a file of several ranges is first downloaded whole to disk. */
async function writeDownload(
  zip: ZipWriter,
  { entry, readRange, firstRange }: Download,
  context: BuildContext,
  onProgress: ByteListener,
): Promise<void> {
  const firstChunk = await firstRange;
  const totalBytes = entry.bytes ?? 0;
  if (totalBytes <= RANGE_BYTES) return zip.addMedia(entry.path, [firstChunk]);

  const stagingFile = await context.createFile();
  try {
    for (let offset = 0; offset < totalBytes; offset += RANGE_BYTES) {
      onProgress(offset * DOWNLOAD_WEIGHT);
      await stagingFile.write(offset === 0 ? firstChunk : await readRange(offset));
    }
    await stagingFile.close();
    const stagedChunks = readChunks(stagingFile, totalBytes, (copiedBytes) =>
      onProgress(totalBytes * DOWNLOAD_WEIGHT + copiedBytes * (1 - DOWNLOAD_WEIGHT)),
    );
    await zip.addMedia(entry.path, stagedChunks);
  } finally {
    await stagingFile.remove();
  }
}

function createMissingFile(
  { id, path, description }: MediaEntry,
  reason: MissingReason,
): MissingFile {
  return { id, path, description, reason };
}

/** Adds each of `entries` to `zip` whole or not at all. Resolves to those that were left out. */
export async function writeMedia(
  zip: ZipWriter,
  entries: MediaEntry[],
  context: BuildContext,
): Promise<MissingFile[]> {
  const totalBytes = sumNumbers(entries.map(({ bytes }) => bytes ?? 0));
  const missingFiles: MissingFile[] = [];
  const queue = entries
    .slice(0, CONCURRENT_DOWNLOADS)
    .map((entry) => startDownload(entry, context));
  let nextIndex = queue.length;
  let completedBytes = 0;
  let unreachableCount = 0;

  function reportProgress(currentFileBytes: number): void {
    const fraction = (completedBytes + currentFileBytes) / Math.max(totalBytes, 1);
    context.onProgress({ stage: 'media', fraction, totalBytes });
  }

  for (let download = queue.shift(); download; download = queue.shift()) {
    reportProgress(0);
    try {
      await writeDownload(zip, download, context, reportProgress);
      unreachableCount = 0;
    } catch (error) {
      if (!(error instanceof DownloadError)) throw error;
      missingFiles.push(createMissingFile(download.entry, error.reason));
      if (error.reason === 'unreachable') unreachableCount += 1;
    }
    completedBytes += download.entry.bytes ?? 0;

    // Each unreachable file in a row closes a slot, and one success reopens them all. On a dead
    // link the queue therefore drains, instead of every remaining file waiting for its timeouts.
    const openSlotCount = CONCURRENT_DOWNLOADS - unreachableCount - queue.length;
    const nextEntries = entries.slice(nextIndex, nextIndex + openSlotCount);
    queue.push(...nextEntries.map((entry) => startDownload(entry, context)));
    nextIndex += nextEntries.length;
  }

  const untriedEntries = entries.slice(nextIndex);
  return missingFiles.concat(
    untriedEntries.map((entry) => createMissingFile(entry, 'unreachable')),
  );
}
