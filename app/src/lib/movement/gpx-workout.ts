import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { GpxError } from '../gpx/errors';
import { findDuplicateWorkout } from '../gpx/identity';
import { importGpx, type GpxTiming } from '../gpx/import-gpx';
import type { ParsedGpx } from '../gpx/parse-gpx';
import type { Route } from '../run/route';
import type { RunSummary } from '../run/summary';
import type { Units } from '../run/units';
import { getUtcOffsetMinutes } from '../time/local-time';
import { MAX_ROUTE_METERS, MAX_ROUTE_MINUTES, MAX_WORKOUT_NAME_LENGTH } from './limits';
import { buildRouteWorkout, getWorkoutSpan, type FullWorkout, type WorkoutRecord } from './workout';
import { minutesSchema, startSchema } from './workout-form';

export interface GpxWorkout {
  id: string;
  data: FullWorkout;
  route: Route;
  summary: RunSummary;
}

interface GpxWorkoutOptions {
  units: Units;
  /** Epoch milliseconds. */
  currentTime: number;
  timing?: GpxTiming;
}

function truncateName(name: string | null): string | null {
  // A cut through a surrogate pair would leave text that the server refuses.
  const truncated = name?.slice(0, MAX_WORKOUT_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
  return truncated?.trim() || null;
}

/** Returns the workout that `gpx` holds, or throws a `GpxError`. */
export function buildGpxWorkout(gpx: ParsedGpx, options: GpxWorkoutOptions): GpxWorkout {
  const imported = importGpx(gpx, options.units, options.timing);
  const { startTime, endTime, summary } = imported;
  if (endTime > options.currentTime) throw new GpxError('future_date');
  const isPlausible =
    summary.elapsedSeconds <= MAX_ROUTE_MINUTES * secondsInMinute &&
    summary.distanceMeters <= MAX_ROUTE_METERS;
  if (!isPlausible) throw new GpxError('implausible');
  const data = buildRouteWorkout(imported.route, {
    type: imported.activity ?? 'run',
    name: truncateName(imported.name),
    // GPX times are UTC, so the phone's time zone stands in for the one of the activity.
    utcOffsetMinutes: getUtcOffsetMinutes(new Date(startTime)),
    hasEstimatedTimes: imported.hasEstimatedTimes,
  });
  return { id: imported.id, data, route: imported.route, summary };
}

/** A typed workout is no duplicate: the file adds a route that it lacks. */
export function findSavedCopy(
  imported: GpxWorkout,
  workouts: readonly WorkoutRecord[],
): WorkoutRecord | undefined {
  const toSpan = (record: WorkoutRecord) => ({ ...record, ...getWorkoutSpan(record.data) });
  const routeWorkouts = workouts.filter(({ data }) => data.route_summary !== null);
  return findDuplicateWorkout(toSpan(imported), routeWorkouts.map(toSpan));
}

/** Validates the start and duration that the member enters for a file without times. */
export function createTimingFormSchema(getCurrentTime: () => number) {
  return z
    .object({ start: startSchema, minutes: minutesSchema })
    .refine(
      ({ start, minutes }) =>
        Date.parse(start.at) + minutes * millisecondsInMinute <= getCurrentTime(),
      {
        path: ['start'],
        message: 'It would end in the future.',
      },
    )
    .transform(({ start, minutes }): GpxTiming => ({
      startTime: Date.parse(start.at),
      durationSeconds: minutes * secondsInMinute,
    }));
}
