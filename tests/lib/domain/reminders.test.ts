import { listUpcomingOccurrences } from '@/lib/domain/reminders';
import { getInstant, getLocalDateTime } from '@/lib/domain/timeZones';

const SUNDAY_REMINDER = {
  fixationId: 'hikes',
  title: 'Hikes',
  weekdays: [0],
  time: '09:30',
  hasLoggedToday: false,
};

function listDueTimes(reminder, localNow, timeZone = 'Europe/Berlin') {
  return listUpcomingOccurrences([reminder], getInstant(localNow, timeZone), timeZone).map(
    ({ dueAt }) => getLocalDateTime(dueAt, timeZone),
  );
}

test.each(['Europe/Berlin', 'Asia/Tokyo', 'Pacific/Pago_Pago'])(
  'keeps the weekday and the clock time for 64 weeks in %s',
  (timeZone) => {
    const clockTimes = listDueTimes(SUNDAY_REMINDER, '2026-03-01T08:00', timeZone).map(
      (dateTime) => `${new Date(`${dateTime}Z`).getUTCDay()} ${dateTime.slice(-5)}`,
    );
    expect(clockTimes).toEqual(Array(64).fill('0 09:30'));
  },
);

test("starts next week once today's time has passed", () => {
  expect(listDueTimes(SUNDAY_REMINDER, '2026-03-01T09:30')[0]).toBe('2026-03-08T09:30');
});

test('lists nothing for a reminder with no weekdays', () => {
  expect(listDueTimes({ ...SUNDAY_REMINDER, weekdays: [] }, '2026-03-01T08:00')).toEqual([]);
});
