import { readLatin1, readUint, type ByteReader } from './bytes';

/** A box of the ISO base media format (MP4, MOV, HEIC, AVIF). Offsets are from the file's start. */
export interface BoxHeader {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
  /** The declared size is invalid or passes the end of the parent, to which `end` is then set. */
  isTruncated: boolean;
}

export interface Box extends BoxHeader {
  body: Uint8Array;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_PARENT_END = 0;
const SIZE_IN_LARGE_HEADER = 1;
/** Far above the sample tables of a video of several hours. */
const MAX_LOADED_BOX_BYTES = 64_000_000;

function parseBoxHeader(bytes: Uint8Array, start: number, parentEnd: number): BoxHeader {
  const sizeField = readUint(bytes, 0, 4);
  const isLarge = sizeField === SIZE_IN_LARGE_HEADER;
  const size = isLarge ? readUint(bytes, 8, 8) : sizeField;
  const bodyStart = start + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const declaredEnd = size === SIZE_TO_PARENT_END ? parentEnd : start + size;
  const isTruncated = declaredEnd < bodyStart || declaredEnd > parentEnd;
  const end = isTruncated ? parentEnd : declaredEnd;
  return { type: readLatin1(bytes, 4, 4), start, bodyStart, end, isTruncated };
}

/** Parses the sibling boxes in `bytes`, which start at `fileOffset` in their file. */
export function parseBoxes(bytes: Uint8Array, fileOffset: number): Box[] {
  const boxes: Box[] = [];
  const end = fileOffset + bytes.length;
  let start = fileOffset;
  while (start + HEADER_BYTES <= end) {
    const header = parseBoxHeader(bytes.subarray(start - fileOffset), start, end);
    const body = bytes.subarray(header.bodyStart - fileOffset, header.end - fileOffset);
    boxes.push({ ...header, body });
    start = header.end;
  }
  return boxes;
}

export async function readTopLevelHeaders(reader: ByteReader): Promise<BoxHeader[]> {
  const headers: BoxHeader[] = [];
  let start = 0;
  while (start + HEADER_BYTES <= reader.size) {
    const bytes = await reader.readBytes(start, LARGE_HEADER_BYTES);
    const header = parseBoxHeader(bytes, start, reader.size);
    headers.push(header);
    start = header.end;
  }
  return headers;
}

export async function loadBox(reader: ByteReader, header: BoxHeader): Promise<Box> {
  const length = header.end - header.bodyStart;
  if (length > MAX_LOADED_BOX_BYTES) {
    throw new Error(`Box ${header.type} has ${length} bytes, above ${MAX_LOADED_BOX_BYTES}`);
  }
  return { ...header, body: await reader.readBytes(header.bodyStart, length) };
}

export function listChildren(parent: Box): Box[] {
  return parseBoxes(parent.body, parent.bodyStart);
}

export function findChildren(parent: Box, type: string): Box[] {
  return listChildren(parent).filter((child) => child.type === type);
}

/** Follows the box types in `path` down from `root`, and throws if one is missing. */
export function getDescendant(root: Box, ...path: string[]): Box {
  return path.reduce((parent, type) => {
    const [child] = findChildren(parent, type);
    if (!child) throw new Error(`Box ${parent.type} has no ${type} box`);
    return child;
  }, root);
}
