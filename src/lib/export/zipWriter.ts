import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ExportFile } from '@/lib/device/exportStorage.types';
import { throwIfAborted } from './cancellation';
import type { TextFile } from './types';

/** The input that is compressed between two writes. It bounds memory and each pause of the UI. */
const FLUSH_THRESHOLD_BYTES = 512 * 1024;

type ByteChunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface ZipEntry {
  path: string;
  bytes: number;
}

/** Await each call before the next one. */
export interface ZipWriter {
  addText(file: TextFile): Promise<void>;
  /** Stores `chunks` as they are: photos and videos are already compressed. */
  addMedia(path: string, chunks: ByteChunks): Promise<void>;
  listEntries(): ZipEntry[];
  getByteCount(): number;
  finish(): Promise<void>;
}

function* encodeText(content: Iterable<string>): Generator<Uint8Array> {
  for (const text of content) yield strToU8(text);
}

export function createZipWriter(output: ExportFile, signal: AbortSignal): ZipWriter {
  const entries: ZipEntry[] = [];
  const pendingChunks: Uint8Array[] = [];
  let pendingInputBytes = 0;
  let writtenBytes = 0;
  let totalBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    totalBytes += chunk.length;
  });

  async function flushOutput(): Promise<void> {
    throwIfAborted(signal);
    const buffer = new Uint8Array(totalBytes - writtenBytes);
    let offset = 0;
    for (const chunk of pendingChunks.splice(0)) {
      buffer.set(chunk, offset);
      offset += chunk.length;
    }
    pendingInputBytes = 0;
    writtenBytes = totalBytes;
    await output.write(buffer);
  }

  async function addEntry(entry: ZipPassThrough | ZipDeflate, chunks: ByteChunks): Promise<void> {
    zip.add(entry);
    for await (const chunk of chunks) {
      entry.push(chunk);
      pendingInputBytes += chunk.length;
      if (pendingInputBytes >= FLUSH_THRESHOLD_BYTES) await flushOutput();
    }
    entry.push(new Uint8Array(0), true);
    entries.push({ path: entry.filename, bytes: entry.size });
  }

  return {
    addText: ({ path, content }) => addEntry(new ZipDeflate(path), encodeText(content)),
    addMedia: (path, chunks) => addEntry(new ZipPassThrough(path), chunks),
    listEntries: () => [...entries],
    getByteCount: () => totalBytes,
    finish: async () => {
      zip.end();
      await flushOutput();
      await output.close();
    },
  };
}
