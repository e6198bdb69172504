import { getDayOneMonthAgo, listAnniversaryDays } from '@/lib/domain/anniversaries';

test('anniversaries start one year back', () => {
  expect(listAnniversaryDays('2027-01-08').slice(0, 2)).toEqual(['2026-01-08', '2025-01-08']);
});

test('a leap day resurfaces on 28 February of a common year', () => {
  expect(listAnniversaryDays('2025-02-28').slice(0, 3)).toEqual([
    '2024-02-28',
    '2024-02-29',
    '2023-02-28',
  ]);
});

test.each([
  ['2027-01-08', '2026-12-08'],
  ['2027-03-31', '2027-02-28'],
])('a month before %s is %s', (today, expected) => {
  expect(getDayOneMonthAgo(today)).toBe(expected);
});
