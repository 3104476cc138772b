import { formatClockTime, formatMinutes, formatRelativeDate, formatTimerDuration } from './format';

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('on 10 January 2027, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['19:30', false, '7:30 PM'],
  ['07:30', true, '7:30'],
])('formats %s (24-hour clock: %s) as %s', (time, uses24HourClock, expected) => {
  expect(formatClockTime(time, uses24HourClock)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [119.7, '2 h'],
  [440, '7 h 20 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [5, '0:05'],
  [3599.6, '1:00:00'],
  [3723, '1:02:03'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatTimerDuration(seconds)).toBe(expected);
});
