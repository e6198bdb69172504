import { readLatin1, readUint, type ByteReader } from './bytes';

export type PhotoType = `image/${'jpeg' | 'png' | 'webp' | 'gif' | 'avif' | 'heic'}`;
export type VideoType = `video/${'mp4' | 'quicktime' | 'webm'}`;

type MediaFormat =
  { kind: 'photo'; contentType: PhotoType } | { kind: 'video'; contentType: VideoType };

const HEADER_BYTES = 128;
const AVIF_BRANDS = ['avif', 'avis'];
const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];
const CANON_RAW_BRAND = 'crx ';
const QUICKTIME_BRAND = 'qt  ';
/** A QuickTime file that predates `ftyp` starts with one of these boxes. */
const LEGACY_QUICKTIME_BOX_TYPES = ['moov', 'mdat', 'wide'];

function detectFormatByBrand(header: Uint8Array): MediaFormat | null {
  const boxEnd = Math.min(readUint(header, 0, 4), header.length);
  const brands: string[] = [];
  for (let offset = 8; offset < boxEnd; offset += 4) brands.push(readLatin1(header, offset, 4));

  // AVIF comes first because it also lists the generic HEIF brand `mif1`.
  if (brands.some((brand) => AVIF_BRANDS.includes(brand))) {
    return { kind: 'photo', contentType: 'image/avif' };
  }
  if (brands.some((brand) => HEIC_BRANDS.includes(brand))) {
    return { kind: 'photo', contentType: 'image/heic' };
  }
  if (brands[0] === CANON_RAW_BRAND) return null;
  if (brands[0] === QUICKTIME_BRAND) return { kind: 'video', contentType: 'video/quicktime' };
  return { kind: 'video', contentType: 'video/mp4' };
}

/** Identifies a file by its magic bytes, because names and MIME types are often wrong or missing. */
export async function detectFormat(reader: ByteReader): Promise<MediaFormat | null> {
  const header = await reader.readBytes(0, HEADER_BYTES);
  const text = readLatin1(header, 0, header.length);

  if (text.startsWith('\xff\xd8\xff')) return { kind: 'photo', contentType: 'image/jpeg' };
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return { kind: 'photo', contentType: 'image/png' };
  if (/^GIF8[79]a/.test(text)) return { kind: 'photo', contentType: 'image/gif' };
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) {
    return { kind: 'photo', contentType: 'image/webp' };
  }
  if (text.startsWith('\x1a\x45\xdf\xa3') && text.includes('webm')) {
    return { kind: 'video', contentType: 'video/webm' };
  }
  if (text.startsWith('ftyp', 4)) return detectFormatByBrand(header);
  if (text.startsWith('\0') && LEGACY_QUICKTIME_BOX_TYPES.includes(text.slice(4, 8))) {
    return { kind: 'video', contentType: 'video/quicktime' };
  }
  return null;
}
