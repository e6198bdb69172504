import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';
import { LIMITS } from './limits';

const mediaKindSchema = z.enum(['photo', 'video']);
const pixelCountSchema = z.number().int().positive().max(100_000);

/** What a list needs to draw a photo or video without reading its `media` document. */
export const mediaRefSchema = z.object({
  id: idSchema,
  thumbnailId: idSchema,
  kind: mediaKindSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
  durationSec: z.number().finite().nonnegative().nullable(),
  /** A base64 ThumbHash, drawn while the thumbnail loads. */
  placeholder: z.string().base64().max(64).nullable(),
});
export type MediaRef = z.infer<typeof mediaRefSchema>;

/** One stored file. A photo and its thumbnail are two files. */
export const mediaFileSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  contentType: z.enum(['image/jpeg', 'video/mp4', 'video/quicktime', 'video/webm']),
  bytes: z.number().int().positive().max(LIMITS.videoBytes),
  width: pixelCountSchema,
  height: pixelCountSchema,
  durationSec: z.number().nonnegative().max(LIMITS.videoSeconds).nullable(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** `id` identifies a moment, a message, a fixation (for a cover) or a user (for an avatar). */
export const mediaParentSchema = z.object({
  kind: z.enum(['moment', 'message', 'cover', 'avatar']),
  id: idSchema,
});
export type MediaParent = z.infer<typeof mediaParentSchema>;

export const mediaSchema = mediaFileSchema.extend({
  ownerId: idSchema,
  /** Null for an avatar. */
  fixationId: idSchema.nullable(),
  parent: mediaParentSchema,
  path: z.string(),
  /** `ready` once the parent refers to the file; `failed` from the start of its removal. */
  status: z.enum(['uploading', 'ready', 'failed']),
  createdAt: instantSchema,
});
export type Media = z.infer<typeof mediaSchema>;
