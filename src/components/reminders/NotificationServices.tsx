import {
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  setNotificationHandler,
  useLastNotificationResponse,
} from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { replaceScheduledReminders } from '@/lib/device/notifications';
import { useReminderSchedule } from '@/lib/hooks/useReminderSchedule';
import { UserIdContext } from '@/lib/hooks/useUserId';
import { clearReminders, useReminderStore } from '@/lib/stores/reminderStore';
import { useSessionStore } from '@/lib/stores/sessionStore';

/** The router would hand a URL, including `//host`, to another app. */
const ROUTE_PATTERN = /^\/(?!\/)/;

// Without a handler, a notification that arrives in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Opens the `link` of a tapped reminder or push notification, also after a cold start. */
function NotificationLinkHandler(): null {
  const response = useLastNotificationResponse();
  useEffect(() => {
    if (!response) return;
    clearLastNotificationResponse();
    const link = response.notification.request.content.data?.link;
    if (typeof link === 'string' && ROUTE_PATTERN.test(link)) router.navigate(link);
  }, [response]);
  return null;
}

function ReminderScheduler(): null {
  useReminderSchedule();
  return null;
}

function SignedOutCleanup(): null {
  useEffect(() => {
    clearReminders();
    void replaceScheduledReminders([]);
    void dismissAllNotificationsAsync();
  }, []);
  return null;
}

export function NotificationServices(): ReactElement | null {
  const isSessionReady = useSessionStore((state) => state.isReady);
  const userId = useSessionStore((state) => state.login?.userId);
  const areRemindersLoaded = useReminderStore((state) => state.isLoaded);
  if (!isSessionReady || !areRemindersLoaded) return null;
  return (
    <>
      <NotificationLinkHandler />
      {userId === undefined ? (
        <SignedOutCleanup />
      ) : (
        <UserIdContext key={userId} value={userId}>
          <ReminderScheduler />
        </UserIdContext>
      )}
    </>
  );
}
