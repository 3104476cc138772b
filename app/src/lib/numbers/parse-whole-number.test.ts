import { parseWholeNumber } from './parse-whole-number';

test.each(['8000', '8,000', '8.000', '8 000', ' 8000 '])('parses %j as 8000', (text) => {
  expect(parseWholeNumber(text)).toBe(8000);
});

test.each(['', '8,5', '0.500', '-1', '80,00', 'ten'])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
