import { parseDecimal } from '../numbers/parse-decimal';
import type { Units } from '../run/units';

export const TEMPERATURE_RANGE_CELSIUS = { minimum: 34, maximum: 42 };
export const TEMPERATURE_UNITS = { metric: '°C', imperial: '°F' };

function roundTo(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Returns degrees in the member's unit, to two decimals. */
export function toDisplayTemperature(celsius: number, units: Units): number {
  return roundTo(units === 'metric' ? celsius : celsius * 1.8 + 32, 2);
}

/** Empty `text` is no temperature. */
export function parseTemperature(
  text: string,
  units: Units,
): { celsius: number | null } | { error: string } {
  if (text.trim() === '') return { celsius: null };
  const minimum = toDisplayTemperature(TEMPERATURE_RANGE_CELSIUS.minimum, units);
  const maximum = toDisplayTemperature(TEMPERATURE_RANGE_CELSIUS.maximum, units);
  const value = parseDecimal(text);
  if (value === null || value < minimum || value > maximum) {
    return {
      error: `Enter a temperature from ${minimum} to ${maximum} ${TEMPERATURE_UNITS[units]}.`,
    };
  }
  // Four decimals of Celsius reproduce two decimals of Fahrenheit.
  return { celsius: roundTo(units === 'metric' ? value : (value - 32) / 1.8, 4) };
}
