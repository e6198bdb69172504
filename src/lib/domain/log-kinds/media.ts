import * as z from 'zod/v3';
import { LIMITS } from '@/lib/schemas/limits';
import { mediaRefSchema, type MediaRef } from '@/lib/schemas/media';
import { describeErrorCode } from '../errors';
import { formatCount } from '../formatting';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

const inputSchema = z.array(mediaRefSchema);
const valueSchema = inputSchema
  .min(1)
  .max(LIMITS.mediaPerMoment, describeErrorCode('too-many-media'));

function summarizeMedia(mediaRefs: MediaRef[]): string {
  const videoCount = mediaRefs.filter(({ kind }) => kind === 'video').length;
  const photoCount = mediaRefs.length - videoCount;
  return [
    photoCount && formatCount(photoCount, 'photo'),
    videoCount && formatCount(videoCount, 'video'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const mediaRules: KindRules<object, MediaRef[], MediaRef[]> = {
  title: 'Photos and videos',
  description: 'From the camera or the library',
  configSchema: z.object({}),
  valueSchema,
  inputSchema,
  createInput: (value) => value ?? [],
  parseInput: (input) => (input.length === 0 ? BLANK_INPUT : validateInput(valueSchema, input)),
  summarizeValue: summarizeMedia,
  exportValue: summarizeMedia,
};
