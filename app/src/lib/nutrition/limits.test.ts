import openApi from '../../../../server/openapi.json';
import { MAXIMUM_KCAL, MAXIMUM_MEAL_TEXT_LENGTH } from './entry-forms';
import { MEAL_TYPES } from './meals';
import { DRINK_ML_RANGE, GOAL_ML_RANGE } from './water';

const { MealEntryData, WaterEntryData, WaterGoalData } = openApi.components.schemas;

test("the meal limits equal the server's", () => {
  expect(MealEntryData.properties).toMatchObject({
    text: { minLength: 1, maxLength: MAXIMUM_MEAL_TEXT_LENGTH },
    kcal: { anyOf: [{ minimum: 0, maximum: MAXIMUM_KCAL }, { type: 'null' }] },
  });
});

test("the meal types equal the server's", () => {
  expect(MealEntryData.properties.meal.enum).toEqual(MEAL_TYPES);
});

test("the water limits equal the server's", () => {
  expect(WaterEntryData.properties.ml).toMatchObject(DRINK_ML_RANGE);
  expect(WaterGoalData.properties.goal_ml).toMatchObject(GOAL_ML_RANGE);
});
