import { create } from 'zustand';

export const notificationCenter = {
  requestsByIdentifier: new Map(),
  isGranted: false,
  /** What the user answers at the permission prompt. */
  grantsOnRequest: true,
};

const useResponseStore = create(() => ({ response: null }));

export function tapNotification(content: object) {
  useResponseStore.setState({ response: { notification: { request: { content } } } });
}

export function resetNotifications() {
  notificationCenter.requestsByIdentifier.clear();
  notificationCenter.isGranted = false;
  notificationCenter.grantsOnRequest = true;
}

/** Soonest first. */
export function listPendingRequests() {
  return [...notificationCenter.requestsByIdentifier.values()].sort(
    (first, second) => first.trigger.date - second.trigger.date,
  );
}

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: notificationCenter.isGranted }),
  async requestPermissionsAsync() {
    notificationCenter.isGranted = notificationCenter.grantsOnRequest;
    return { granted: notificationCenter.isGranted };
  },
  getAllScheduledNotificationsAsync: async () => listPendingRequests(),
  scheduleNotificationAsync: async (request) =>
    notificationCenter.requestsByIdentifier.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) =>
    notificationCenter.requestsByIdentifier.delete(identifier),
  useLastNotificationResponse: () => useResponseStore((state) => state.response),
  clearLastNotificationResponse: () => useResponseStore.setState({ response: null }),
};
