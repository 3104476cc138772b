import type { MOOD_SCORES } from '@/lib/mood/entry';

import type { ColorName } from '../theme/colors';

export { MOOD_SCORES } from '@/lib/mood/entry';

export type MoodScore = (typeof MOOD_SCORES)[number];

const SCORE_LABELS = { 1: 'Awful', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };

/** Rounds a score or a mean of scores to the nearest score. */
export function toMoodScore(value: number): MoodScore {
  return Math.min(5, Math.max(1, Math.round(value))) as MoodScore;
}

export function getMoodLabel(value: number): string {
  return SCORE_LABELS[toMoodScore(value)];
}

export function getMoodColor(value: number): ColorName {
  return `score-${toMoodScore(value)}`;
}
