import XMLHttpRequest from 'xhr2';
import { getFunctionsUrl, getServiceUrl } from '../../dev/addresses';
import {
  localServerServices,
  NOTIFICATIONS_COLLECTION,
  REGISTRATIONS_COLLECTION,
} from '../../dev/functions/services';
import { createAuthorizedFetch } from '../../dev/stand-ins/authorizedFetch';
import { createLocalMediaStore } from '../../dev/stand-ins/localMediaStore';
import { createLocalPushService } from '../../dev/stand-ins/localPushService';
import { createLocalSubscriptionService } from '../../dev/stand-ins/localSubscriptionService';
import { closeClients, createClientAuth } from '../functions/support/clients';
import { createMemoryDisk } from '../lib/outbox/support/memoryDisk';
import { queryData } from '../support/testData';
import { describeMediaStoreContract } from './mediaStore.contract';
import { describePushServiceContract } from './pushService.contract';
import { describeSubscriptionServiceContract } from './subscriptionService.contract';

globalThis.XMLHttpRequest = XMLHttpRequest;

let purchaseOutcome;

afterAll(closeClients);

describeMediaStoreContract('localMediaStore', {
  createStore: async (account) => {
    const auth = await createClientAuth(account);
    return createLocalMediaStore(auth, getServiceUrl('media'), async () => undefined);
  },
  // xhr2 sends a Buffer where a browser sends a Blob.
  createSource: (buffer) => buffer,
  serverStore: localServerServices.mediaStore,
});

describeSubscriptionServiceContract('localSubscriptionService', {
  createService: async (account) => {
    const auth = await createClientAuth(account);
    const fetchFunction = createAuthorizedFetch(auth, getFunctionsUrl());
    return createLocalSubscriptionService(auth, fetchFunction, async () => purchaseOutcome);
  },
  setPurchaseOutcome: (outcome) => {
    purchaseOutcome = outcome;
  },
});

describePushServiceContract('localPushService', {
  createDevice: () => createMemoryDisk().storage,
  createService: async (account, device) =>
    createLocalPushService(await createClientAuth(account), getFunctionsUrl(), device),
  serverService: localServerServices.pushService,
  countDevices: async (userId) =>
    (await queryData(REGISTRATIONS_COLLECTION, 'userId', userId)).length,
  listPayloads: async (userId) =>
    (await queryData(NOTIFICATIONS_COLLECTION, 'userId', userId)).map(({ payload }) => payload),
});
