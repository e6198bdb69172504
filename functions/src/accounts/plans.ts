import { findExceededLimits, measureUsage, PLANS, RENEWAL_GRACE_MS } from '@/lib/domain/plans';
import type { Plan, PlanLimit, User } from '@/lib/schemas/user';
import type { ServerContext } from '../context';
import {
  buildQuery,
  getReference,
  processDocuments,
  readDocument,
  readDocuments,
  runTransaction,
  type TransactionContext,
} from '../database';

const LAPSE_CONCURRENCY = 10;

/** Only a lowered limit starts a block: inheriting a fixation can exceed a limit without one. */
async function computeExceededLimits(
  context: ServerContext,
  user: User,
  plan: Plan,
): Promise<PlanLimit[]> {
  const ownedFixations = await readDocuments(context, 'fixations', { ownerId: user.id });
  return findExceededLimits(plan, measureUsage(ownedFixations, user.storageUsedBytes)).filter(
    (limit) =>
      user.exceededLimits.includes(limit) ||
      PLANS[plan].limits[limit] < PLANS[user.plan].limits[limit],
  );
}

async function writePlan(
  context: TransactionContext,
  user: User,
  plan: Plan,
  renewsAt: number | null,
): Promise<void> {
  const exceededLimits = await computeExceededLimits(context, user, plan);
  const planRenewsAt = plan === 'free' || renewsAt === null ? null : new Date(renewsAt);
  context.transaction.update(getReference(context, 'users', user.id), {
    plan,
    planRenewsAt,
    exceededLimits,
  });
}

/** Records a purchase, renewal or cancellation. A billing adapter calls it after verifying one. */
export function changePlan(
  serverContext: ServerContext,
  userId: string,
  plan: Plan,
  renewsAt: number | null,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const user = await readDocument(context, 'users', userId);
    if (user) await writePlan(context, user, plan, renewsAt);
  });
}

/** Removes from `exceededLimits` each limit that usage no longer exceeds. */
export function refreshExceededLimits(serverContext: ServerContext, userId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const user = await readDocument(context, 'users', userId);
    if (!user || user.exceededLimits.length === 0) return;
    const exceededLimits = await computeExceededLimits(context, user, user.plan);
    if (exceededLimits.length === user.exceededLimits.length) return;
    context.transaction.update(getReference(context, 'users', userId), { exceededLimits });
  });
}

export function endLapsedPlans(serverContext: ServerContext, now: number): Promise<void> {
  const cutoff = now - RENEWAL_GRACE_MS;
  const endPlan = (userId: string): Promise<void> =>
    runTransaction(serverContext, async (context) => {
      // A renewal may have arrived since the query.
      const user = await readDocument(context, 'users', userId);
      if (user && user.planRenewsAt !== null && user.planRenewsAt <= cutoff)
        await writePlan(context, user, 'free', null);
    });
  const lapsedUsers = buildQuery(serverContext, 'users').where(
    'planRenewsAt',
    '<=',
    new Date(cutoff),
  );
  return processDocuments(lapsedUsers, endPlan, LAPSE_CONCURRENCY);
}
