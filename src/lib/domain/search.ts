import { LIMITS } from '@/lib/schemas/limits';
import type { LogKind, LogType } from '@/lib/schemas/logType';
import type { Moment } from '@/lib/schemas/moment';
import { getMeanRating, readFields, type Field } from './fields';
import { STAR_COUNTS } from './log-kinds/rating';
import { getTagKey } from './tags';
import { foldCase } from './text';

export interface SearchCriteria {
  text: string;
  tag: string | null;
  authorId: string | null;
  minimumRating: number | null;
}

type SearchableMoment = Pick<Moment, 'authorId' | 'values' | 'tags'>;

/** Replaces the text terms of a moment that has too many. Every text query includes it. */
const OVERFLOW_TERM = '*';
const MAX_PREFIX_LENGTH = 8;

/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors. */
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', æ: 'ae', œ: 'oe' };

/** Thai, Lao, Myanmar, Khmer, kana and Han: scripts that do not put spaces between words. */
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{323af}';
const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED_RANGES}]+`, 'gu');
const UNSPACED_START_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');
const TOKEN_PATTERN = /[\p{L}\p{N}\p{M}]+|[\u2600-\u27bf\u{1f300}-\u{1faff}]/gu;

/** Splits `text` into words, emoji and runs of unspaced script, without case or accents. */
function tokenizeText(text: string): string[] {
  const foldedText = foldCase(text)
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(/[øłđðæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(UNSPACED_RUN_PATTERN, ' $& ');
  return [...new Set(foldedText.match(TOKEN_PATTERN))];
}

function listCharacterPairs(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

function listIndexTerms(token: string): string[] {
  const characters = [...token];
  if (UNSPACED_START_PATTERN.test(token)) return [...characters, ...listCharacterPairs(characters)];
  return characters
    .slice(0, MAX_PREFIX_LENGTH)
    .map((_, index) => characters.slice(0, index + 1).join(''));
}

function listQueryTerms(token: string): string[] {
  const characters = [...token];
  return UNSPACED_START_PATTERN.test(token) && characters.length > 1
    ? listCharacterPairs(characters)
    : [characters.slice(0, MAX_PREFIX_LENGTH).join('')];
}

function listTokens(fields: Field[], tags: string[]): string[] {
  const texts = fields.map(({ rules, value }) => rules.getSearchText?.(value) ?? '');
  return tokenizeText([...texts, ...tags].join('\n'));
}

export function getKindTerm(kind: LogKind): string {
  return `kind:${kind}`;
}

function listFacetTerms(fields: Field[], moment: SearchableMoment): string[] {
  const rating = getMeanRating(fields) ?? 0;
  return [
    `author:${moment.authorId}`,
    ...moment.tags.map((tag) => `tag:${getTagKey(tag)}`),
    ...STAR_COUNTS.filter((stars) => stars <= rating).map((stars) => `rating:${stars}`),
    ...new Set(fields.map(({ logType }) => getKindTerm(logType.kind))),
  ];
}

function listRequiredFacetTerms({ tag, authorId, minimumRating }: SearchCriteria): string[] {
  return [
    ...(tag ? [`tag:${getTagKey(tag)}`] : []),
    ...(authorId ? [`author:${authorId}`] : []),
    ...(minimumRating ? [`rating:${minimumRating}`] : []),
  ];
}

/** The `searchTerms` field of a moment's document. */
export function buildSearchTerms(logTypes: LogType[], moment: SearchableMoment): string[] {
  const fields = readFields(logTypes, moment.values);
  const facetTerms = listFacetTerms(fields, moment);
  const textTerms = new Set(listTokens(fields, moment.tags).flatMap(listIndexTerms));
  const isOverflowing = facetTerms.length + textTerms.size > LIMITS.searchTermsPerMoment;
  return [...facetTerms, ...(isOverflowing ? [OVERFLOW_TERM] : textTerms)];
}

/**
 * Alternative `array-contains-any` operands. Each one alone selects a superset of the moments that
 * match `criteria`. The list is empty when `criteria` asks for nothing.
 */
export function listCandidateFilters(criteria: SearchCriteria): string[][] {
  const textTerms = new Set(tokenizeText(criteria.text).flatMap(listQueryTerms));
  return [
    ...[...textTerms]
      .sort((first, second) => second.length - first.length)
      .map((term) => [term, OVERFLOW_TERM]),
    ...listRequiredFacetTerms(criteria).map((term) => [term]),
  ];
}

export function matchesCriteria(
  logTypes: LogType[],
  moment: SearchableMoment,
  criteria: SearchCriteria,
): boolean {
  const fields = readFields(logTypes, moment.values);
  const facetTerms = listFacetTerms(fields, moment);
  const tokens = listTokens(fields, moment.tags);
  const containsToken = (queryToken: string): boolean =>
    UNSPACED_START_PATTERN.test(queryToken)
      ? tokens.some((token) => token.includes(queryToken))
      : tokens.some((token) => token.startsWith(queryToken));
  return (
    listRequiredFacetTerms(criteria).every((term) => facetTerms.includes(term)) &&
    tokenizeText(criteria.text).every(containsToken)
  );
}
