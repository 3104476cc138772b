import { groupMoodDays } from '@/lib/mood/entry';
import { buildPatternDays, getTagPresence, type TrackedFactor } from '@/lib/mood/factors';
import {
  findMoodPatterns,
  getPatternShortfall,
  type MoodPattern,
  type PatternShortfall,
} from '@/lib/mood/patterns';
import type { MoodTag } from '@/lib/mood/tags';
import type { MoodFactor, TrackingModule } from '@/modules/types';
import type { RecordStore } from '@/services/records/record-store';

import { toMoodEntries } from './mood-entries';

export type AnalyzedFactor = MoodFactor | (TrackedFactor & { tag: MoodTag });

export interface MoodAnalysis {
  patterns: MoodPattern[];
  shortfall: PatternShortfall | null;
  loggedDayCount: number;
  factorById: Map<string, AnalyzedFactor>;
}

interface AnalysisOptions {
  fromDate: string;
  toDate: string;
  getTag: (key: string) => MoodTag;
  modules: readonly Pick<TrackingModule, 'listMoodFactors'>[];
}

export function getTagFactorId(key: string): string {
  return `tag/${key}`;
}

/** Compares daily mood with every tag in the period and every factor of `modules`. */
export function analyzeMood(
  store: RecordStore,
  { fromDate, toDate, getTag, modules }: AnalysisOptions,
): MoodAnalysis {
  const days = groupMoodDays(toMoodEntries(store.listRange('mood_entry', fromDate, toDate)));
  const tags = [...new Set(days.flatMap((day) => day.tags))].map(getTag);
  const factors: AnalyzedFactor[] = [
    ...tags.map((tag) => ({
      id: getTagFactorId(tag.key),
      tag,
      presenceByDate: getTagPresence(days, tag),
    })),
    ...modules.flatMap((module) => module.listMoodFactors?.(store, fromDate, toDate) ?? []),
  ];
  const patternDays = buildPatternDays(days, factors);
  return {
    patterns: findMoodPatterns(patternDays),
    shortfall: getPatternShortfall(patternDays),
    loggedDayCount: days.length,
    factorById: new Map(factors.map((factor) => [factor.id, factor])),
  };
}
