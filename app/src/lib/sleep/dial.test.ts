import { getDialPoint, getDialTime } from './dial';

test.each([
  ['above', { x: 0, y: -90 }, '00:00'],
  ['right of', { x: 90, y: 0 }, '06:00'],
  ['below', { x: 0, y: 20 }, '12:00'],
  ['left of', { x: -300, y: 0 }, '18:00'],
])('a point %s the centre, %j, is at %s', (_, point, expected) => {
  expect(getDialTime(point)).toBe(expected);
});

test('a time is rounded to five minutes', () => {
  expect(getDialTime(getDialPoint(7 * 60 + 13, 90))).toBe('07:15');
});

test('a point just before midnight is rounded to 00:00', () => {
  expect(getDialTime(getDialPoint(23 * 60 + 59, 90))).toBe('00:00');
});
