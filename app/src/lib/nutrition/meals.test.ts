import { computeDailyAverage } from './daily-average';
import { createMealFormSchema } from './entry-forms';
import { createEntryInstant } from './entry-time';
import { listRecentMeals, sumKcal } from './meals';

const INSTANT = { at: '2027-03-10T09:00:00.000Z', utc_offset_minutes: 60 };

const createMeal = (text, meal = 'lunch', kcal = null) => ({ data: { text, meal, kcal } });

function parseForm(values) {
  const schema = createMealFormSchema(() => Date.parse(INSTANT.at));
  return schema.safeParse({ meal: 'lunch', text: 'Soup', kcal: '', instant: INSTANT, ...values });
}

test('meals without calories have no total', () => {
  expect(sumKcal([createMeal('Soup')])).toBeNull();
});

test('a repeated meal is suggested once, as last logged', () => {
  const meals = [createMeal('soup', 'lunch', 300), createMeal('Soup', 'lunch', 350)];

  expect(listRecentMeals(meals, 'lunch')).toEqual([{ text: 'Soup', meal: 'lunch', kcal: 350 }]);
});

test('meals of the requested type are suggested first, newest first', () => {
  const meals = [createMeal('Soup'), createMeal('Wrap'), createMeal('Curry', 'dinner')];

  expect(listRecentMeals(meals, 'lunch').map(({ text }) => text)).toEqual([
    'Wrap',
    'Soup',
    'Curry',
  ]);
});

test.each([
  ['', null],
  ['0', 0],
  ['1,250', 1250],
])('calories typed as "%s" are saved as %s', (kcal, expected) => {
  expect(parseForm({ kcal }).data).toEqual({
    meal: 'lunch',
    text: 'Soup',
    kcal: expected,
    ...INSTANT,
  });
});

test.each(['-5', '12.5', 'many', '10001'])('calories typed as "%s" are refused', (kcal) => {
  expect(parseForm({ kcal }).error.issues[0].path).toEqual(['kcal']);
});

test('a meal in the future is refused', () => {
  const instant = { ...INSTANT, at: '2027-03-10T09:01:00.000Z' };

  expect(parseForm({ instant }).error.issues[0].path).toEqual(['instant']);
});

test('an entry on a past date takes the given clock time', () => {
  const instant = createEntryInstant(
    '2027-03-08',
    new Date(2027, 2, 10, 21),
    new Date(2027, 1, 1, 7, 30),
  );

  expect(new Date(instant.at)).toEqual(new Date(2027, 2, 8, 7, 30));
});

test('the daily average leaves out unlogged days and an unfinished today', () => {
  expect(computeDailyAverage([1000, null, 2000, 250])).toBe(1500);
});

test('the daily average is today when no other day is logged', () => {
  expect(computeDailyAverage([null, 250])).toBe(250);
});
