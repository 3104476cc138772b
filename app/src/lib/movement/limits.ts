import { minutesInDay } from 'date-fns/constants';

export const MAX_WORKOUT_NAME_LENGTH = 100;
export const MAX_WORKOUT_KCAL = 20_000;
export const MAX_ROUTE_MINUTES = minutesInDay * 366;
export const MAX_ROUTE_METERS = 50_000_000;
export const MAX_DAILY_STEP_COUNT = 500_000;
export const MIN_STEP_GOAL = 500;
export const MAX_STEP_GOAL = 100_000;

// These two apply to typed values only, so the server's limits are those of a route.
export const MAX_TYPED_MINUTES = minutesInDay;
export const MAX_TYPED_METERS = 1_000_000;
