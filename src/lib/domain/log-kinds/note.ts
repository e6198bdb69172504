import * as z from 'zod/v3';
import { hasMaxCharacters } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';
import { convertMarkdownToText } from '../markdown';
import { collapseWhitespace } from '../text';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

/** A card shows three lines at most, so the rest of a long note is not parsed for it. */
const SUMMARY_SOURCE_LENGTH = 600;

const valueSchema = z
  .string()
  .min(1)
  .refine(hasMaxCharacters(LIMITS.noteLength), 'A note can have up to 20,000 characters.');

export const noteRules: KindRules<object, string, string> = {
  title: 'Note',
  description: 'Text with bold, lists and links',
  configSchema: z.object({}),
  valueSchema,
  inputSchema: z.string(),
  createInput: (value) => value ?? '',
  parseInput: (input) =>
    input.trim() === '' ? BLANK_INPUT : validateInput(valueSchema, input.trim()),
  summarizeValue: (value) =>
    collapseWhitespace(convertMarkdownToText(value.slice(0, SUMMARY_SOURCE_LENGTH))),
  exportValue: (value) => value,
  getSearchText: (value) => convertMarkdownToText(value),
};
