import { mean, studentt, sum } from 'jstat';

import { countDaysBetween, getWeekday } from '../time/calendar';
import { centerByWeekday, fitWeekdayRegression, type Observation } from './weekday-regression';

/** Weight that a deviation from the mean mood keeps for each further day that passes. */
const PREVIOUS_MOOD_DECAY = 0.5;
/** Smoothing factor of the exponential moving average that follows slow drift. */
const BASELINE_SMOOTHING = 0.1;
/** Previous mood, baseline, the factor and its previous state. Each weekday adds an intercept. */
const SLOPE_COUNT = 4;
/**
 * The mood residual has yesterday's effect partly subtracted, so the factor residual always
 * subtracts some of yesterday's state too. A greater weight misses more effects that carry over.
 */
const MIN_FACTOR_LAG_WEIGHT = 0.2;
/** Excludes a factor that the weekday and its own previous state predict almost exactly. */
const MIN_FACTOR_SUM_OF_SQUARES = 2;

export interface ModelDay {
  mood: number;
  weekday: number;
  /** The part of the mood that the weekday and earlier moods do not predict. */
  residual: number;
}

/** The days that share a weekday and both flags, reduced to the sums that the regression needs. */
export interface DayGroup extends Observation {
  isPresent: boolean;
  wasPresent: boolean;
  moodSum: number;
  residualSum: number;
  residualSquareSum: number;
}

/** Regresses mood on the weekday, the previous mood and its moving average. `days` is sorted. */
export function fitMoodModel(days: readonly { date: string; mood: number }[]): ModelDay[] {
  const meanMood = mean(days.map((day) => day.mood));
  let baseline = 0;
  const observations = days.map(({ date, mood }, index) => {
    const previousDay = days[index - 1] ?? { date, mood: meanMood };
    const deviation = previousDay.mood - meanMood;
    const skippedDayCount = Math.max(0, countDaysBetween(previousDay.date, date) - 1);
    baseline += BASELINE_SMOOTHING * (deviation - baseline);
    const previousMood = deviation * PREVIOUS_MOOD_DECAY ** skippedDayCount;
    return { weekday: getWeekday(date), dayCount: 1, mood, previousMood, baseline };
  });
  const { getResidual } = fitWeekdayRegression(observations, (day) => day.mood, [
    (day) => day.previousMood,
    (day) => day.baseline,
  ]);
  return observations.map((day) => ({
    mood: day.mood,
    weekday: day.weekday,
    residual: getResidual(day),
  }));
}

const getState = (group: DayGroup) => Number(group.isPresent);
const getPreviousState = (group: DayGroup) => Number(group.wasPresent);
const getMeanResidual = (group: DayGroup) => group.residualSum / group.dayCount;

/** Returns the part of a factor's state that the weekday and its previous state do not predict. */
function fitFactorResidual(groups: DayGroup[]): (group: DayGroup) => number {
  const [fittedWeight = 0] = fitWeekdayRegression(groups, getState, [getPreviousState]).slopes;
  const lagWeight = Math.max(MIN_FACTOR_LAG_WEIGHT, fittedWeight);
  return centerByWeekday(groups, (group) => getState(group) - lagWeight * getPreviousState(group));
}

/** Returns the squared errors, summed over a group's days, that remain once the factor is fitted. */
function fitSquaredError(groups: DayGroup[]): (group: DayGroup) => number {
  const fit = fitWeekdayRegression(groups, getMeanResidual, [getState, getPreviousState]);
  return (group) => {
    const withinGroup = group.residualSquareSum - group.residualSum * getMeanResidual(group);
    return withinGroup + group.dayCount * fit.getResidual(group) ** 2;
  };
}

/**
 * Regresses the mood residuals on the factor residuals and returns the slope with its two-sided
 * p-value, or null when the factor cannot be separated from its covariates.
 */
export function estimateFactorEffect(groups: DayGroup[]): { slope: number; pValue: number } | null {
  const sumGroups = (getTerm: (group: DayGroup) => number) => sum(groups.map(getTerm));
  const weekdayCount = new Set(groups.map((group) => group.weekday)).size;
  const degreesOfFreedom = sumGroups((group) => group.dayCount) - weekdayCount - SLOPE_COUNT;
  const getFactorResidual = fitFactorResidual(groups);
  const factorSumOfSquares = sumGroups((group) => group.dayCount * getFactorResidual(group) ** 2);
  if (degreesOfFreedom < 1 || factorSumOfSquares < MIN_FACTOR_SUM_OF_SQUARES) return null;
  const slope =
    sumGroups((group) => group.residualSum * getFactorResidual(group)) / factorSumOfSquares;

  const getSquaredError = fitSquaredError(groups);
  const pooledVariance = sumGroups(getSquaredError) / degreesOfFreedom / factorSumOfSquares;
  // The sandwich estimate stops one or two extreme days from carrying a rare factor.
  const sandwichVariance =
    sumGroups((group) => getFactorResidual(group) ** 2 * getSquaredError(group)) /
    factorSumOfSquares ** 2;
  const standardError = Math.sqrt(Math.max(pooledVariance, sandwichVariance, Number.EPSILON));

  return { slope, pValue: 2 * studentt.cdf(-Math.abs(slope) / standardError, degreesOfFreedom) };
}
