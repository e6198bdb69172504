import { getMembershipId } from '@/lib/domain/documentIds';
import type { InviteRejection } from '@/lib/domain/operations';
import { getPeopleCapacity } from '@/lib/domain/plans';
import { routes } from '@/lib/domain/routes';
import { isolateName } from '@/lib/domain/text';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Invite } from '@/lib/schemas/invite';
import type { User } from '@/lib/schemas/user';
import { requireUser } from '../access';
import type { OperationHandler, ServerContext } from '../context';
import { getReference, readDocument, runTransaction } from '../database';
import { logNotificationFailure, sendNotification } from '../notifications/sendNotification';
import { createMembership } from './memberships';

interface OpenInvite {
  outcome: 'open';
  invite: Invite;
  fixation: Fixation;
  owner: User;
}

/** Checks membership before validity, so a member can reopen the link that they joined with. */
async function inspectInvite(
  context: ServerContext,
  guest: User,
  token: string,
): Promise<OpenInvite | InviteRejection> {
  const invite = await readDocument(context, 'invites', token);
  const fixation = invite && (await readDocument(context, 'fixations', invite.fixationId));
  if (!invite || !fixation) return { outcome: 'invalid' };
  if (fixation.memberIds.includes(guest.id))
    return { outcome: 'already-member', fixationId: fixation.id };
  const isOpen = invite.status === 'open' && invite.expiresAt > Date.now();
  if (!isOpen || fixation.archived) return { outcome: 'invalid' };
  const owner = await readDocument(context, 'users', fixation.ownerId);
  return owner ? { outcome: 'open', invite, fixation, owner } : { outcome: 'invalid' };
}

export const previewInvite: OperationHandler<'previewInvite'> = async (
  context,
  caller,
  { token },
) => {
  const result = await inspectInvite(context, await requireUser(context, caller), token);
  if (result.outcome !== 'open') return result;
  return {
    outcome: 'open',
    fixationName: result.fixation.name,
    templateKey: result.fixation.templateKey,
    ownerName: result.owner.displayName,
    role: result.invite.role,
  };
};

export const acceptInvite: OperationHandler<'acceptInvite'> = async (
  serverContext,
  caller,
  { token },
) => {
  const result = await runTransaction(serverContext, async (context) => {
    const guest = await requireUser(context, caller);
    const inspection = await inspectInvite(context, guest, token);
    if (inspection.outcome !== 'open') return inspection;

    const { invite, fixation, owner } = inspection;
    const noticeReference = getReference(
      context,
      'notices',
      getMembershipId(fixation.id, guest.id),
    );
    if (fixation.memberIds.length >= getPeopleCapacity(owner.plan)) {
      context.transaction.set(noticeReference, {
        userId: owner.id,
        fixationId: fixation.id,
        guestId: guest.id,
        guestName: guest.displayName,
        dismissed: false,
        createdAt: new Date(),
      });
      return { outcome: 'full', guest, invite, owner } as const;
    }

    context.transaction.delete(noticeReference);
    context.transaction.update(getReference(context, 'invites', token), { status: 'accepted' });
    createMembership(context, fixation.id, guest, invite.role);
    return { outcome: 'joined', fixationId: fixation.id } as const;
  });
  if (result.outcome !== 'full') return result;

  const { guest, invite, owner } = result;
  await sendNotification(serverContext, [owner.id], invite.fixationId, {
    id: `invite_${invite.requestId}_${guest.id}`,
    topic: 'invites',
    senderId: guest.id,
    title: 'An invite was refused',
    body: `${isolateName(guest.displayName)} couldn't join because the fixation is full.`,
    link: routes.members(invite.fixationId),
  }).catch(logNotificationFailure);
  return { outcome: 'full' };
};
