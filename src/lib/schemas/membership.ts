import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

export const guestRoleSchema = z.enum(['editor', 'viewer']);
export type GuestRole = z.infer<typeof guestRoleSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  fixationId: idSchema,
  userId: idSchema,
  role: z.enum(['owner', ...guestRoleSchema.options]),
  displayName: z.string(),
  avatarId: idSchema.nullable(),
  joinedAt: instantSchema,
  momentsReadAt: instantSchema,
  chatReadAt: instantSchema,
  muted: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;
export type Role = Membership['role'];

/** Names the author of content that stays after they have left a fixation. */
export const formerMemberSchema = z.object({
  id: z.string(),
  fixationId: idSchema,
  /** The name at the time of leaving: later names are private to the remaining members. */
  fixationName: z.string(),
  userId: idSchema,
  displayName: z.string(),
  leftAt: instantSchema,
});
export type FormerMember = z.infer<typeof formerMemberSchema>;
