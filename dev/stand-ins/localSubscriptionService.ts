import type { Auth } from 'firebase/auth';
import type { Plan } from '@/lib/schemas/user';
import type { SubscriptionService } from '@/lib/services/SubscriptionService';
import type { AuthorizedFetch } from './authorizedFetch';
import type { ReadSetting } from './devPlatform.types';

/** Keeps purchases in memory, and reports them through a callable of the dev functions entry. */
export function createLocalSubscriptionService(
  auth: Auth,
  fetchFunction: AuthorizedFetch,
  readSetting: ReadSetting,
): SubscriptionService {
  const plansByUserId = new Map<string | undefined, Plan>();
  const getPlan = async (): Promise<Plan> => plansByUserId.get(auth.currentUser?.uid) ?? 'free';
  const reportPlan = (plan: Plan): Promise<boolean> =>
    fetchFunction('POST', '/devServices', { data: { action: 'changePlan', plan } }).then(
      () => true,
      () => false,
    );

  return {
    getPlan,
    purchase: async (plan) => {
      const forcedOutcome = await readSetting('dev.purchaseOutcome');
      if (forcedOutcome === 'cancelled' || forcedOutcome === 'failed') return forcedOutcome;
      if (!(await reportPlan(plan))) return 'failed';
      plansByUserId.set(auth.currentUser?.uid, plan);
      return 'purchased';
    },
    restore: async () => {
      const plan = await getPlan();
      if (plan === 'free') return 'nothing-to-restore';
      return (await reportPlan(plan)) ? 'restored' : 'failed';
    },
  };
}
