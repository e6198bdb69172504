import { addDays, getWeekday } from './days';
import { getInstant, getLocalDay } from './timeZones';

export interface Reminder {
  /** 0 is Sunday. */
  weekdays: number[];
  /** `HH:mm` on the device's clock. */
  time: string;
}

export interface FixationReminder extends Reminder {
  fixationId: string;
  title: string;
  hasLoggedToday: boolean;
}

export interface ReminderOccurrence {
  fixationId: string;
  title: string;
  dueAt: number;
}

/** iOS keeps only this many pending notifications for an app. */
const MAX_PENDING_REMINDERS = 64;

function listOccurrencesOnDay(
  reminders: FixationReminder[],
  day: string,
  timeZone: string,
): ReminderOccurrence[] {
  return reminders
    .filter(({ weekdays }) => weekdays.includes(getWeekday(day)))
    .map(({ fixationId, title, time }) => ({
      fixationId,
      title,
      dueAt: getInstant(`${day}T${time}`, timeZone),
    }))
    .sort((first, second) => first.dueAt - second.dueAt);
}

/** The soonest occurrences after `now`. A repeating trigger could not skip a logged day. */
export function listUpcomingOccurrences(
  reminders: FixationReminder[],
  now: number,
  timeZone: string,
): ReminderOccurrence[] {
  if (reminders.every(({ weekdays }) => weekdays.length === 0)) return [];
  const today = getLocalDay(now, timeZone);
  const unloggedReminders = reminders.filter(({ hasLoggedToday }) => !hasLoggedToday);
  const occurrences = listOccurrencesOnDay(unloggedReminders, today, timeZone).filter(
    ({ dueAt }) => dueAt > now,
  );
  for (let dayOffset = 1; occurrences.length < MAX_PENDING_REMINDERS; dayOffset += 1) {
    occurrences.push(...listOccurrencesOnDay(reminders, addDays(today, dayOffset), timeZone));
  }
  return occurrences.slice(0, MAX_PENDING_REMINDERS);
}
