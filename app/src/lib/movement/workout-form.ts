import { z } from 'zod';

import {
  createOptionalWholeNumberSchema,
  createTextSchema,
  createWholeNumberSchema,
  localInstantSchema,
} from '../forms/schemas';
import { formatInteger } from '../numbers/format';
import { parseDecimal } from '../numbers/parse-decimal';
import { formatDistanceValue, getDistanceUnitLabel } from '../run/format';
import { METERS_PER_DISTANCE_UNIT, type Units } from '../run/units';
import type { LocalInstant } from '../time/local-time';
import {
  MAX_TYPED_METERS,
  MAX_TYPED_MINUTES,
  MAX_WORKOUT_KCAL,
  MAX_WORKOUT_NAME_LENGTH,
} from './limits';
import { replaceRoute, type FullWorkout, type Workout } from './workout';
import { ALL_WORKOUT_TYPES, WORKOUT_TYPES } from './workout-types';

/** A route's times are epoch milliseconds, which the server requires to be non-negative. */
const MIN_WORKOUT_TIME = Date.UTC(1970, 0, 2);

export const minutesSchema = createWholeNumberSchema(
  1,
  MAX_TYPED_MINUTES,
  `Enter 1 to ${formatInteger(MAX_TYPED_MINUTES)} min.`,
);

export const startSchema = localInstantSchema.refine(
  ({ at }) => Date.parse(at) >= MIN_WORKOUT_TIME,
  'Choose a later date.',
);

const fieldsSchema = z.object({
  type: z.enum(ALL_WORKOUT_TYPES),
  name: createTextSchema(MAX_WORKOUT_NAME_LENGTH),
  minutes: minutesSchema,
  kcal: createOptionalWholeNumberSchema(
    MAX_WORKOUT_KCAL,
    `Enter 0 to ${formatInteger(MAX_WORKOUT_KCAL)}.`,
  ),
  distance: z.string().trim(),
  start: startSchema,
});

export type WorkoutFormValues = z.input<typeof fieldsSchema>;
type ParsedFields = z.output<typeof fieldsSchema>;

interface WorkoutFormOptions {
  /** The workout that is being edited. */
  saved: FullWorkout | null;
  units: Units;
  /** Returns epoch milliseconds. */
  getCurrentTime: () => number;
}

function formatDistanceField(saved: Workout | null, units: Units): string {
  return saved?.distance_m ? formatDistanceValue(saved.distance_m, units) : '';
}

export function getWorkoutFormValues(
  saved: Workout | null,
  units: Units,
  now: LocalInstant,
): WorkoutFormValues {
  return {
    type: saved?.type ?? 'walk',
    name: saved?.name ?? '',
    // The form hides the duration of a route, which can exceed the limit of a typed one.
    minutes: saved ? String(Math.min(saved.minutes, MAX_TYPED_MINUTES)) : '',
    kcal: String(saved?.kcal ?? ''),
    distance: formatDistanceField(saved, units),
    start: saved ? { at: saved.started_at, utc_offset_minutes: saved.utc_offset_minutes } : now,
  };
}

/** Returns metres, null for no distance, or undefined for invalid text. */
function parseDistance({ type, distance }: ParsedFields, { saved, units }: WorkoutFormOptions) {
  if (distance === '' || !WORKOUT_TYPES[type].hasDistance) return null;
  // The field shows a rounded value, which must not replace the stored one.
  if (saved && distance === formatDistanceField(saved, units)) return saved.distance_m;
  const meters = (parseDecimal(distance) ?? 0) * METERS_PER_DISTANCE_UNIT[units];
  return meters > 0 && meters <= MAX_TYPED_METERS ? meters : undefined;
}

function buildWorkout(fields: ParsedFields, options: WorkoutFormOptions): FullWorkout {
  const { saved } = options;
  const details = {
    type: fields.type,
    name: fields.name || null,
    kcal: fields.kcal,
    started_at: fields.start.at,
    utc_offset_minutes: fields.start.utc_offset_minutes,
  };
  if (!saved?.route) {
    const distance_m = parseDistance(fields, options) ?? null;
    return { ...details, minutes: fields.minutes, distance_m, route_summary: null, route: null };
  }
  const shiftMs = Date.parse(fields.start.at) - Date.parse(saved.started_at);
  if (shiftMs === 0 && fields.type === saved.type) return { ...saved, ...details };
  const route = saved.route.map((point) => ({ ...point, t: point.t + shiftMs }));
  return replaceRoute({ ...saved, ...details }, route);
}

/** Validates the form of a workout, and transforms it into the workout to save. */
export function createWorkoutFormSchema(options: WorkoutFormOptions) {
  const { saved, units, getCurrentTime } = options;
  return fieldsSchema
    .superRefine((fields, context) => {
      const routeMs = (saved?.route_summary?.elapsed_seconds ?? 0) * 1000;
      const isMoved = fields.start.at !== saved?.started_at;
      if (isMoved && Date.parse(fields.start.at) + routeMs > getCurrentTime()) {
        const message = routeMs > 0 ? 'It would end in the future.' : 'That is in the future.';
        context.addIssue({ code: 'custom', path: ['start'], message });
      }
      if (!saved?.route && parseDistance(fields, options) === undefined) {
        const maximum = Math.floor(MAX_TYPED_METERS / METERS_PER_DISTANCE_UNIT[units]);
        const message = `Enter a distance of up to ${formatInteger(maximum)} ${getDistanceUnitLabel(units)}.`;
        context.addIssue({ code: 'custom', path: ['distance'], message });
      }
    })
    .transform((fields) => buildWorkout(fields, options));
}
