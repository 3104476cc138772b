import { formatDistance, formatElevation, formatPaceValue } from './format';

describe('run formatting', () => {
  it.each([
    [0, 'metric', '0.00 km'],
    [999.9, 'metric', '1.00 km'],
    [5000, 'imperial', '3.11 mi'],
  ])('formats %d m in %s as %s', (meters, units, expected) => {
    expect(formatDistance(meters, units)).toBe(expected);
  });

  it.each([
    [300, 'metric', '5:00'],
    [359.6, 'metric', '6:00'],
    [300, 'imperial', '8:03'],
    [null, 'metric', null],
  ])('formats %s s/km in %s as %s', (pace, units, expected) => {
    expect(formatPaceValue(pace, units)).toBe(expected);
  });

  it.each([
    ['metric', '400 m'],
    ['imperial', '1,312 ft'],
  ])('formats elevation in %s as %s', (units, expected) => {
    expect(formatElevation(400, units)).toBe(expected);
  });
});
