import { formatMoney } from './money';

it.each([
  [6400, 'USD', '$64.00'],
  [123_405, 'EUR', '€1,234.05'],
  [6400, 'JPY', '¥6,400'],
  [6400, 'KWD', 'KWD\u00a06.400'],
  [640_050, 'PKR', 'PKR\u00a06,400.50'],
  [6400, 'IQD', 'IQD\u00a06.400'],
])('formats %d minor units of %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});
