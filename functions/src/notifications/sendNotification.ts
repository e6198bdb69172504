import { createHash } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { DAY_MS } from '@/lib/domain/days';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { PushPayload } from '@/lib/services/PushService';
import type { ServerContext } from '../context';
import { getReference, readDocument, runTransaction, waitForAllTasks } from '../database';

const RECIPIENT_CONCURRENCY = 20;
/** Longer than the 24 hours for which a trigger is retried. A TTL policy then deletes the record. */
const DELIVERY_RETENTION_MS = 7 * DAY_MS;

async function isSubscribed(
  context: ServerContext,
  userId: string,
  fixationId: string | null,
  payload: PushPayload,
): Promise<boolean> {
  const user = await readDocument(context, 'users', userId);
  if (!user?.notificationSettings[payload.topic]) return false;
  if (fixationId === null) return true;
  const membership = await readDocument(
    context,
    'memberships',
    getMembershipId(fixationId, userId),
  );
  return membership !== null && !membership.muted;
}

/** Returns false when another invocation has already claimed `deliveryId`. */
function claimDelivery(serverContext: ServerContext, deliveryId: string): Promise<boolean> {
  return runTransaction(serverContext, async (context) => {
    if (await readDocument(context, 'deliveries', deliveryId)) return false;
    const expiresAt = new Date(Date.now() + DELIVERY_RETENTION_MS);
    context.transaction.create(getReference(context, 'deliveries', deliveryId), { expiresAt });
    return true;
  });
}

/** Sends `payload` once to each recipient whose toggles, and mute for `fixationId`, allow it. */
export async function sendNotification(
  context: ServerContext,
  recipientIds: string[],
  fixationId: string | null,
  payload: PushPayload,
): Promise<void> {
  const { pushService } = context;
  if (!pushService) return;

  const notifyRecipient = async (userId: string): Promise<void> => {
    if (!(await isSubscribed(context, userId, fixationId, payload))) return;
    const deliveryId = createHash('sha256').update(`${userId}_${payload.id}`).digest('hex');
    if (!(await claimDelivery(context, deliveryId))) return;
    try {
      await pushService.notify(userId, payload);
    } catch (error) {
      await getReference(context, 'deliveries', deliveryId).delete();
      throw error;
    }
  };

  const limit = pLimit(RECIPIENT_CONCURRENCY);
  await waitForAllTasks(recipientIds.map((userId) => limit(notifyRecipient, userId)));
}

/** For a caller that has already committed its result, which the app shows without the push. */
export function logNotificationFailure(error: unknown): void {
  logger.error('sendNotification failed and is not retried', error);
}
