/** @jest-environment ./test/time-zone-environment.js */
import { getLocalDate, getLocalTime, toLocalInstant, toWallClockDate } from './local-time';

const losAngelesEvening = { at: '2027-03-11T07:30:00.000Z', utc_offset_minutes: -480 };

beforeEach(() => setTimeZone('Europe/Berlin'));

test('an entry keeps the date on which it was logged', () => {
  expect(getLocalDate(losAngelesEvening.at, -480)).toBe('2027-03-10');
});

test('an entry keeps the clock time at which it was logged', () => {
  expect(getLocalTime(losAngelesEvening.at, -480)).toBe('23:30');
});

test('a picker shows the logged date and time in the device time zone', () => {
  expect(toWallClockDate(losAngelesEvening)).toEqual(new Date(2027, 2, 10, 23, 30));
});

test('a picked date is stored with the offset that reproduces its clock time', () => {
  const instant = toLocalInstant(new Date(2027, 6, 1, 0, 15));

  expect(getLocalTime(instant.at, instant.utc_offset_minutes)).toBe('00:15');
});
