import { randomUUID } from 'node:crypto';
import { createAccount } from '../support/testData';

function buildPayload(senderId = null) {
  return {
    id: randomUUID(),
    topic: 'moments',
    senderId,
    title: 'Zoë 🌳',
    body: 'Logged a moment',
    link: '/moments/first',
  };
}

/**
 * What every PushService must do. The adapter supplies:
 * - `createDevice()`: the state of one device that outlasts a restart of the app
 * - `createService(account, device)`: the app's half for `{ email, password }`, or signed out for null
 * - `serverService`: the half that the functions receive
 * - `countDevices(userId)`: how many devices are registered for that user
 * - `listPayloads(userId)`: the payloads that the service holds as sent to that user
 */
export function describePushServiceContract(adapterName, adapter) {
  const { createDevice, createService, serverService, countDevices, listPayloads } = adapter;

  describe(`${adapterName} as a PushService`, () => {
    let account;
    let device;
    let service;

    async function createRegisteredAccount() {
      const otherAccount = await createAccount();
      await (await createService(otherAccount, createDevice())).register();
      return otherAccount;
    }

    beforeEach(async () => {
      account = await createAccount();
      device = createDevice();
      service = await createService(account, device);
    });

    test('registers a device once, however often it is asked to', async () => {
      await service.register();
      await service.register();
      expect(await countDevices(account.id)).toBe(1);
    });

    test('unregisters a device that has restarted signed out', async () => {
      await service.register();
      await (await createService(null, device)).unregister();
      expect(await countDevices(account.id)).toBe(0);
    });

    test('resolves when asked to unregister a device that has no registration', async () => {
      await expect(service.unregister()).resolves.toBeUndefined();
    });

    test("replaces another user's registration of the same device", async () => {
      await service.register();
      await (await createService(await createAccount(), device)).register();
      expect(await countDevices(account.id)).toBe(0);
    });

    test('sends the payload unchanged, to its recipient only', async () => {
      await service.register();
      const otherAccount = await createRegisteredAccount();
      const payload = buildPayload();

      await serverService.notify(account.id, payload);

      expect(await listPayloads(account.id)).toEqual([payload]);
      expect(await listPayloads(otherAccount.id)).toEqual([]);
    });

    test('resolves for a user with no device, so that the server does not retry', async () => {
      await expect(serverService.notify(account.id, buildPayload())).resolves.toBeUndefined();
    });

    test("removes one user's data, repeatably, and keeps everyone else's", async () => {
      await service.register();
      const otherAccount = await createRegisteredAccount();
      const unrelatedPayload = buildPayload();
      await serverService.notify(account.id, buildPayload(otherAccount.id));
      await serverService.notify(otherAccount.id, buildPayload(account.id));
      await serverService.notify(otherAccount.id, unrelatedPayload);

      await serverService.removeUserData(account.id);
      await serverService.removeUserData(account.id);

      expect(await countDevices(account.id)).toBe(0);
      expect(await listPayloads(account.id)).toEqual([]);
      expect(await countDevices(otherAccount.id)).toBe(1);
      expect(await listPayloads(otherAccount.id)).toEqual([unrelatedPayload]);
    });
  });
}
