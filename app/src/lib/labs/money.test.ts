import openApi from '../../../../server/openapi.json';
import { EXPONENT_EXCEPTIONS, formatMoney } from './money';

it('has the exponents of the server', () => {
  const { currency } = openApi.components.schemas.CatalogueTest.properties;

  expect(EXPONENT_EXCEPTIONS).toEqual(currency['x-exponents']);
});

it.each([
  [6400, 'USD', '$64.00'],
  [123_405, 'EUR', '€1,234.05'],
  [6400, 'JPY', '¥6,400'],
  [6400, 'KWD', 'KWD\u00a06.400'],
  [640_050, 'PKR', 'PKR\u00a06,400.50'],
  [6400, 'CLF', 'CLF\u00a00.6400'],
  [6400, 'IQD', 'IQD\u00a06.400'],
])('formats %d minor units of %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});
