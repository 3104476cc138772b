import { minutesInDay } from 'date-fns/constants';
import { mean, sum } from 'jstat';

// Clock minutes count from midnight. They may be negative or exceed a day, so that times on both
// sides of midnight can be compared.
const RADIANS_PER_MINUTE = (2 * Math.PI) / minutesInDay;

/** Converts an HH:mm `time`. */
export function toClockMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the equivalent from 0 to 1439. */
function wrapClockMinutes(minutes: number): number {
  return ((minutes % minutesInDay) + minutesInDay) % minutesInDay;
}

/** Returns HH:mm. */
export function toClockTime(minutes: number): string {
  const wrapped = wrapClockMinutes(Math.round(minutes));
  return [Math.floor(wrapped / 60), wrapped % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the clock minutes that pass from `fromTime` to the next `toTime`, both HH:mm. */
export function countClockMinutesBetween(fromTime: string, toTime: string): number {
  return wrapClockMinutes(toClockMinutes(toTime) - toClockMinutes(fromTime));
}

/** Returns the clock minutes of `time` that are within 12 hours of `referenceMinutes`. */
export function alignClockTime(time: string, referenceMinutes: number): number {
  const minutes = toClockMinutes(time);
  return minutes + minutesInDay * Math.round((referenceMinutes - minutes) / minutesInDay);
}

/** Averages one or more HH:mm `times` across midnight: 23:30 and 00:30 give 0. */
export function averageClockTimes(times: readonly string[]): number {
  const angles = times.map((time) => toClockMinutes(time) * RADIANS_PER_MINUTE);
  const circularMean =
    Math.atan2(sum(angles.map(Math.sin)), sum(angles.map(Math.cos))) / RADIANS_PER_MINUTE;
  return mean(times.map((time) => alignClockTime(time, circularMean)));
}
