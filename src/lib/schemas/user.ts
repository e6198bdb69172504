import * as z from 'zod/v3';
import { idSchema, instantSchema, monthSchema, timeZoneSchema } from './common';

export const planSchema = z.enum(['free', 'hobby', 'enthusiast', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const planLimitSchema = z.enum(['fixations', 'people', 'logTypes', 'storage']);
export type PlanLimit = z.infer<typeof planLimitSchema>;

const notificationSettingsSchema = z.object({
  moments: z.boolean(),
  comments: z.boolean(),
  reactions: z.boolean(),
  chat: z.boolean(),
  invites: z.boolean(),
  highlights: z.boolean(),
});
export type NotificationTopic = keyof z.infer<typeof notificationSettingsSchema>;

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarId: idSchema.nullable(),
  timeZone: timeZoneSchema,
  notificationSettings: notificationSettingsSchema,
  plan: planSchema,
  planRenewsAt: instantSchema.nullable(),
  storageUsedBytes: z.number(),
  /** The limits that a downgrade left exceeded. Creation is blocked until this is empty. */
  exceededLimits: z.array(planLimitSchema),
  referralCode: z.string(),
  referredBy: idSchema.nullable(),
  nextHighlightAt: instantSchema,
  /** The months that have had a card. A listed month with no card was deleted by the user. */
  highlightMonths: z.array(monthSchema),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
