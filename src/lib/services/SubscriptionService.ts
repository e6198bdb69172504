import type { Plan } from '@/lib/schemas/user';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'nothing-to-restore' | 'failed';

/**
 * Store billing. The adapter's server side verifies the receipt and calls `changePlan`; the app
 * never writes a plan. An adapter must pass `tests/contracts/subscriptionService.contract.ts`.
 */
export interface SubscriptionService {
  /** The plan that the store holds for the signed-in user. */
  getPlan(): Promise<Plan>;
  /** Purchasing `free` ends the subscription. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
}
