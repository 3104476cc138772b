import { formatDifference, formatValues, getDisplayUnits } from './units';

const units = getDisplayUnits('metric', 'mg/dL');

test('the glucose unit is independent of the unit system', () => {
  expect(formatValues({ value1: 5.5, value2: null }, units.glucose)).toBe('99');
});

test('formats a blood pressure as two whole numbers', () => {
  expect(formatValues({ value1: 118.4, value2: 75.5 }, units.bp)).toBe('118/76');
});

test.each([
  [0.44, '+0.4'],
  [-1.2, '−1.2'],
  [-0.04, '0.0'],
])('formats a difference of %d kg as %s', (difference, expected) => {
  expect(formatDifference(difference, units.weight)).toBe(expected);
});
