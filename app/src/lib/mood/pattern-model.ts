import { lstsq, mean, studentt, sum } from 'jstat';

import { countDaysBetween, getWeekday } from '../time/calendar';

/** Weight that a deviation from the mean mood keeps for each further day that passes. */
const PREVIOUS_MOOD_DECAY = 0.5;
/** Smoothing factor of the exponential moving average that follows slow drift. */
const BASELINE_SMOOTHING = 0.1;
/** Keeps a design matrix invertible when a column is constant or duplicated. */
const RIDGE_WEIGHT = 0.001;
/** Intercept, weekend, previous mood, baseline, the factor and its previous state. */
const PARAMETER_COUNT = 6;
/**
 * The mood residual has yesterday's effect partly subtracted, so the factor residual always
 * subtracts some of yesterday's state too. A fitted negative weight would also discard all the
 * evidence about a routine such as Monday, Wednesday and Friday.
 */
const MIN_FACTOR_LAG_WEIGHT = 0.1;
/** Excludes a factor that the weekend and its own previous state predict almost exactly. */
const MIN_FACTOR_SUM_OF_SQUARES = 2;

export interface ModelDay {
  mood: number;
  isWeekend: boolean;
  /** The part of the mood that earlier moods and the weekend do not predict. */
  residual: number;
}

/** The days that share the three flags, reduced to the sums that the regression needs. */
export interface DayGroup {
  isPresent: boolean;
  wasPresent: boolean;
  isWeekend: boolean;
  dayCount: number;
  moodSum: number;
  residualSum: number;
  residualSquareSum: number;
}

function solveLeastSquares(rows: number[][], responses: number[]): number[] {
  const columns = rows[0] ?? [];
  const ridgeRows = columns.map((_, row) =>
    columns.map((__, column) => (row === column ? RIDGE_WEIGHT : 0)),
  );
  return lstsq([...rows, ...ridgeRows], [...responses, ...columns.map(() => 0)]);
}

function predictResponse(row: number[], coefficients: number[]): number {
  return row.reduce((total, value, index) => total + value * (coefficients[index] ?? 0), 0);
}

/** Regresses mood on the weekend, the previous mood and its moving average. `days` is sorted. */
export function fitMoodModel(days: readonly { date: string; mood: number }[]): ModelDay[] {
  const moods = days.map((day) => day.mood);
  const meanMood = mean(moods);
  let baseline = 0;
  const rows = days.map((day, index) => {
    const previousDay = days[index - 1] ?? { date: day.date, mood: meanMood };
    const deviation = previousDay.mood - meanMood;
    const skippedDayCount = Math.max(0, countDaysBetween(previousDay.date, day.date) - 1);
    baseline += BASELINE_SMOOTHING * (deviation - baseline);
    const weekend = Number(getWeekday(day.date) >= 6);
    return [1, weekend, deviation * PREVIOUS_MOOD_DECAY ** skippedDayCount, baseline];
  });
  const coefficients = solveLeastSquares(rows, moods);
  return rows.map((row, index) => {
    const mood = moods[index] ?? meanMood;
    return { mood, isWeekend: row[1] === 1, residual: mood - predictResponse(row, coefficients) };
  });
}

const getWeekendRow = (group: DayGroup) => [1, Number(group.isWeekend)];
const getStreakRow = (group: DayGroup) => [...getWeekendRow(group), Number(group.wasPresent)];
const getFullRow = (group: DayGroup) => [...getStreakRow(group), Number(group.isPresent)];

/** Fits by least squares, with each group weighted by its day count. */
function fitGroups(
  groups: DayGroup[],
  getRow: (group: DayGroup) => number[],
  getResponse: (group: DayGroup) => number,
) {
  const coefficients = solveLeastSquares(
    groups.map((group) => getRow(group).map((value) => value * Math.sqrt(group.dayCount))),
    groups.map((group) => getResponse(group) * Math.sqrt(group.dayCount)),
  );
  const predict = (group: DayGroup) => predictResponse(getRow(group), coefficients);
  return { coefficients, predict };
}

/** Returns the part of a factor's state that its previous state and the weekend do not predict. */
function fitFactorResidual(groups: DayGroup[]): (group: DayGroup) => number {
  const streakFit = fitGroups(groups, getStreakRow, (group) => Number(group.isPresent));
  const lagWeight = Math.max(MIN_FACTOR_LAG_WEIGHT, streakFit.coefficients[2] ?? 0);
  const getChange = (group: DayGroup) =>
    Number(group.isPresent) - lagWeight * Number(group.wasPresent);
  const weekendFit = fitGroups(groups, getWeekendRow, getChange);
  return (group) => getChange(group) - weekendFit.predict(group);
}

/**
 * Regresses the mood residuals on the factor residuals and returns the slope with its two-sided
 * p-value, or null when the factor cannot be separated from its covariates.
 */
export function estimateFactorEffect(groups: DayGroup[]): { slope: number; pValue: number } | null {
  const sumGroups = (getTerm: (group: DayGroup) => number) => sum(groups.map(getTerm));
  const getFactorResidual = fitFactorResidual(groups);
  const factorSumOfSquares = sumGroups((group) => group.dayCount * getFactorResidual(group) ** 2);
  if (factorSumOfSquares < MIN_FACTOR_SUM_OF_SQUARES) return null;
  const slope =
    sumGroups((group) => group.residualSum * getFactorResidual(group)) / factorSumOfSquares;

  const moodFit = fitGroups(groups, getFullRow, (group) => group.residualSum / group.dayCount);
  const getSquaredError = (group: DayGroup) => {
    const prediction = moodFit.predict(group);
    return (
      group.residualSquareSum -
      2 * prediction * group.residualSum +
      group.dayCount * prediction ** 2
    );
  };
  const degreesOfFreedom = sumGroups((group) => group.dayCount) - PARAMETER_COUNT;
  const pooledVariance = sumGroups(getSquaredError) / degreesOfFreedom / factorSumOfSquares;
  // The sandwich estimate stops one or two extreme days from carrying a rare factor.
  const sandwichVariance =
    sumGroups((group) => getFactorResidual(group) ** 2 * getSquaredError(group)) /
    factorSumOfSquares ** 2;
  const standardError = Math.sqrt(Math.max(pooledVariance, sandwichVariance, Number.EPSILON));

  return { slope, pValue: 2 * studentt.cdf(-Math.abs(slope) / standardError, degreesOfFreedom) };
}
