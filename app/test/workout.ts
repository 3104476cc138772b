import {
  buildRouteWorkout,
  type FullWorkout,
  type RouteWorkoutDetails,
} from '@/lib/movement/workout';
import { createRoute } from './route-factory';

export function createTypedWorkout(overrides: Partial<FullWorkout> = {}): FullWorkout {
  return {
    type: 'strength',
    name: null,
    minutes: 40,
    kcal: null,
    distance_m: null,
    started_at: '2027-01-10T08:00:00.000Z',
    utc_offset_minutes: 0,
    route_summary: null,
    route: null,
    ...overrides,
  };
}

interface RunOptions extends Partial<RouteWorkoutDetails> {
  meters?: number;
  seconds?: number;
  startedAt?: string;
}

/** Returns a straight run at an even pace. */
export function createRun(options: RunOptions = {}): FullWorkout {
  const { meters = 1000, seconds = 300, startedAt = '2027-01-10T08:00:00.000Z' } = options;
  const route = createRoute([
    [0, 0, 0],
    [0, meters, seconds],
  ]).map((point, index) => ({ ...point, t: Date.parse(startedAt) + index * seconds * 1000 }));
  return buildRouteWorkout(route, { type: 'run', utcOffsetMinutes: 0, ...options });
}
