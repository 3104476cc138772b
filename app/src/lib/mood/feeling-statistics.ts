import type { MoodRecord } from './entry';

export interface FeelingCount {
  feeling: string;
  entryCount: number;
  /** The mean score of the entries that have the word. */
  meanScore: number;
}

/** Counts the entries that have each feeling word: most frequent first, then in alphabetical order. */
export function countFeelings(entries: readonly MoodRecord[]): FeelingCount[] {
  const totalsByFeeling = new Map<string, { entryCount: number; scoreSum: number }>();
  for (const { feelings, score } of entries) {
    for (const feeling of new Set(feelings)) {
      const { entryCount, scoreSum } = totalsByFeeling.get(feeling) ?? {
        entryCount: 0,
        scoreSum: 0,
      };
      totalsByFeeling.set(feeling, { entryCount: entryCount + 1, scoreSum: scoreSum + score });
    }
  }
  return [...totalsByFeeling]
    .map(([feeling, { entryCount, scoreSum }]) => ({
      feeling,
      entryCount,
      meanScore: scoreSum / entryCount,
    }))
    .sort(
      (first, second) =>
        second.entryCount - first.entryCount || first.feeling.localeCompare(second.feeling),
    );
}
