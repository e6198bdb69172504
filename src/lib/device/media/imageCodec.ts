import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { THUMBHASH_EDGE_PIXELS } from './codecLimits';
import { fileAccess } from './fileAccess';
import { requireUri } from './fileSource';
import { decodeVideoFrame } from './native/decodeVideoFrame';
import { fitSize, type PixelSize } from './pixelSize';
import type { ImageCodec, JpegImage, JpegOptions } from './platformTypes';
import { runWithErrorCode } from './runWithErrorCode';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator cannot create an image, so a blank one is this pixel, stretched. */
const BLACK_PIXEL_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQImWNgYGAAAAAEAAGjChXjAAAAAElFTkSuQmCC';

async function renderImage(source: ImageSource, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeAtSize(
  source: ImageSource,
  size: PixelSize,
  quality: number,
): Promise<JpegImage> {
  const image = await renderImage(source, size);
  try {
    const { uri, width, height } = await runWithErrorCode('device-full', () =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    );
    return { source: uri, width, height };
  } finally {
    image.release();
  }
}

/** Renders twice, because the upright size is known only once the EXIF orientation is applied. */
async function encodeToFit(source: ImageSource, options: JpegOptions): Promise<JpegImage> {
  const image = await renderImage(source);
  try {
    return await encodeAtSize(image, fitSize(image, options.maxEdgePixels), options.quality);
  } finally {
    image.release();
  }
}

/** Loads the image first: given a URI that fails to load, iOS never settles the promise. */
async function generateThumbHash(uri: string): Promise<string> {
  const image = await Image.loadAsync(uri);
  try {
    return await Image.generateThumbhashAsync(image);
  } finally {
    image.release();
  }
}

export const imageCodec: ImageCodec = {
  // The manipulator decodes at full size, which takes 200 MB for a 50-megapixel photo.
  maxConcurrency: 1,

  encodePhoto(source, _contentType, options): Promise<JpegImage> {
    return encodeToFit(requireUri(source), options);
  },

  async encodeVideoFrame(source, timeSec, options): Promise<JpegImage> {
    const frame = await decodeVideoFrame(requireUri(source), timeSec);
    try {
      return await encodeToFit(frame, options);
    } finally {
      frame.release();
    }
  },

  encodeBlankImage(size, quality): Promise<JpegImage> {
    return encodeAtSize(BLACK_PIXEL_URI, size, quality);
  },

  async createThumbHash(image): Promise<string> {
    // Resized here, because the native encoders scale the short edge of a thin image to 0 pixels.
    const size = fitSize(image, THUMBHASH_EDGE_PIXELS);
    const { source } = await encodeAtSize(requireUri(image.source), size, 1);
    try {
      return await generateThumbHash(requireUri(source));
    } finally {
      fileAccess.deleteTemporaryFile(source);
    }
  },
};
