const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10, 20];
const MAXIMUM_INTERVAL_COUNT = 3;

export interface AxisScale {
  minimum: number;
  maximum: number;
  /** Evenly spaced and ascending, from `minimum` to `maximum`. */
  ticks: number[];
}

/** Returns two to four round ticks that enclose the non-null `values`. */
export function computeAxisScale(values: (number | null)[]): AxisScale {
  const numbers = values.filter((value) => value !== null);
  const lowest = numbers.length > 0 ? Math.min(...numbers) : 0;
  const highest = Math.max(lowest + 1, ...numbers);
  const magnitude = 10 ** Math.floor(Math.log10((highest - lowest) / MAXIMUM_INTERVAL_COUNT));
  const countIntervals = (step: number) => Math.ceil(highest / step) - Math.floor(lowest / step);
  const step =
    STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (candidate) => countIntervals(candidate) <= MAXIMUM_INTERVAL_COUNT,
    ) ?? highest - lowest;
  const getTick = (index: number) =>
    Number(((Math.floor(lowest / step) + index) * step).toPrecision(12));
  const intervalCount = countIntervals(step);
  return {
    minimum: getTick(0),
    maximum: getTick(intervalCount),
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => getTick(index)),
  };
}
