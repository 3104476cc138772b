import openApi from '../../../../server/openapi.json';
import { parseTemperature, TEMPERATURE_RANGE_CELSIUS, toDisplayTemperature } from './temperature';

test('reads a decimal comma', () => {
  expect(parseTemperature('36,55', 'metric')).toEqual({ celsius: 36.55 });
});

test('a Fahrenheit value reads back unchanged', () => {
  const { celsius } = parseTemperature('97.73', 'imperial');

  expect(toDisplayTemperature(celsius, 'imperial')).toBe(97.73);
});

test("gives the range in the member's unit", () => {
  expect(parseTemperature('36.5', 'imperial')).toEqual({
    error: 'Enter a temperature from 93.2 to 107.6 °F.',
  });
});

test("the range equals the server's", () => {
  expect(openApi.components.schemas.CycleDayData.properties.bbt_c.anyOf[0]).toMatchObject(
    TEMPERATURE_RANGE_CELSIUS,
  );
});
