import * as z from 'zod/v3';
import { idSchema } from './common';
import { logTypeSchema } from './logType';
import { mediaFileSchema } from './media';
import { momentContentSchema, occurrenceSchema } from './moment';

export const DRAFT_FORMAT_VERSION = 1;

/** The editor's state. It holds text as typed, whether or not that text is valid. */
const momentFormSchema = z.object({
  /** The values at the last Save, or those of the stored moment. */
  savedValues: z.record(z.string(), z.unknown()),
  /** The input state of each field changed since then, by log type id. */
  inputs: z.record(z.string(), z.unknown()),
  tags: z.array(z.string()),
  tagText: z.string(),
  /** Null means the time of Save. */
  occurrence: occurrenceSchema.nullable(),
  /** The capture time of a picked photo, offered as the moment's date. */
  suggestedOccurrence: occurrenceSchema.nullable(),
});
export type MomentForm = z.infer<typeof momentFormSchema>;

/** What the user last saved. The outbox sends this and never the form. */
const submissionSchema = z.object({
  revision: idSchema,
  content: momentContentSchema,
  savedAt: z.number(),
  /** The error code that stopped automatic retries, or null while the draft is queued. */
  blockedBy: z.string().nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const draftSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  /** Also the id of the moment's document. */
  id: idSchema,
  userId: idSchema,
  fixationId: idSchema,
  /** A copy, so that the draft stays readable after access to the fixation ends. */
  logTypes: z.array(logTypeSchema),
  /** Unsaved changes, or null when there are none. */
  form: momentFormSchema.nullable(),
  submission: submissionSchema.nullable(),
  /** The revision of the stored moment that this draft edits. Null for a new moment. */
  baseRevision: idSchema.nullable(),
  /** Earlier submissions of this draft. After a lost reply, the server may hold any of them. */
  supersededRevisions: z.array(idSchema),
  /** The prepared files that the device stores for this draft. */
  files: z.array(mediaFileSchema),
  /** Files for which a reservation was requested, and which must be released if unused. */
  reservedFileIds: z.array(idSchema),
  /** Files that an earlier submission attached to the moment, which need no second upload. */
  sentFileIds: z.array(idSchema).default([]),
  updatedAt: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;
