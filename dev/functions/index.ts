import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import * as z from 'zod/v3';
import { DAY_MS } from '@/lib/domain/days';
import { idSchema } from '@/lib/schemas/common';
import { planSchema } from '@/lib/schemas/user';
import { changePlan } from '../../functions/src/accounts/plans';
import { createFunctions } from '../../functions/src/createFunctions';
import { readDocument } from '../../functions/src/database';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import { localServerServices, REGISTRATIONS_COLLECTION } from './services';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

const { api, triggers, context } = createFunctions(localServerServices);
export { api, triggers };

const devRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('changePlan'), plan: planSchema }),
  z.object({ action: z.literal('registerDevice'), deviceToken: idSchema }),
  z.object({ action: z.literal('unregisterDevice'), deviceToken: idSchema }),
]);

/** The server side of the billing and push stand-ins. */
export const devServices = onCall(async ({ auth, data }) => {
  const request = devRequestSchema.safeParse(data).data;
  if (!request) throw new HttpsError('invalid-argument', 'data does not match devRequestSchema');
  const registrations = context.firestore.collection(REGISTRATIONS_COLLECTION);
  if (request.action === 'unregisterDevice') {
    await registrations.doc(request.deviceToken).delete();
    return;
  }

  if (!auth) throw new HttpsError('unauthenticated', `${request.action} requires an ID token`);
  // The ID token of a deleted account stays valid for up to an hour, and must write nothing.
  if (!(await readDocument(context, 'users', auth.uid))) return;

  if (request.action === 'changePlan') {
    await changePlan(context, auth.uid, request.plan, Date.now() + SUBSCRIPTION_PERIOD_MS);
  } else {
    await registrations.doc(request.deviceToken).set({ userId: auth.uid });
  }
});

/** The emulator never fires `onSchedule`. The optional `now` parameter is in epoch milliseconds. */
export const devScheduler = onRequest({ timeoutSeconds: 540 }, async (request, response) => {
  await runScheduledJobs(context, Number(request.query.now ?? Date.now()));
  response.sendStatus(204);
});
