import { createDataView, readLatin1, readUint } from './bytes';
import type { PhotoType } from './detectFormat';
import { parseBoxes } from './mp4Boxes';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_END_OF_IMAGE = 0xd9;
const GIF_IMAGE_DESCRIPTOR = 0x2c;
const GIF_TRAILER = 0x3b;

/** Stuffed zeros, fill bytes, restart markers and the start marker have no length field. */
function hasSegmentLength(marker: number): boolean {
  return marker > 0x01 && marker !== 0xff && (marker < 0xd0 || marker > 0xd8);
}

/**
 * Walks the segments, because an EXIF thumbnail has an end marker of its own and a motion photo has
 * a video after the real one.
 */
function isJpegComplete(bytes: Uint8Array): boolean {
  let offset = 0;
  while (offset !== -1) {
    const marker = readUint(bytes, offset + 1, 1);
    if (marker === JPEG_END_OF_IMAGE) return true;
    offset += hasSegmentLength(marker) ? 2 + readUint(bytes, offset + 2, 2) : 1;
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset);
  }
  return false;
}

function isPngComplete(bytes: Uint8Array): boolean {
  // A chunk is its data plus 12 bytes of length, type and checksum.
  for (let offset = 8; offset < bytes.length; offset += 12 + readUint(bytes, offset, 4)) {
    if (readLatin1(bytes, offset + 4, 4) === 'IEND') return true;
  }
  return false;
}

function getGifPaletteLength(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function isGifComplete(bytes: Uint8Array): boolean {
  let offset = 13 + getGifPaletteLength(readUint(bytes, 10, 1));
  while (offset < bytes.length) {
    if (bytes[offset] === GIF_TRAILER) return true;
    // An image or an extension is a header, then length-prefixed blocks up to an empty one.
    const isImage = bytes[offset] === GIF_IMAGE_DESCRIPTOR;
    offset += isImage ? 11 + getGifPaletteLength(readUint(bytes, offset + 9, 1)) : 2;
    while (bytes[offset] !== 0) offset += 1 + readUint(bytes, offset, 1);
    offset += 1;
  }
  return false;
}

function isWebpComplete(bytes: Uint8Array): boolean {
  const riffBodyLength = createDataView(bytes).getUint32(4, true);
  return 8 + riffBodyLength <= bytes.length;
}

function isHeifComplete(bytes: Uint8Array): boolean {
  const imageBoxes = parseBoxes(bytes, 0).filter(({ type }) => type === 'meta' || type === 'mdat');
  return imageBoxes.length > 0 && imageBoxes.every((box) => !box.isTruncated);
}

const CHECKS_BY_CONTENT_TYPE: Record<PhotoType, (bytes: Uint8Array) => boolean> = {
  'image/jpeg': isJpegComplete,
  'image/png': isPngComplete,
  'image/gif': isGifComplete,
  'image/webp': isWebpComplete,
  'image/avif': isHeifComplete,
  'image/heic': isHeifComplete,
};

/** Detects a truncated photo, which decoders would draw in part without reporting an error. */
export function isPhotoComplete(bytes: Uint8Array, contentType: PhotoType): boolean {
  try {
    return CHECKS_BY_CONTENT_TYPE[contentType](bytes);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}
