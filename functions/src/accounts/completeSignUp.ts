import { customAlphabet } from 'nanoid';
import { getMonth } from '@/lib/domain/days';
import { AppError } from '@/lib/domain/errors';
import { getHighlightDueAt } from '@/lib/domain/highlights';
import {
  normalizeReferralCode,
  REFERRAL_ALPHABET,
  REFERRAL_CODE_LENGTH,
} from '@/lib/domain/referrals';
import { getLocalDateTime } from '@/lib/domain/timeZones';
import { createTree } from '@/lib/domain/tree';
import type { User } from '@/lib/schemas/user';
import type { OperationHandler, ServerContext } from '../context';
import { getReference, readDocument, readDocuments, runTransaction } from '../database';
import { getJobId } from '../deletion/startDeletion';

const generateReferralCode = customAlphabet(REFERRAL_ALPHABET, REFERRAL_CODE_LENGTH);

async function findUserByReferralCode(
  context: ServerContext,
  referralCode: string,
): Promise<User | null> {
  if (referralCode.length !== REFERRAL_CODE_LENGTH) return null;
  return (await readDocuments(context, 'users', { referralCode }))[0] ?? null;
}

async function generateUnusedReferralCode(context: ServerContext): Promise<string> {
  const referralCode = generateReferralCode();
  return (await findUserByReferralCode(context, referralCode))
    ? generateUnusedReferralCode(context)
    : referralCode;
}

/** Stops the still-valid token of a deleted account from creating the account again. */
async function assertAccountNotDeleted(context: ServerContext, userId: string): Promise<void> {
  // The job removes the login before it removes itself, so in this order one check must fail.
  const job = await readDocument(context, 'jobs', getJobId({ kind: 'account', userId }));
  const { users: logins } = await context.auth.getUsers([{ uid: userId }]);
  if (job || logins.length === 0) throw new AppError('account-deleted');
}

export const completeSignUp: OperationHandler<'completeSignUp'> = (
  serverContext,
  { userId },
  input,
) =>
  runTransaction(serverContext, async (context) => {
    const typedCode = normalizeReferralCode(input.referralCode);
    const existingUser = await readDocument(context, 'users', userId);
    // Codes never change, so they are read outside the transaction and lock no other user.
    const referrer = await findUserByReferralCode(serverContext, typedCode);
    if (referrer?.id === userId) throw new AppError('referral-own');
    if (existingUser) {
      const isRetry = typedCode === '' || referrer?.id === existingUser.referredBy;
      if (!isRetry) throw new AppError('referral-too-late');
      return;
    }
    await assertAccountNotDeleted(context, userId);
    if (typedCode !== '' && !referrer) throw new AppError('referral-unknown');

    const referralCode = await generateUnusedReferralCode(serverContext);
    const currentMonth = getMonth(getLocalDateTime(Date.now(), input.timeZone));
    context.transaction.create(getReference(context, 'trees', userId), createTree(userId));
    context.transaction.create(getReference(context, 'users', userId), {
      displayName: input.displayName,
      avatarId: null,
      timeZone: input.timeZone,
      notificationSettings: {
        moments: true,
        comments: true,
        reactions: true,
        chat: true,
        invites: true,
        highlights: true,
      },
      plan: 'free',
      planRenewsAt: null,
      storageUsedBytes: 0,
      exceededLimits: [],
      referralCode,
      referredBy: referrer?.id ?? null,
      nextHighlightAt: new Date(getHighlightDueAt(currentMonth, input.timeZone)),
      highlightMonths: [],
      createdAt: new Date(),
    });
  });
