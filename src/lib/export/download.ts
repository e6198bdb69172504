import { REQUEST_TIMEOUT_MS, withTimeout } from '@/lib/data/timeouts';
import { getErrorCode, type ErrorCode } from '@/lib/domain/errors';
import { throwIfAborted } from './cancellation';
import type { BuildContext, MediaEntry, MissingReason } from './types';

/** On phones a response stream has no backpressure, so only the size of a request bounds memory. */
export const RANGE_BYTES = 4 * 1024 * 1024;
const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 1_000;

const REASONS_BY_ERROR_CODE: Partial<Record<ErrorCode, MissingReason>> = {
  'no-access': 'not-found',
  unreachable: 'unreachable',
  'media-unavailable': 'media-unavailable',
};

/** A failure that leaves one file out of the export. Any other error ends the export. */
export class DownloadError extends Error {
  readonly reason: MissingReason;

  constructor(reason: MissingReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DownloadError';
    this.reason = reason;
  }
}

export function isTransient(reason: MissingReason): boolean {
  return reason === 'unreachable' || reason === 'download-failed';
}

/** Resolves to the `RANGE_BYTES` bytes from `offset`, or fewer at the end of the file. */
export type RangeReader = (offset: number) => Promise<Uint8Array<ArrayBuffer>>;

/** The timeout applies to each chunk, so a slow connection passes and a stalled one fails. */
async function readBody(
  body: ReadableStream<Uint8Array>,
  expectedBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = body.getReader();
  const buffer = new Uint8Array(expectedBytes);
  let receivedBytes = 0;
  while (receivedBytes <= expectedBytes) {
    const { done, value } = await withTimeout(reader.read());
    if (done) break;
    buffer.set(value.subarray(0, expectedBytes - receivedBytes), receivedBytes);
    receivedBytes += value.length;
  }
  if (receivedBytes !== expectedBytes)
    throw new DownloadError(
      'download-failed',
      `Expected ${expectedBytes} bytes, received ${receivedBytes}`,
    );
  return buffer;
}

async function fetchRange(
  url: string,
  offset: number,
  byteCount: number,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal.addEventListener('abort', abortRequest);
  try {
    const { ok, status, body } = await withTimeout(
      fetch(url, {
        headers: { Range: `bytes=${offset}-${offset + byteCount - 1}` },
        cache: 'no-store',
        signal: controller.signal,
      }),
    );
    if (!ok || !body)
      throw new DownloadError(
        status === 404 ? 'not-found' : 'download-failed',
        `The request returned status ${status}`,
      );
    return await readBody(body, byteCount);
  } catch (cause) {
    abortRequest();
    if (cause instanceof DownloadError) throw cause;
    throw new DownloadError(
      'unreachable',
      `The request failed or stalled for ${REQUEST_TIMEOUT_MS} ms`,
      { cause },
    );
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
}

function resolveUrl(fileId: string, context: BuildContext): Promise<string> {
  return withTimeout(context.getMediaUrl(fileId)).catch((cause) => {
    const reason = REASONS_BY_ERROR_CODE[getErrorCode(cause)] ?? 'download-failed';
    throw new DownloadError(reason, `getMediaUrl failed for fileId ${fileId}`, { cause });
  });
}

export function createRangeReader({ id, bytes }: MediaEntry, context: BuildContext): RangeReader {
  let url: string | null = null;
  return async (offset) => {
    if (bytes === null) throw new DownloadError('not-found', `media/${id} does not exist`);
    for (let attempt = 1; ; attempt += 1) {
      try {
        url ??= await resolveUrl(id, context);
        throwIfAborted(context.signal);
        return await fetchRange(url, offset, Math.min(RANGE_BYTES, bytes - offset), context.signal);
      } catch (error) {
        throwIfAborted(context.signal);
        const isRetried = error instanceof DownloadError && isTransient(error.reason);
        if (!isRetried || attempt === MAX_ATTEMPTS) throw error;
      }
      // The URL may have expired during a long download.
      url = null;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS * attempt));
    }
  };
}
