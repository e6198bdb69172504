import { listUpcomingOccurrences } from '@/lib/domain/reminders';

const SUNDAY_REMINDER = {
  fixationId: 'hikes',
  title: 'Hikes',
  weekdays: [0],
  time: '09:30',
  hasLoggedToday: false,
};

function listDueDates(reminder, localNow: string) {
  return listUpcomingOccurrences([reminder], Date.parse(localNow)).map(
    ({ dueAt }) => new Date(dueAt),
  );
}

test('keeps the weekday and the clock time for 64 weeks', () => {
  const clockTimes = listDueDates(SUNDAY_REMINDER, '2026-03-01T08:00').map(
    (date) => `${date.getDay()} ${date.getHours()}:${date.getMinutes()}`,
  );
  expect(clockTimes).toEqual(Array(64).fill('0 9:30'));
});

test("starts next week once today's time has passed", () => {
  expect(listDueDates(SUNDAY_REMINDER, '2026-03-01T09:30')[0]).toEqual(
    new Date('2026-03-08T09:30'),
  );
});

test('lists nothing for a reminder with no weekdays', () => {
  expect(listDueDates({ ...SUNDAY_REMINDER, weekdays: [] }, '2026-03-01T08:00')).toEqual([]);
});
