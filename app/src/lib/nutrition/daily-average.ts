/**
 * Averages the logged (non-null) `totals`, of which the last is today's. Today is unfinished, so it
 * counts only when no other day is logged.
 */
export function computeDailyAverage(totals: readonly (number | null)[]): number | null {
  const pastTotals = totals.slice(0, -1).filter((total) => total !== null);
  if (pastTotals.length === 0) return totals.at(-1) ?? null;
  return pastTotals.reduce((sum, total) => sum + total) / pastTotals.length;
}
