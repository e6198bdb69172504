import type { Fixation } from '@/lib/schemas/fixation';
import { LIMITS } from '@/lib/schemas/limits';
import type { LogType } from '@/lib/schemas/logType';
import type { Plan, PlanLimit, User } from '@/lib/schemas/user';
import { DAY_MS } from './days';
import type { ErrorCode } from './errors';

type PlanUsage = Record<PlanLimit, number>;

const GB = 1e9;
const UNLIMITED_COUNTS = { fixations: Infinity, people: Infinity, logTypes: Infinity };

/** The one table of plan limits. The server enforces it and the app displays it. */
export const PLANS: Record<Plan, { title: string; limits: PlanUsage }> = {
  free: { title: 'Free', limits: { fixations: 5, people: 5, logTypes: 10, storage: 2 * GB } },
  hobby: { title: 'Hobby', limits: { ...UNLIMITED_COUNTS, storage: 50 * GB } },
  enthusiast: { title: 'Enthusiast', limits: { ...UNLIMITED_COUNTS, storage: 500 * GB } },
  pro: { title: 'Pro', limits: { ...UNLIMITED_COUNTS, storage: 2000 * GB } },
};

/** How long a paid plan outlasts `planRenewsAt` without a renewal. */
export const RENEWAL_GRACE_MS = 7 * DAY_MS;

const ERROR_CODES_BY_LIMIT: Record<PlanLimit, ErrorCode> = {
  fixations: 'fixation-limit',
  people: 'people-limit',
  logTypes: 'log-type-limit',
  storage: 'storage-limit',
};

/** Whether an upgrade would resolve the error with this `code`. */
export function isPlanErrorCode(code: ErrorCode): boolean {
  return code === 'over-limit' || Object.values(ERROR_CODES_BY_LIMIT).includes(code);
}

/** Why `user`, who owns `ownedCount` fixations, cannot create another one, or null. */
export function findFixationLimitError(user: User, ownedCount: number): ErrorCode | null {
  if (user.exceededLimits.length > 0) return 'over-limit';
  return ownedCount >= PLANS[user.plan].limits.fixations ? 'fixation-limit' : null;
}

/** How many people, the owner included, fit in a fixation whose owner has `plan`. */
export function getPeopleCapacity(plan: Plan): number {
  return Math.min(PLANS[plan].limits.people, LIMITS.peoplePerFixation);
}

export function countActiveLogTypes(logTypes: LogType[]): number {
  return logTypes.filter((logType) => !logType.removed).length;
}

export function measureUsage(ownedFixations: Fixation[], storageUsedBytes: number): PlanUsage {
  return {
    fixations: ownedFixations.length,
    people: Math.max(0, ...ownedFixations.map((fixation) => fixation.memberIds.length)),
    logTypes: Math.max(0, ...ownedFixations.map(({ logTypes }) => countActiveLogTypes(logTypes))),
    storage: storageUsedBytes,
  };
}

export function findExceededLimits(plan: Plan, usage: PlanUsage): PlanLimit[] {
  const { limits } = PLANS[plan];
  return (Object.keys(limits) as PlanLimit[]).filter((limit) => usage[limit] > limits[limit]);
}
