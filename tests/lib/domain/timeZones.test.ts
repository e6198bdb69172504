import { convertCaptureTime } from '@/lib/domain/captureTime';
import { createOccurrence, getLocalTime } from '@/lib/domain/timeZones';

test("a moment's day is the author's local day, not the UTC day", () => {
  expect(createOccurrence(Date.parse('2026-09-01T01:30Z'), 'America/New_York').day).toBe(
    '2026-08-31',
  );
});

test('an unknown time zone is read as UTC', () => {
  expect(
    getLocalTime({ occurredAt: Date.parse('2026-09-01T01:30Z'), timeZone: 'Mars/Olympus' }),
  ).toBe('01:30');
});

test("a capture time with an offset keeps the camera's day on a device in another zone", () => {
  expect(
    convertCaptureTime(
      { localDateTime: '2022-08-14T01:12:00', utcOffset: '+03:00' },
      'America/New_York',
    ),
  ).toEqual({
    occurredAt: Date.parse('2022-08-13T22:12:00Z'),
    day: '2022-08-14',
    timeZone: '+03:00',
  });
});

test("a capture time with no offset is read in the device's zone", () => {
  const occurrence = convertCaptureTime(
    { localDateTime: '2022-08-14T14:12:00', utcOffset: null },
    'Asia/Kathmandu',
  );
  expect(occurrence.occurredAt).toBe(Date.parse('2022-08-14T14:12:00+05:45'));
});
