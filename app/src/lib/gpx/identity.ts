import { v5 as createNameBasedUuid, validate as isUuid } from 'uuid';

import type { Route } from '../run/route';

const ROUTE_UUID_NAMESPACE = '6c0b1f0e-5d3a-4b7e-9a41-2f8d7c93e5b6';
const HASHED_POINT_COUNT = 32;
const MIN_OVERLAP_FRACTION = 0.5;

export interface WorkoutSpan {
  id: string;
  /** Epoch milliseconds. */
  startTime: number;
  endTime: number;
}

/** Returns `exportedId` for our own export, and otherwise a UUID that depends only on `route`. */
export function getImportedWorkoutId(route: Route, exportedId: string | null): string {
  if (exportedId !== null && isUuid(exportedId)) return exportedId.toLowerCase();
  const stride = Math.ceil(route.length / HASHED_POINT_COUNT);
  const points = route.filter((_, index) => index % stride === 0);
  const name = [route.length, ...points.flatMap(({ lat, lng, t }) => [lat, lng, t])].join();
  return createNameBasedUuid(name, ROUTE_UUID_NAMESPACE);
}

function isSameActivity(first: WorkoutSpan, second: WorkoutSpan): boolean {
  const overlapMs =
    Math.min(first.endTime, second.endTime) - Math.max(first.startTime, second.startTime);
  const longerMs = Math.max(first.endTime - first.startTime, second.endTime - second.startTime);
  return first.id === second.id || overlapMs > longerMs * MIN_OVERLAP_FRACTION;
}

/** Finds the workout with the id of `imported`, or the same activity as another app recorded it. */
export function findDuplicateWorkout<Workout extends WorkoutSpan>(
  imported: WorkoutSpan,
  workouts: readonly Workout[],
): Workout | undefined {
  return workouts.find((workout) => isSameActivity(imported, workout));
}
