import { DAY, HOUR, MINUTE } from '../durations';
import { mondayOf, wallClock } from '../storeTime';
import { formatDuration, formatRecent, formatRoughDuration, formatWeek } from '../timeText';

test("times are the store's, whatever the machine's zone", () => {
  expect(wallClock('2027-01-08T18:30:00Z', 'Asia/Kolkata')).toEqual({ day: '2027-01-09', time: '00:00' });
  expect(wallClock('2027-01-08T03:05:00Z', 'America/New_York')).toEqual({ day: '2027-01-07', time: '22:05' });
});

test('weeks start on Monday', () => {
  expect(['2027-01-10', '2027-01-11'].map(mondayOf)).toEqual(['2027-01-04', '2027-01-11']);
  expect(['2027-01-11', '2026-12-28'].map(formatWeek)).toEqual(['11–17 Jan', '28 Dec–3 Jan']);
});

test.each([
  ['2027-01-08T13:52:00Z', 'Today 13:52'],
  ['2027-01-07T17:31:00Z', 'Thu 17:31'],
  ['2027-01-01T17:31:00Z', '1 Jan'],
  ['2025-12-12T10:00:00Z', '12 Dec 2025'],
])('%s reads %j', (moment, text) => {
  expect(formatRecent(moment, 'Europe/London', new Date('2027-01-08T15:00:00Z'))).toBe(text);
});

test('durations', () => {
  expect([5 * HOUR + 10 * MINUTE, 8 * HOUR - 1, 0].map(formatDuration)).toEqual([
    '5 h 10 min',
    '8 h',
    '0 min',
  ]);
  expect([3 * DAY - 1, 5.9 * HOUR, -1].map(formatRoughDuration)).toEqual(['2 d 23 h', '5 h', '0 min']);
});
