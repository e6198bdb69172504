import { LIMITS } from '@/lib/schemas/limits';
import type { ErrorCode } from './errors';
import { collapseWhitespace, foldCase } from './text';

/** The tag as it is stored and shown: the author's letter case, without a leading `#`. */
function cleanTag(text: string): string {
  return collapseWhitespace(text.normalize('NFC').replace(/^[\s#＃]+/, ''));
}

/** Two tags are the same tag when their keys are equal. */
export function getTagKey(tag: string): string {
  return foldCase(cleanTag(tag));
}

export function deduplicateTags(tags: string[]): string[] {
  const keys = tags.map(getTagKey);
  return tags.filter((tag, index) => keys[index] !== '' && keys.indexOf(getTagKey(tag)) === index);
}

export const TAG_SEPARATOR_PATTERN = /[,，、،\n]/;

/** Appends the tags in `typedText`, which commas or ` #` separate. */
export function appendTags(tags: string[], typedText: string): string[] {
  const typedTags = typedText.replace(/\s[#＃]/g, ',').split(TAG_SEPARATOR_PATTERN);
  return deduplicateTags([...tags, ...typedTags.map(cleanTag)]);
}

export function findTagsError(tags: string[]): ErrorCode | null {
  if (tags.some((tag) => tag.length > LIMITS.tagLength)) return 'tag-too-long';
  return tags.length > LIMITS.tagsPerMoment ? 'too-many-tags' : null;
}
