import { changePlan } from '../../functions/src/accounts/plans';
import { createAccount, readData, server } from '../support/testData';

/**
 * What every SubscriptionService must do. The adapter supplies:
 * - `createService(account)`: the app's service for `{ email, password }`
 * - `setPurchaseOutcome(outcome)`: makes the store answer `purchased`, `cancelled` or `failed`
 */
export function describeSubscriptionServiceContract(adapterName, adapter) {
  const { createService, setPurchaseOutcome } = adapter;

  describe(`${adapterName} as a SubscriptionService`, () => {
    let account;
    let service;

    const readUser = () => readData(`users/${account.id}`);

    beforeEach(async () => {
      await setPurchaseOutcome('purchased');
      account = await createAccount();
      service = await createService(account);
    });

    test('holds the free plan for a new user', async () => {
      expect(await service.getPlan()).toBe('free');
    });

    test.each(['hobby', 'enthusiast', 'pro'])(
      'has recorded a purchase of %s on the server when it resolves',
      async (plan) => {
        expect(await service.purchase(plan)).toBe('purchased');

        const user = await readUser();
        expect([await service.getPlan(), user.plan]).toEqual([plan, plan]);
        expect(user.planRenewsAt.toMillis()).toBeGreaterThan(Date.now());
      },
    );

    test('ends the subscription with a purchase of free', async () => {
      await service.purchase('pro');
      expect(await service.purchase('free')).toBe('purchased');
      expect(await service.getPlan()).toBe('free');
      expect(await readUser()).toMatchObject({ plan: 'free', planRenewsAt: null });
    });

    test.each(['cancelled', 'failed'])('changes nothing for a %s purchase', async (outcome) => {
      await service.purchase('hobby');
      const user = await readUser();
      await setPurchaseOutcome(outcome);

      expect(await service.purchase('pro')).toBe(outcome);

      expect(await service.getPlan()).toBe('hobby');
      expect(await readUser()).toEqual(user);
    });

    test('restores a purchase that the server has lost', async () => {
      await service.purchase('enthusiast');
      await changePlan(server, account.id, 'free', null);

      expect(await service.restore()).toBe('restored');
      expect((await readUser()).plan).toBe('enthusiast');
    });

    test("does not restore another user's purchase", async () => {
      await (await createService(await createAccount())).purchase('pro');
      const user = await readUser();

      expect(await service.restore()).toBe('nothing-to-restore');
      expect(await readUser()).toEqual({ ...user, plan: 'free' });
    });
  });
}
