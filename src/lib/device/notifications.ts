import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { ReminderOccurrence } from '@/lib/domain/reminders';
import { routes } from '@/lib/domain/routes';

const CHANNEL_ID = 'reminders';
const IDENTIFIER_PREFIX = 'reminder:';

/** Overlapping updates would schedule what a later one has cancelled. */
const enqueueUpdate = pLimit(1);

export async function hasNotificationPermission(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export async function requestNotificationPermission(): Promise<boolean> {
  // Android 13 shows its permission prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
    });
  }
  return (await requestPermissionsAsync()).granted;
}

function getIdentifier({ fixationId, dueAt }: ReminderOccurrence): string {
  return `${IDENTIFIER_PREFIX}${fixationId}:${dueAt}`;
}

function scheduleOccurrence(occurrence: ReminderOccurrence): Promise<string> {
  const { fixationId, title, dueAt } = occurrence;
  return scheduleNotificationAsync({
    identifier: getIdentifier(occurrence),
    content: {
      title,
      body: 'Anything to keep from today?',
      sound: true,
      data: { link: routes.log(fixationId) },
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: dueAt, channelId: CHANNEL_ID },
  });
}

async function updateSchedule(occurrences: ReminderOccurrence[]): Promise<void> {
  const identifiers = occurrences.map(getIdentifier);
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(IDENTIFIER_PREFIX) && !identifiers.includes(identifier))
      await cancelScheduledNotificationAsync(identifier);
  }
  // Listed ones are replaced too: after a force stop, Android lists requests that have no alarm.
  for (const occurrence of occurrences) {
    // iOS rejects a date that has passed.
    if (occurrence.dueAt > Date.now()) await scheduleOccurrence(occurrence);
  }
}

/** Makes `occurrences` the only reminders that the system holds. */
export function replaceScheduledReminders(occurrences: ReminderOccurrence[]): Promise<void> {
  return enqueueUpdate(updateSchedule, occurrences);
}
