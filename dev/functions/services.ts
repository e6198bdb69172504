import { rm } from 'node:fs/promises';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../../functions/src/context';
import { deleteDocuments } from '../../functions/src/database';
import { getMediaPath } from '../media-server/mediaDirectory';

/** Each emulated function is its own process, so the stand-in keeps its lists in Firestore. */
export const NOTIFICATIONS_COLLECTION = 'devNotifications';
export const REGISTRATIONS_COLLECTION = 'devPushRegistrations';

export const localServerServices: Required<ServerServices> = {
  mediaStore: { remove: (id) => rm(getMediaPath(id), { force: true }) },
  pushService: {
    notify: async (userId, payload) => {
      await getFirestore()
        .collection(NOTIFICATIONS_COLLECTION)
        .add({ userId, payload, sentAt: new Date() });
    },
    removeUserData: async (userId) => {
      const notifications = getFirestore().collection(NOTIFICATIONS_COLLECTION);
      await deleteDocuments(notifications.where('userId', '==', userId));
      await deleteDocuments(notifications.where('payload.senderId', '==', userId));
      const registrations = getFirestore().collection(REGISTRATIONS_COLLECTION);
      await deleteDocuments(registrations.where('userId', '==', userId));
    },
  },
};
