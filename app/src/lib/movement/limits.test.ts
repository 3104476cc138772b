import openApi from '../../../../server/openapi.json';
import { MAX_THUMBNAIL_POINT_COUNT } from '../run/outline';
import { MAX_ROUTE_POINT_COUNT } from '../run/route';
import * as limits from './limits';

const { WorkoutData, RouteSummary, StepDayData, MovementSettingsData } = openApi.components.schemas;

it('has the workout limits of the server', () => {
  expect({ ...WorkoutData.properties, ...RouteSummary.properties }).toMatchObject({
    name: { anyOf: [{ maxLength: limits.MAX_WORKOUT_NAME_LENGTH }, {}] },
    minutes: { minimum: 1, maximum: limits.MAX_ROUTE_MINUTES },
    kcal: { anyOf: [{ maximum: limits.MAX_WORKOUT_KCAL }, {}] },
    distance_m: { anyOf: [{ maximum: limits.MAX_ROUTE_METERS }, {}] },
    route: { anyOf: [{ maxItems: MAX_ROUTE_POINT_COUNT }, {}] },
    outline: { maxItems: MAX_THUMBNAIL_POINT_COUNT },
  });
});

it('has the step limits of the server', () => {
  expect({ ...StepDayData.properties, ...MovementSettingsData.properties }).toMatchObject({
    steps: { maximum: limits.MAX_DAILY_STEP_COUNT },
    step_goal: { minimum: limits.MIN_STEP_GOAL, maximum: limits.MAX_STEP_GOAL },
  });
});
