import { rgbaToThumbHash } from 'thumbhash';
import { THUMBHASH_EDGE_PIXELS } from './codecLimits';
import { requireBlob } from './fileSource';
import { fitSize } from './pixelSize';
import type { ImageCodec, JpegImage, JpegOptions } from './platformTypes';
import { runWithErrorCode } from './runWithErrorCode';
import { decodeVideoFrame } from './web/decodeVideoFrame';
import { encodeJpegInWorker } from './web/encodeJpegInWorker';

const BLACK_PIXEL_RGBA = [0, 0, 0, 255];

async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  // The decoder is 3 MB, so it loads on demand. Its CSP build needs no 'unsafe-eval'.
  const { heicTo } = await runWithErrorCode('unreachable', () => import('heic-to/csp'));
  // Premultiplying would be another pass over the pixels on the main thread.
  return heicTo({ blob, type: 'bitmap', options: { premultiplyAlpha: 'none' } });
}

function encodeToFit(bitmap: ImageBitmap, options: JpegOptions): Promise<JpegImage> {
  return encodeJpegInWorker(bitmap, fitSize(bitmap, options.maxEdgePixels), options.quality);
}

export const imageCodec: ImageCodec = {
  // A decoded 12-megapixel photo takes 48 MB, and resizing it takes as much again.
  maxConcurrency: 2,

  async encodePhoto(source, contentType, options): Promise<JpegImage> {
    const blob = requireBlob(source);
    // Both decoders apply the photo's orientation.
    const bitmap =
      contentType === 'image/heic' ? await decodeHeic(blob) : await createImageBitmap(blob);
    return encodeToFit(bitmap, options);
  },

  async encodeVideoFrame(source, timeSec, options): Promise<JpegImage> {
    return encodeToFit(await decodeVideoFrame(requireBlob(source), timeSec), options);
  },

  async encodeBlankImage(size, quality): Promise<JpegImage> {
    const pixel = new ImageData(Uint8ClampedArray.from(BLACK_PIXEL_RGBA), 1, 1);
    return encodeJpegInWorker(await createImageBitmap(pixel), size, quality);
  },

  async createThumbHash(image): Promise<string> {
    const { width, height } = fitSize(image, THUMBHASH_EDGE_PIXELS);
    const context = new OffscreenCanvas(width, height).getContext('2d', {
      willReadFrequently: true,
    });
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    const bitmap = await createImageBitmap(requireBlob(image.source));
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const hash = rgbaToThumbHash(width, height, context.getImageData(0, 0, width, height).data);
    return btoa(String.fromCharCode(...hash));
  },
};
