/** Maps text that differs only in letter case or Unicode form to one string. */
export function foldCase(text: string): string {
  // The round trip through upper case also unifies ß with ss and final sigma with sigma.
  return text
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i')
    .normalize('NFC');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function areNamesEqual(first: string, second: string): boolean {
  return foldCase(collapseWhitespace(first)) === foldCase(collapseWhitespace(second));
}

/** The size of `value` as UTF-8 JSON. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** A stable 32-bit FNV-1a hash. Not for security. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Whether the first letter of `text` is in a right-to-left script, such as Hebrew or Arabic. */
export function isRightToLeft(text: string): boolean {
  return /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/.test(text);
}

/** Keeps a right-to-left `name` from reversing the English sentence that it is part of. */
export function isolateName(name: string): string {
  // A left-to-right mark, then the name between a right-to-left isolate and its terminator.
  return isRightToLeft(name) ? `\u200e\u2067${name}\u2069` : name;
}
