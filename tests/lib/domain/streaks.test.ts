import { getCurrentStreak, getLongestStreak, listLoggedDays } from '@/lib/domain/streaks';
import { createOccurrence } from '@/lib/domain/timeZones';

function listBerlinDays(instants) {
  return instants.map((instant) => createOccurrence(Date.parse(instant), 'Europe/Berlin').day);
}

test('three days across the spring clock change are a streak of 3', () => {
  const days = listBerlinDays([
    '2026-03-28T12:00+01:00',
    '2026-03-29T12:00+02:00',
    '2026-03-30T12:00+02:00',
  ]);
  expect(getCurrentStreak(days, '2026-03-30')).toBe(3);
});

test('both ends of the 25-hour autumn day are a streak of 1', () => {
  const days = listBerlinDays(['2026-10-25T00:10+02:00', '2026-10-25T23:50+01:00']);
  expect(getCurrentStreak(days, '2026-10-25')).toBe(1);
});

test('a streak that ended yesterday is still current', () => {
  expect(getCurrentStreak(['2026-12-30', '2026-12-31'], '2027-01-01')).toBe(2);
});

test('a streak that ended two days ago is not current', () => {
  expect(getCurrentStreak(['2026-12-30'], '2027-01-01')).toBe(0);
});

test('the longest streak is found in unordered days', () => {
  expect(getLongestStreak(['2024-03-01', '2024-05-01', '2024-02-28', '2024-02-29'])).toBe(3);
});

describe('listLoggedDays', () => {
  const summaries = [
    { dayCountsByFixation: { trips: { '2026-01-01': 1 }, food: { '2026-01-02': 2 } } },
  ];

  test('covers all fixations by default', () => {
    expect(listLoggedDays(summaries)).toEqual(['2026-01-01', '2026-01-02']);
  });

  test('covers only the given fixation', () => {
    expect(listLoggedDays(summaries, 'food')).toEqual(['2026-01-02']);
  });
});
