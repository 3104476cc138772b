import { mean } from 'jstat';

import { countDaysBetween, shiftDate } from '../time/calendar';
import { getLocalDate } from '../time/local-time';
import type { VitalContext, VitalReading } from './reading';

// Every function here takes readings of one type, oldest first.

interface ReadingAverage {
  value1: number;
  value2: number | null;
  readingCount: number;
  hasEstimate: boolean;
}

/** Consecutive intervals of whole days, each of which is one column of a chart. */
export interface ChartPeriod {
  intervalCount: number;
  daysPerInterval: number;
}

export interface ReadingInterval {
  /** The first date of the interval. */
  date: string;
  average: ReadingAverage | null;
}

export interface ReadingSummary {
  average: ReadingAverage;
  /** By `value1`. */
  lowest: VitalReading;
  highest: VitalReading;
  /** The last `value1` minus the first. */
  change: number;
}

export function getReadingDate(reading: VitalReading): string {
  return getLocalDate(reading.at, reading.utc_offset_minutes);
}

export function getPeriodStart(period: ChartPeriod, lastDate: string): string {
  return shiftDate(lastDate, 1 - period.intervalCount * period.daysPerInterval);
}

function averageReadings(readings: readonly VitalReading[]): ReadingAverage | null {
  if (readings.length === 0) return null;
  const secondValues = readings.flatMap(({ value2 }) => value2 ?? []);
  return {
    value1: mean(readings.map(({ value1 }) => value1)),
    value2: secondValues.length > 0 ? mean(secondValues) : null,
    readingCount: readings.length,
    hasEstimate: readings.some(({ source }) => source === 'camera'),
  };
}

export function summarizeReadings(readings: readonly VitalReading[]): ReadingSummary | null {
  const [first, last] = [readings[0], readings.at(-1)];
  const average = averageReadings(readings);
  if (!first || !last || !average) return null;
  return {
    average,
    lowest: readings.reduce((lowest, next) => (next.value1 < lowest.value1 ? next : lowest)),
    highest: readings.reduce((highest, next) => (next.value1 > highest.value1 ? next : highest)),
    change: last.value1 - first.value1,
  };
}

/** Returns every interval of the period that ends on `lastDate`, oldest first. */
export function averageByInterval(
  readings: readonly VitalReading[],
  period: ChartPeriod,
  lastDate: string,
): ReadingInterval[] {
  const firstDate = getPeriodStart(period, lastDate);
  const groups = Array.from({ length: period.intervalCount }, (): VitalReading[] => []);
  for (const reading of readings) {
    const dayIndex = countDaysBetween(firstDate, getReadingDate(reading));
    groups[Math.floor(dayIndex / period.daysPerInterval)]?.push(reading);
  }
  return groups.map((group, index) => ({
    date: shiftDate(firstDate, index * period.daysPerInterval),
    average: averageReadings(group),
  }));
}

/** Returns an average for each of `contexts` that has a reading. */
export function averageByContext(
  readings: readonly VitalReading[],
  contexts: readonly VitalContext[],
): { context: VitalContext; average: ReadingAverage }[] {
  return contexts.flatMap((context) => {
    const average = averageReadings(readings.filter((reading) => reading.context === context));
    return average ? [{ context, average }] : [];
  });
}
