import type { AxisScale } from '../charts/axis-scale';
import { alignClockTime, averageClockTimes, countClockMinutesBetween } from './clock-minutes';
import { getBedTime, getWakeTime } from './entry';
import type { SleepDay } from './statistics';

const TICK_STEPS_MINUTES = [60, 120, 180, 240, 360];
const LARGEST_TICK_STEP_MINUTES = 720;
const MAXIMUM_INTERVAL_COUNT = 6;

/** A night's bedtime and wake time, in clock minutes on an axis that all nights share. */
export interface NightSpan {
  start: number;
  end: number;
}

/** Maps the date of each of one or more `days` to the span of its main entry. */
export function computeNightSpans(days: readonly SleepDay[]): Map<string, NightSpan> {
  const meanBedMinutes = averageClockTimes(days.map((day) => getBedTime(day.mainEntry)));
  return new Map(
    days.map(({ date, mainEntry }) => {
      const bedTime = getBedTime(mainEntry);
      const start = alignClockTime(bedTime, meanBedMinutes);
      const end = start + countClockMinutesBetween(bedTime, getWakeTime(mainEntry));
      return [date, { start, end }];
    }),
  );
}

/** Returns ticks on whole hours that enclose one or more `spans`. */
export function computeClockScale(spans: readonly NightSpan[]): AxisScale {
  const earliest = Math.floor(Math.min(...spans.map((span) => span.start)) / 60) * 60;
  const latest = Math.max(earliest + 60, ...spans.map((span) => span.end));
  const countIntervals = (step: number) => Math.ceil((latest - earliest) / step);
  const step =
    TICK_STEPS_MINUTES.find((candidate) => countIntervals(candidate) <= MAXIMUM_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP_MINUTES;
  const intervalCount = countIntervals(step);
  return {
    minimum: earliest,
    maximum: earliest + intervalCount * step,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => earliest + index * step),
  };
}
