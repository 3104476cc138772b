import { centerByWeekday, fitWeekdayRegression } from './weekday-regression';

const OBSERVATIONS = [
  { weekday: 1, dayCount: 3, predictor: 0, response: 1 },
  { weekday: 1, dayCount: 1, predictor: 1, response: 3 },
  { weekday: 2, dayCount: 1, predictor: 1, response: 12 },
  { weekday: 2, dayCount: 1, predictor: 2, response: 14 },
];

test('centring subtracts the weighted mean of the same weekday', () => {
  const getCenteredResponse = centerByWeekday(OBSERVATIONS, ({ response }) => response);

  expect(OBSERVATIONS.map(getCenteredResponse)).toEqual([-0.5, 1.5, -1, 1]);
});

test('the slope ignores the differences between weekdays', () => {
  const { slopes } = fitWeekdayRegression(OBSERVATIONS, ({ response }) => response, [
    ({ predictor }) => predictor,
  ]);

  expect(slopes).toEqual([expect.closeTo(2)]);
});
