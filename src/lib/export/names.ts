import { foldCase } from '@/lib/domain/text';

/** In code points. At up to 4 bytes each, an archive's whole name stays within 255 bytes. */
const MAX_NAME_LENGTH = 48;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;

/** Keeps only the words of `text`, in any script, so the result is one valid path segment. */
export function convertToFileName(text: string): string {
  const words = text.normalize('NFC').match(WORD_PATTERN) ?? ['Untitled'];
  const name = Array.from(words.join('-')).slice(0, MAX_NAME_LENGTH).join('');
  return WINDOWS_DEVICE_PATTERN.test(name) ? `${name}_` : name;
}

/** Returns a function that numbers repeated names. Like most file systems, it ignores case. */
export function createNameAllocator(): (name: string) => string {
  const usedKeys = new Set<string>();
  return (name) => {
    let uniqueName = name;
    for (let suffix = 2; usedKeys.has(foldCase(uniqueName)); suffix += 1)
      uniqueName = `${name} (${suffix})`;
    usedKeys.add(foldCase(uniqueName));
    return uniqueName;
  };
}
