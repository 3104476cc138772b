import { minutesInDay } from 'date-fns/constants';

import { toClockTime } from '../time/clock-minutes';

const STEP_MINUTES = 5;

/** Relative to the centre of a 24-hour dial that has midnight at the top. `y` grows downwards. */
export interface DialPoint {
  x: number;
  y: number;
}

export function getDialPoint(clockMinutes: number, radius: number): DialPoint {
  const angle = (clockMinutes / minutesInDay) * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns the HH:mm time in the direction of the point, rounded to five minutes. */
export function getDialTime({ x, y }: DialPoint): string {
  const clockMinutes = (Math.atan2(x, -y) / (2 * Math.PI)) * minutesInDay;
  return toClockTime(Math.round(clockMinutes / STEP_MINUTES) * STEP_MINUTES);
}
