import type { AxisScale } from '../charts/axis-scale';
import { alignClockTime, averageClockTimes, countClockMinutesBetween } from '../time/clock-minutes';
import { getBedTime, getWakeTime, type SleepEntry } from './entry';

const TICK_STEPS_MINUTES = [60, 120, 180, 240, 360];
const LARGEST_TICK_STEP_MINUTES = 720;
const MAXIMUM_INTERVAL_COUNT = 6;

/** A night's bedtime and wake time, in clock minutes on an axis that all nights share. */
export interface NightSpan {
  entry: SleepEntry;
  start: number;
  end: number;
}

/** Returns the span of each of one or more `entries`, in their order. */
export function computeNightSpans(entries: readonly SleepEntry[]): NightSpan[] {
  const meanBedMinutes = averageClockTimes(entries.map(getBedTime));
  return entries.map((entry) => {
    const start = alignClockTime(getBedTime(entry), meanBedMinutes);
    const end = start + countClockMinutesBetween(getBedTime(entry), getWakeTime(entry));
    return { entry, start, end };
  });
}

/** Returns ticks on whole hours that enclose one or more `spans`. */
export function computeClockScale(spans: readonly Omit<NightSpan, 'entry'>[]): AxisScale {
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
