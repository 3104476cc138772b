import { countRemainingGlasses, formatFluidOunces, getGoalOutcomes, indexWaterDays } from './water';

const createDrink = (ml, at = '2027-03-10T09:00:00.000Z', utc_offset_minutes = 0) => ({
  data: { ml, at, utc_offset_minutes },
});

test('the drinks of a date add up', () => {
  const getDay = indexWaterDays([createDrink(500), createDrink(250)], []);

  expect(getDay('2027-03-10')).toEqual({ date: '2027-03-10', ml: 750, goalMl: 2000 });
});

test('a drink at 23:30 in Los Angeles stays on its date', () => {
  const getDay = indexWaterDays([createDrink(250, '2027-03-11T07:30:00.000Z', -480)], []);

  expect(getDay('2027-03-10').ml).toBe(250);
});

test('a new goal does not rewrite the past', () => {
  const goals = [
    { data: { effective_from: '2027-03-02', goal_ml: 1500 } },
    { data: { effective_from: '2027-03-04', goal_ml: 3000 } },
  ];

  const days = ['2027-03-01', '2027-03-03', '2027-03-04'].map(indexWaterDays([], goals));

  expect(days.map(({ goalMl }) => goalMl)).toEqual([2000, 1500, 3000]);
});

test('no glass remains beyond the goal', () => {
  expect(countRemainingGlasses({ ml: 2500, goalMl: 2000 })).toBe(0);
});

test('an unlogged day and an unfinished today have no goal outcome', () => {
  const days = [2000, 0, 1750, 500].map((ml, index) => ({
    date: `2027-03-0${index + 1}`,
    ml,
    goalMl: 2000,
  }));

  expect([...getGoalOutcomes(days, '2027-03-04')]).toEqual([
    ['2027-03-01', true],
    ['2027-03-03', false],
  ]);
});

test('2,000 ml is 68 US fluid ounces', () => {
  expect(formatFluidOunces(2000)).toBe('68 fl oz');
});
