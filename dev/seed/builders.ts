// Builds data through the server's own operations, for the demo, the tests and the benchmark.
import { randomUUID } from 'node:crypto';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import { createTemplateLogTypes } from '@/lib/domain/logTypes';
import { buildSearchTerms } from '@/lib/domain/search';
import { getTemplate, type TemplateKey } from '@/lib/domain/templates';
import { createOccurrence } from '@/lib/domain/timeZones';
import type { LogType } from '@/lib/schemas/logType';
import type { GuestRole } from '@/lib/schemas/membership';
import { completeSignUp } from '../../functions/src/accounts/completeSignUp';
import type { Caller, ServerContext } from '../../functions/src/context';
import { createFixation } from '../../functions/src/fixations/fixationOperations';
import { acceptInvite } from '../../functions/src/members/acceptInvite';
import { createInvite } from '../../functions/src/members/manageInvites';

export function createCaller(userId: string): Caller {
  return { userId, authenticatedAt: Date.now() };
}

interface AccountSeed {
  email: string;
  password: string;
  displayName: string;
  timeZone: string;
}

/** Resolves to the new user's id. */
export async function seedAccount(
  context: ServerContext,
  { email, password, displayName, timeZone }: AccountSeed,
): Promise<string> {
  const { uid } = await context.auth.createUser({ email, password });
  await completeSignUp(context, createCaller(uid), { displayName, timeZone, referralCode: '' });
  return uid;
}

export interface SeededFixation {
  id: string;
  ownerId: string;
  name: string;
  logTypes: LogType[];
}

export async function seedFixation(
  context: ServerContext,
  ownerId: string,
  templateKey: TemplateKey | null,
  { name = getTemplate(templateKey).title, logTypes = createTemplateLogTypes(templateKey) } = {},
): Promise<SeededFixation> {
  const id = randomUUID();
  await createFixation(context, createCaller(ownerId), {
    fixationId: id,
    name,
    templateKey,
    logTypes,
  });
  return { id, ownerId, name, logTypes };
}

export function seedInvite(
  context: ServerContext,
  fixation: SeededFixation,
  role: GuestRole,
): Promise<{ token: string }> {
  return createInvite(context, createCaller(fixation.ownerId), {
    fixationId: fixation.id,
    requestId: randomUUID(),
    role,
  });
}

export async function seedMember(
  context: ServerContext,
  fixation: SeededFixation,
  userId: string,
  role: GuestRole,
): Promise<void> {
  const invite = await seedInvite(context, fixation, role);
  const { outcome } = await acceptInvite(context, createCaller(userId), invite);
  if (outcome !== 'joined')
    throw new Error(`acceptInvite for userId ${userId} returned outcome ${outcome}`);
}

export interface MomentSeed {
  authorId: string;
  values: Record<string, unknown>;
  tags?: string[];
  occurredAt?: number;
  timeZone?: string;
}

/** The document that the app would have written for a moment saved at `occurredAt`. */
export function buildMomentDocument(
  { id: fixationId, logTypes }: Pick<SeededFixation, 'id' | 'logTypes'>,
  { authorId, values, tags = [], occurredAt = Date.now(), timeZone = 'UTC' }: MomentSeed,
): Record<string, unknown> {
  return {
    ...createOccurrence(occurredAt, timeZone),
    fixationId,
    authorId,
    values,
    tags,
    occurredAt: new Date(occurredAt),
    mediaIds: listMediaRefs(readFields(logTypes, values)).map(({ id }) => id),
    searchTerms: buildSearchTerms(logTypes, { authorId, values, tags }),
    revision: randomUUID(),
    createdAt: new Date(occurredAt),
    editedAt: null,
  };
}
