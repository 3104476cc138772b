const DEFAULT_SCORES = new Map([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

export interface UnknownMoodLabel {
  /** In lower case, so that spellings which differ only in case share one score. */
  label: string;
  entryCount: number;
}

/** Returns the score of one of Daylio's five default moods, or else the one in `scoreByLabel`. */
export function getLabelScore(
  label: string,
  scoreByLabel?: ReadonlyMap<string, number>,
): number | undefined {
  return DEFAULT_SCORES.get(label.toLowerCase()) ?? scoreByLabel?.get(label.toLowerCase());
}

/** Lists the labels that have no default score, most frequent first. */
export function countUnknownLabels(labels: string[]): UnknownMoodLabel[] {
  const countByLabel = new Map<string, number>();
  for (const label of labels.map((text) => text.toLowerCase())) {
    if (!DEFAULT_SCORES.has(label)) countByLabel.set(label, (countByLabel.get(label) ?? 0) + 1);
  }
  return [...countByLabel]
    .map(([label, entryCount]) => ({ label, entryCount }))
    .sort((first, second) => second.entryCount - first.entryCount);
}
