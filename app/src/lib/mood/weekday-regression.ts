import { lstsq, sum } from 'jstat';

/** Keeps a design matrix invertible when a column is zero or duplicated. */
const RIDGE_WEIGHT = 0.001;

/** Stands for `dayCount` days that have the same values. */
export interface Observation {
  weekday: number;
  dayCount: number;
}

type GetValue<Item> = (observation: Item) => number;

/** Returns a function that subtracts, from `getValue`, its mean on the observation's weekday. */
export function centerByWeekday<Item extends Observation>(
  observations: readonly Item[],
  getValue: GetValue<Item>,
): GetValue<Item> {
  const valueSums: number[] = [];
  const dayCounts: number[] = [];
  for (const observation of observations) {
    const { weekday, dayCount } = observation;
    valueSums[weekday] = (valueSums[weekday] ?? 0) + dayCount * getValue(observation);
    dayCounts[weekday] = (dayCounts[weekday] ?? 0) + dayCount;
  }
  return (observation) =>
    getValue(observation) -
    (valueSums[observation.weekday] ?? 0) / (dayCounts[observation.weekday] ?? 1);
}

/**
 * Regresses `getResponse` on `predictors` and one intercept per weekday, by least squares weighted
 * by `dayCount`. Centring gives the same slopes and residuals as seven more columns, at less cost.
 */
export function fitWeekdayRegression<Item extends Observation>(
  observations: readonly Item[],
  getResponse: GetValue<Item>,
  predictors: GetValue<Item>[],
): { slopes: number[]; getResidual: GetValue<Item> } {
  const getCenteredResponse = centerByWeekday(observations, getResponse);
  const centeredPredictors = predictors.map((getValue) => centerByWeekday(observations, getValue));
  const getWeightedValue = (observation: Item, getValue: GetValue<Item>) =>
    Math.sqrt(observation.dayCount) * getValue(observation);
  const rows = observations.map((observation) =>
    centeredPredictors.map((getValue) => getWeightedValue(observation, getValue)),
  );
  const responses = observations.map((observation) =>
    getWeightedValue(observation, getCenteredResponse),
  );
  const ridgeRows = predictors.map((_, row) =>
    predictors.map((__, column) => (row === column ? RIDGE_WEIGHT : 0)),
  );
  const slopes = lstsq([...rows, ...ridgeRows], [...responses, ...predictors.map(() => 0)]);
  const getResidual = (observation: Item) =>
    getCenteredResponse(observation) -
    sum(centeredPredictors.map((getValue, index) => getValue(observation) * (slopes[index] ?? 0)));
  return { slopes, getResidual };
}
