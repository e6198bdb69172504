import { customAlphabet } from 'nanoid';
import { DAY_MS } from '@/lib/domain/days';
import { AppError } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/schemas/limits';
import { assertAccess, assertNotArchived, assertNotOverLimit, requireOwner } from '../access';
import type { OperationHandler, ServerContext } from '../context';
import {
  buildQuery,
  countDocuments,
  getReference,
  readDocument,
  readDocuments,
  readPages,
  runTransaction,
} from '../database';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** 125 random bits. Letters and digits only, because chat apps cut `_` and `-` off a link's end. */
const generateToken = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  21,
);

export const createInvite: OperationHandler<'createInvite'> = (
  serverContext,
  caller,
  { fixationId, requestId, role },
) =>
  runTransaction(serverContext, async (context) => {
    const { user, fixation } = await requireOwner(context, caller, fixationId);
    const [existingInvite] = await readDocuments(context, 'invites', { fixationId, requestId });
    if (existingInvite) return { token: existingInvite.token };

    assertNotArchived(fixation);
    assertNotOverLimit(user);
    const openInvites = buildQuery(context, 'invites', { fixationId, status: 'open' }).where(
      'expiresAt',
      '>',
      new Date(),
    );
    if ((await countDocuments(context, openInvites)) >= LIMITS.openInvitesPerFixation)
      throw new AppError('invite-limit');

    const token = generateToken();
    context.transaction.create(getReference(context, 'invites', token), {
      token,
      requestId,
      fixationId,
      role,
      createdBy: user.id,
      expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS),
      status: 'open',
    });
    return { token };
  });

export const revokeInvite: OperationHandler<'revokeInvite'> = (serverContext, caller, { token }) =>
  runTransaction(serverContext, async (context) => {
    const invite = await readDocument(context, 'invites', token);
    assertAccess(invite);
    await requireOwner(context, caller, invite.fixationId);
    if (invite.status === 'open')
      context.transaction.update(getReference(context, 'invites', token), { status: 'revoked' });
  });

/** Only updates `status`. Acceptance compares `expiresAt` itself. */
export async function expireInvites(context: ServerContext, now: number): Promise<void> {
  const query = buildQuery(context, 'invites', { status: 'open' }).where(
    'expiresAt',
    '<=',
    new Date(now),
  );
  for await (const page of readPages(query)) {
    await Promise.all(page.map(({ ref }) => ref.update({ status: 'expired' })));
  }
}
