import { getDayPart, suggestNextTime } from './dose-times';

test.each([
  ['03:59', 'night'],
  ['04:00', 'morning'],
  ['11:00', 'midday'],
  ['17:00', 'evening'],
  ['22:00', 'night'],
])('%s is in the part of the day "%s"', (time, expected) => {
  expect(getDayPart(time)).toBe(expected);
});

test('a further time is six hours after the last, across midnight', () => {
  expect(suggestNextTime(['08:00', '20:30'])).toBe('02:30');
});

test('a further time never repeats one in use', () => {
  expect(suggestNextTime(['08:00', '14:00', '20:00', '02:00'])).toBe('09:00');
});
