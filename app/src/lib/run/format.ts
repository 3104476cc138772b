import { formatInteger } from '../numbers/format';
import { formatTimerDuration } from '../time/format';
import { METERS_PER_DISTANCE_UNIT, type Units } from './units';

const METERS_PER_FOOT = 0.3048;

export function getDistanceUnitLabel(units: Units): 'km' | 'mi' {
  return units === 'metric' ? 'km' : 'mi';
}

/** Returns "5.02", in kilometres or miles. */
export function formatDistanceValue(meters: number, units: Units): string {
  return (meters / METERS_PER_DISTANCE_UNIT[units]).toFixed(2);
}

/** Returns "5.02 km" or "3.12 mi". */
export function formatDistance(meters: number, units: Units): string {
  return `${formatDistanceValue(meters, units)} ${getDistanceUnitLabel(units)}`;
}

/** Converts seconds per kilometre to seconds per kilometre or mile. */
export function convertPace(secondsPerKilometer: number, units: Units): number {
  return (secondsPerKilometer * METERS_PER_DISTANCE_UNIT[units]) / 1000;
}

/** Returns "5:00", per kilometre or mile, or null without a pace. */
export function formatPaceValue(secondsPerKilometer: number | null, units: Units): string | null {
  return secondsPerKilometer === null
    ? null
    : formatTimerDuration(convertPace(secondsPerKilometer, units));
}

/** Converts metres to metres or feet. */
export function convertElevation(meters: number, units: Units): number {
  return units === 'metric' ? meters : meters / METERS_PER_FOOT;
}

export function getElevationUnitLabel(units: Units): string {
  return units === 'metric' ? 'm' : 'ft';
}

/** Returns "42 m" or "138 ft". */
export function formatElevation(meters: number, units: Units): string {
  return `${formatInteger(convertElevation(meters, units))} ${getElevationUnitLabel(units)}`;
}
