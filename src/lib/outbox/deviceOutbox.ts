import AsyncStorage from '@react-native-async-storage/async-storage';
import { getFirebaseClient } from '@/lib/data/firebaseClient';
import { createOutboxBackend } from '@/lib/data/outboxBackend';
import { createId } from '@/lib/device/createId';
import { locks } from '@/lib/device/locks';
import { localFileStore } from '@/lib/device/media/localFileStore';
import { getAppConfig } from '@/lib/services/appConfig';
import { createOutbox, type Outbox } from './createOutbox';

const outboxesByUserId = new Map<string, Outbox>();

/** The outbox of `userId` on this device's storage, opened on first use. */
export function getOutbox(userId: string): Outbox {
  const outbox =
    outboxesByUserId.get(userId) ??
    createOutbox({
      userId,
      storage: AsyncStorage,
      fileStore: localFileStore,
      locks,
      backend: createOutboxBackend(getFirebaseClient()),
      mediaStore: getAppConfig().mediaStore,
      createId,
    });
  outboxesByUserId.set(userId, outbox);
  return outbox;
}

export function closeOutbox(userId: string): void {
  outboxesByUserId.get(userId)?.close();
  outboxesByUserId.delete(userId);
}
