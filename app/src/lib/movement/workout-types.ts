import { getLocalTime } from '../time/local-time';
import type { Workout, WorkoutType } from './workout';

interface WorkoutTypeDefinition {
  label: string;
  hasDistance: boolean;
  /** The GPX `type` that other apps recognise. Set only for the types that a route can have. */
  gpxType?: string;
}

export const WORKOUT_TYPES: Record<WorkoutType, WorkoutTypeDefinition> = {
  run: { label: 'Run', hasDistance: true, gpxType: 'running' },
  walk: { label: 'Walk', hasDistance: true, gpxType: 'walking' },
  hike: { label: 'Hike', hasDistance: true, gpxType: 'hiking' },
  ride: { label: 'Ride', hasDistance: true, gpxType: 'cycling' },
  swim: { label: 'Swim', hasDistance: true },
  strength: { label: 'Strength', hasDistance: false },
  yoga: { label: 'Yoga', hasDistance: false },
  cardio: { label: 'Cardio', hasDistance: false },
  sport: { label: 'Sport', hasDistance: false },
  other: { label: 'Other', hasDistance: false, gpxType: 'other' },
};

export const ALL_WORKOUT_TYPES = Object.keys(WORKOUT_TYPES) as WorkoutType[];
export const ROUTE_WORKOUT_TYPES = ALL_WORKOUT_TYPES.filter((type) => WORKOUT_TYPES[type].gpxType);

/** Returns the word for `type` within a sentence: "run", "ride" or "workout". */
export function getWorkoutNoun(type: WorkoutType): string {
  const { label, hasDistance } = WORKOUT_TYPES[type];
  return hasDistance ? label.toLowerCase() : 'workout';
}

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** Returns the workout's name, or one such as "Morning run" or "Strength". */
export function getWorkoutTitle(
  workout: Pick<Workout, 'name' | 'type' | 'started_at' | 'utc_offset_minutes'>,
): string {
  const { name, type, started_at, utc_offset_minutes } = workout;
  if (name) return name;
  if (!WORKOUT_TYPES[type].hasDistance && type !== 'other') return WORKOUT_TYPES[type].label;
  const hour = Number(getLocalTime(started_at, utc_offset_minutes).slice(0, 2));
  return `${getDayPeriod(hour)} ${getWorkoutNoun(type)}`;
}
