import { secondsInMinute } from 'date-fns/constants';

import type { components } from '@/services/api/schema';

import { getBestEfforts } from '../run/best-efforts';
import { getThumbnailOutline } from '../run/outline';
import { getCumulativeTotals, ZERO_TOTALS, type Route } from '../run/route';
import { getLocalDate } from '../time/local-time';

export type FullWorkout = components['schemas']['WorkoutData'];
/** A workout as lists hold it, without its route. */
export type Workout = Omit<FullWorkout, 'route'>;
export type WorkoutType = Workout['type'];

export interface WorkoutRecord {
  id: string;
  data: Workout;
}

export interface RouteWorkoutDetails {
  type: WorkoutType;
  utcOffsetMinutes: number;
  name?: string | null;
  kcal?: number | null;
  /** When true, the times of the route are not measurements, and set no record. */
  hasEstimatedTimes?: boolean;
}

/** Derives every figure of a workout from `route`, which needs at least 2 points. */
export function buildRouteWorkout(route: Route, details: RouteWorkoutDetails): FullWorkout {
  const { type, utcOffsetMinutes, name = null, kcal = null, hasEstimatedTimes = false } = details;
  const [firstPoint] = route;
  const lastPoint = route.at(-1);
  if (!firstPoint || !lastPoint || route.length < 2) {
    throw new RangeError(`route must have at least 2 points, but has ${route.length}`);
  }
  const cumulativeTotals = getCumulativeTotals(route);
  const { distanceMeters, movingSeconds } = cumulativeTotals.at(-1) ?? ZERO_TOTALS;
  const setsRecords = type === 'run' && !hasEstimatedTimes;
  return {
    type,
    name,
    minutes: Math.max(1, Math.round(movingSeconds / secondsInMinute)),
    kcal,
    distance_m: distanceMeters,
    started_at: new Date(firstPoint.t).toISOString(),
    utc_offset_minutes: utcOffsetMinutes,
    route_summary: {
      moving_seconds: movingSeconds,
      elapsed_seconds: (lastPoint.t - firstPoint.t) / 1000,
      outline: getThumbnailOutline(route),
      best_efforts: setsRecords ? getBestEfforts(route, cumulativeTotals) : {},
      has_estimated_times: hasEstimatedTimes,
    },
    route: [...route],
  };
}

/** Returns `workout` with `route` in place of its own, and with every figure derived again. */
export function replaceRoute(workout: Workout, route: Route): FullWorkout {
  return buildRouteWorkout(route, {
    type: workout.type,
    name: workout.name,
    kcal: workout.kcal,
    utcOffsetMinutes: workout.utc_offset_minutes,
    hasEstimatedTimes: workout.route_summary?.has_estimated_times,
  });
}

export function getWorkoutDate(workout: Workout): string {
  return getLocalDate(workout.started_at, workout.utc_offset_minutes);
}

/** Returns epoch milliseconds. */
export function getWorkoutSpan(workout: Workout): { startTime: number; endTime: number } {
  const startTime = Date.parse(workout.started_at);
  const seconds = workout.route_summary?.elapsed_seconds ?? workout.minutes * secondsInMinute;
  return { startTime, endTime: startTime + seconds * 1000 };
}
