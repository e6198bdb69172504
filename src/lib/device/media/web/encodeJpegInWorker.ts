import type { PixelSize } from '../pixelSize';
import type { JpegImage } from '../platformTypes';

/** Inline, so that the worker needs no download and starts offline. */
const WORKER_SOURCE = `
onmessage = ({ data: { bitmap, width, height, quality } }) => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  // JPEG has no alpha channel, and transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  canvas.convertToBlob({ type: 'image/jpeg', quality }).then(postMessage, reportError);
};`;

/** Resizes and encodes off the main thread. `bitmap` is transferred, so it is unusable afterwards. */
export async function encodeJpegInWorker(
  bitmap: ImageBitmap,
  { width, height }: PixelSize,
  quality: number,
): Promise<JpegImage> {
  const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));
  const worker = new Worker(workerUrl);
  try {
    const source = await new Promise<Blob>((resolve, reject) => {
      worker.addEventListener('message', (event: MessageEvent<Blob>) => resolve(event.data));
      worker.addEventListener('error', (event) => {
        event.preventDefault();
        reject(new Error(`JPEG worker failed: ${event.message}`));
      });
      worker.postMessage({ bitmap, width, height, quality }, [bitmap]);
    });
    return { source, width, height };
  } finally {
    // One worker per image: terminating it frees the canvas without waiting for garbage collection.
    worker.terminate();
    URL.revokeObjectURL(workerUrl);
  }
}
