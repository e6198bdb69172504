import { useEffect, useEffectEvent } from 'react';
import { getDeviceTimeZone } from '@/lib/device/locale';
import { hasNotificationPermission, replaceScheduledReminders } from '@/lib/device/notifications';
import { isQueued } from '@/lib/domain/drafts';
import { canLog } from '@/lib/domain/permissions';
import { listUpcomingOccurrences, type FixationReminder } from '@/lib/domain/reminders';
import { listLoggedDays } from '@/lib/domain/streaks';
import { useAppLockStore } from '@/lib/stores/appLockStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { recordSavedDay, useReminderStore } from '@/lib/stores/reminderStore';
import { useIsForeground } from './useIsForeground';
import { useToday } from './useNow';
import { useDrafts } from './useOutbox';

/** The reminders of the fixations in which the user can still log. */
function useActiveReminders(today: string): FixationReminder[] {
  const { remindersByFixation, savedDaysByFixation } = useReminderStore();
  const { fixations, memberships, userSummaries } = useJournalStore();
  const isLockEnabled = useAppLockStore((state) => state.isEnabled);

  return memberships.flatMap((membership) => {
    const { fixationId } = membership;
    const reminder = remindersByFixation[fixationId];
    const fixation = reminder && fixations?.find(({ id }) => id === fixationId);
    if (!reminder || !fixation || !canLog({ fixation, membership })) return [];
    const hasLoggedToday =
      savedDaysByFixation[fixationId] === today ||
      listLoggedDays(userSummaries, fixationId).includes(today);
    // A notification is readable without unlocking the app.
    const title = isLockEnabled ? 'Heartwood' : fixation.name;
    return { ...reminder, fixationId, title, hasLoggedToday };
  });
}

/** Synchronizes the system's pending notifications with the signed-in user's reminders. */
export function useReminderSchedule(): void {
  const today = useToday();
  const drafts = useDrafts();
  const isForeground = useIsForeground();
  const hasPermission = useReminderStore((state) => state.hasPermission);
  const reminders = useActiveReminders(today);

  useEffect(() => {
    for (const { fixationId, submission } of drafts.filter(isQueued)) {
      if (submission.content.day === today) recordSavedDay(fixationId, today);
    }
  }, [drafts, today]);

  useEffect(() => {
    if (!isForeground) return;
    void hasNotificationPermission().then((isGranted) =>
      useReminderStore.setState({ hasPermission: isGranted }),
    );
  }, [isForeground]);

  const updateSchedule = useEffectEvent(() => {
    replaceScheduledReminders(
      listUpcomingOccurrences(hasPermission ? reminders : [], Date.now(), getDeviceTimeZone()),
    ).catch((error) => console.warn('Scheduling reminders failed', error));
  });
  const scheduleKey = JSON.stringify([reminders, hasPermission, today, getDeviceTimeZone()]);
  useEffect(() => updateSchedule(), [scheduleKey]);
}
