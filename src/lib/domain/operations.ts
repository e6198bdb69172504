import * as z from 'zod/v3';
import { idSchema, nameSchema, timeZoneSchema } from '@/lib/schemas/common';
import { inviteTokenSchema } from '@/lib/schemas/invite';
import { LIMITS } from '@/lib/schemas/limits';
import { mediaFileSchema, mediaParentSchema } from '@/lib/schemas/media';
import { guestRoleSchema, type GuestRole } from '@/lib/schemas/membership';
import { signUpProfileSchema } from '@/lib/schemas/signUp';
import { submittedLogTypesSchema } from './logTypes';
import { TEMPLATE_KEYS } from './templates';

/** One callable serves every operation, so that they all share its warm instances. */
export const CALLABLE_NAME = 'api';

/** Each photo or video is stored with a thumbnail. */
export const MAX_FILES_PER_REQUEST = 2 * LIMITS.mediaPerMoment;

const noInput = z.strictObject({});
const fixationInput = z.strictObject({ fixationId: idSchema });
const memberInput = fixationInput.extend({ userId: idSchema });
const tokenInput = z.strictObject({ token: inviteTokenSchema });

/** The input of each server operation. Forms and the server validate with the same schema. */
export const OPERATION_INPUTS = {
  completeSignUp: z.strictObject({
    ...signUpProfileSchema.shape,
    timeZone: timeZoneSchema,
  }),
  previewAccountDeletion: noInput,
  deleteAccount: noInput,
  listRetainedContent: noInput,
  removeRetainedContent: fixationInput,

  createFixation: fixationInput.extend({
    name: nameSchema,
    templateKey: z.enum(TEMPLATE_KEYS).nullable(),
    logTypes: submittedLogTypesSchema,
  }),
  updateLogTypes: fixationInput.extend({ logTypes: submittedLogTypesSchema }),
  deleteFixation: fixationInput.extend({ typedName: z.string().max(1_000) }),

  createInvite: fixationInput.extend({ requestId: idSchema, role: guestRoleSchema }),
  revokeInvite: tokenInput,
  previewInvite: tokenInput,
  acceptInvite: tokenInput,

  changeRole: memberInput.extend({ role: guestRoleSchema }),
  removeMember: memberInput,
  leaveFixation: fixationInput,

  deleteContent: z.strictObject({
    collection: z.enum(['moments', 'comments', 'messages', 'reactions']),
    id: z.string().regex(/^[A-Za-z0-9-]{1,128}(_[A-Za-z0-9-]{1,128})?$/),
  }),

  reserveMedia: z.strictObject({
    fixationId: idSchema.nullable(),
    parent: mediaParentSchema,
    files: z
      .array(
        mediaFileSchema.refine(({ kind, bytes }) => kind === 'video' || bytes <= LIMITS.photoBytes),
      )
      .min(1)
      .max(MAX_FILES_PER_REQUEST)
      .refine((files) => new Set(files.map(({ id }) => id)).size === files.length),
  }),
  releaseMedia: z.strictObject({ fileIds: z.array(idSchema).min(1).max(MAX_FILES_PER_REQUEST) }),
};

export type OperationName = keyof typeof OPERATION_INPUTS;
export type OperationInput<Name extends OperationName> = z.infer<(typeof OPERATION_INPUTS)[Name]>;

export type InviteRejection =
  { outcome: 'invalid' } | { outcome: 'already-member'; fixationId: string };

export interface StoredContent {
  momentCount: number;
  commentCount: number;
  messageCount: number;
  bytes: number;
}

/** What a user still stores in a fixation that they have left. */
export interface RetainedContent extends StoredContent {
  fixationId: string;
  fixationName: string;
}

export interface AccountDeletionPreview extends StoredContent {
  /** `heirName` is null for a fixation that is deleted with the account. */
  ownedFixations: { id: string; name: string; heirName: string | null }[];
}

interface OperationResults {
  previewAccountDeletion: AccountDeletionPreview;
  listRetainedContent: RetainedContent[];
  createInvite: { token: string };
  previewInvite:
    | InviteRejection
    | {
        outcome: 'open';
        fixationName: string;
        templateKey: string | null;
        ownerName: string;
        role: GuestRole;
      };
  acceptInvite: InviteRejection | { outcome: 'joined'; fixationId: string } | { outcome: 'full' };
}

export type OperationResult<Name extends OperationName> = Name extends keyof OperationResults
  ? OperationResults[Name]
  : void;
