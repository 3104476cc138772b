import { computeAxisScale } from './axis-scale';

test.each([
  [
    [0, 8400],
    [0, 5000, 10000],
  ],
  [
    [72.4, null, 74.9],
    [72, 73, 74, 75],
  ],
  [
    [76, 124],
    [75, 100, 125],
  ],
])('encloses %j in round ticks', (values, expected) => {
  expect(computeAxisScale(values).ticks).toEqual(expected);
});

test('gives a single value a range', () => {
  expect(computeAxisScale([70]).ticks).toEqual([70, 70.5, 71]);
});

test('gives a chart without values a range', () => {
  expect(computeAxisScale([null]).ticks).toEqual([0, 0.5, 1]);
});
