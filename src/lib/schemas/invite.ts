import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';
import { guestRoleSchema } from './membership';

export const inviteTokenSchema = z.string().regex(/^[A-Za-z0-9]{21}$/);

export const inviteSchema = z.object({
  id: inviteTokenSchema,
  token: inviteTokenSchema,
  /** The client-generated id that makes `createInvite` idempotent. */
  requestId: idSchema,
  fixationId: idSchema,
  role: guestRoleSchema,
  createdBy: idSchema,
  expiresAt: instantSchema,
  status: z.enum(['open', 'accepted', 'revoked', 'expired']),
});
export type Invite = z.infer<typeof inviteSchema>;
