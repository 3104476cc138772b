export const DEFAULT_DAY_COUNT = 30;

/** A shorter period rarely holds enough days to tell a pattern from chance. */
export const MIN_PATTERN_DAY_COUNT = 90;

const YEAR_DAY_COUNT = 365;

export const MOOD_RANGES = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: YEAR_DAY_COUNT, label: 'Year' },
];

/** Completes "the last …". */
export function describeRange(dayCount: number): string {
  return dayCount === YEAR_DAY_COUNT ? '12 months' : `${dayCount} days`;
}

/** Returns the shortest range from the default up that reaches `daysAgo`, or else the longest. */
export function findCoveringDayCount(daysAgo: number): number {
  const range = MOOD_RANGES.find(({ value }) => value >= DEFAULT_DAY_COUNT && value > daysAgo);
  return range?.value ?? YEAR_DAY_COUNT;
}
