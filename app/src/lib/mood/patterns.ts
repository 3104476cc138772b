import { sum } from 'jstat';

import { groupBy } from '../lists/group-by';
import { type DayGroup, estimateFactorEffect, fitMoodModel, type ModelDay } from './pattern-model';

/** Days are compared within a weekday, which takes about three of each. */
const MIN_LOGGED_DAY_COUNT = 21;
export const MIN_DAY_COUNT_PER_SIDE = 5;
/** Shared by all tested factors. Below the 5% target, since no diary fits the model exactly. */
const FAMILY_SIGNIFICANCE_LEVEL = 0.04;
/** In score points. Also keeps the two means apart when they are shown with one decimal. */
const MIN_MEAN_DIFFERENCE = 0.2;

const ABSENT = 0;
const PRESENT = 1;
const UNKNOWN = 2;

export interface PatternDay {
  date: string;
  mood: number;
  factors: string[];
  /** Factors that were not tracked on this day. The day counts on neither of their sides. */
  unknownFactors?: string[];
}

export interface MoodPattern {
  factor: string;
  /** `meanWith` minus `meanWithout`. */
  meanDifference: number;
  meanWith: number;
  meanWithout: number;
  dayCountWith: number;
  dayCountWithout: number;
}

export interface FactorShortfall {
  factor: string;
  missingDayCountWith: number;
  missingDayCountWithout: number;
}

export interface PatternShortfall {
  /** The least number of further logged days after which a factor can be tested. */
  missingDayCount: number;
  /** The factor that needs the fewest further days; null when no day has a factor. */
  nearestFactor: FactorShortfall | null;
}

/** Returns one day per date, ascending. A repeated date would otherwise count as more evidence. */
function mergeByDate(days: readonly PatternDay[]): PatternDay[] {
  return [...groupBy(days, (day) => day.date)]
    .map(([date, group]) => ({
      date,
      mood: sum(group.map((day) => day.mood)) / group.length,
      factors: group.flatMap((day) => day.factors),
      unknownFactors: group.flatMap((day) => day.unknownFactors ?? []),
    }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Maps each factor to its state (ABSENT, PRESENT or UNKNOWN) on each of `days`. */
function indexFactorStates(days: readonly PatternDay[]): Map<string, Uint8Array> {
  const statesByFactor = new Map<string, Uint8Array>();
  const setState = (factor: string, dayIndex: number, state: number) => {
    let states = statesByFactor.get(factor);
    if (!states) {
      states = new Uint8Array(days.length);
      statesByFactor.set(factor, states);
    }
    states[dayIndex] = state;
  };
  days.forEach((day, dayIndex) => {
    for (const factor of day.factors) setState(factor, dayIndex, PRESENT);
    for (const factor of day.unknownFactors ?? []) setState(factor, dayIndex, UNKNOWN);
  });
  return statesByFactor;
}

function groupTrackedDays(days: ModelDay[], states: Uint8Array): DayGroup[] {
  const groups: (DayGroup | undefined)[] = [];
  let previousState = ABSENT;
  days.forEach(({ mood, weekday, residual }, dayIndex) => {
    const state = states[dayIndex] ?? UNKNOWN;
    if (state === UNKNOWN) return;
    const group = (groups[state + 2 * previousState + 4 * weekday] ??= {
      isPresent: state === PRESENT,
      wasPresent: previousState === PRESENT,
      weekday,
      dayCount: 0,
      moodSum: 0,
      residualSum: 0,
      residualSquareSum: 0,
    });
    group.dayCount += 1;
    group.moodSum += mood;
    group.residualSum += residual;
    group.residualSquareSum += residual * residual;
    previousState = state;
  });
  return groups.filter((group) => group !== undefined);
}

function summarizeSide(groups: DayGroup[], isPresent: boolean) {
  const sideGroups = groups.filter((group) => group.isPresent === isPresent);
  const dayCount = sum(sideGroups.map((group) => group.dayCount));
  return { dayCount, mean: sum(sideGroups.map((group) => group.moodSum)) / dayCount };
}

function testFactor(factor: string, groups: DayGroup[]) {
  const present = summarizeSide(groups, true);
  const absent = summarizeSide(groups, false);
  if (Math.min(present.dayCount, absent.dayCount) < MIN_DAY_COUNT_PER_SIDE) return [];
  const effect = estimateFactorEffect(groups);
  if (!effect) return [];
  const pattern: MoodPattern = {
    factor,
    meanDifference: present.mean - absent.mean,
    meanWith: present.mean,
    meanWithout: absent.mean,
    dayCountWith: present.dayCount,
    dayCountWithout: absent.dayCount,
  };
  return [{ pattern, ...effect }];
}

/**
 * Returns the factors whose days differ in mood by more than chance explains, largest difference
 * first. `days` can be in any order. docs/mood.md gives the method.
 */
export function findMoodPatterns(days: readonly PatternDay[]): MoodPattern[] {
  const sortedDays = mergeByDate(days);
  if (sortedDays.length < MIN_LOGGED_DAY_COUNT) return [];
  const modelDays = fitMoodModel(sortedDays);
  const results = [...indexFactorStates(sortedDays)].flatMap(([factor, states]) =>
    testFactor(factor, groupTrackedDays(modelDays, states)),
  );
  return results
    .filter(({ pValue }) => pValue <= FAMILY_SIGNIFICANCE_LEVEL / results.length)
    .filter(
      ({ pattern, slope }) => pattern.meanDifference * Math.sign(slope) >= MIN_MEAN_DIFFERENCE,
    )
    .map(({ pattern }) => pattern)
    .sort((first, second) => Math.abs(second.meanDifference) - Math.abs(first.meanDifference));
}

function countMissingDays(states: Uint8Array, state: number): number {
  return Math.max(0, MIN_DAY_COUNT_PER_SIDE - states.filter((value) => value === state).length);
}

/** Says how much more data `findMoodPatterns` needs, or returns null when `days` has enough. */
export function getPatternShortfall(days: readonly PatternDay[]): PatternShortfall | null {
  let nearestFactor: FactorShortfall | null = null;
  let factorDayCount = Infinity;
  for (const [factor, states] of indexFactorStates(days)) {
    if (!states.includes(PRESENT)) continue;
    const missingDayCountWith = countMissingDays(states, PRESENT);
    const missingDayCountWithout = countMissingDays(states, ABSENT);
    if (missingDayCountWith + missingDayCountWithout < factorDayCount) {
      nearestFactor = { factor, missingDayCountWith, missingDayCountWithout };
      factorDayCount = missingDayCountWith + missingDayCountWithout;
    }
    if (factorDayCount === 0) break;
  }
  const missingDayCount = Math.max(
    MIN_LOGGED_DAY_COUNT - days.length,
    nearestFactor ? factorDayCount : MIN_DAY_COUNT_PER_SIDE,
  );
  return missingDayCount > 0 ? { missingDayCount, nearestFactor } : null;
}
