import { parseDecimal } from './parse-decimal';

test.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 72 ', 72],
  ['72,', 72],
  [',5', 0.5],
  ['-3.25', -3.25],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '7,2,5', '1.2,3', '.', '7 2', '1e3', '0x10', '72kg', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
