import { MOOD_ENTRY_LIMITS, type MoodRecord } from '../mood/entry';
import { getLabelScore } from './mood-labels';
import type { DaylioEntry } from './parse-daylio-csv';

export type EntryContent = Pick<MoodRecord, 'tags' | 'feelings' | 'journal'>;

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/**
 * Maps a row to the fields of a mood entry. A custom mood becomes a feeling word. Scales, and
 * whatever exceeds a tag or feeling limit, are appended to the journal in full.
 */
export function toEntryContent(entry: DaylioEntry): EntryContent {
  const { tagCount, tagLength, feelingLength } = MOOD_ENTRY_LIMITS;
  const tags = [...new Set(entry.tags.map((tag) => truncateText(tag, tagLength)))].slice(
    0,
    tagCount,
  );
  const overflowTags = entry.tags.filter((tag) => !tags.includes(tag));
  const isCustomMood = getLabelScore(entry.moodLabel) === undefined;
  const isLabelTooLong = entry.moodLabel.length > feelingLength;
  const paragraphs = [
    entry.journal,
    entry.scales.join('\n'),
    isLabelTooLong && `Mood: ${entry.moodLabel}`,
    overflowTags.length > 0 && `Activities: ${overflowTags.join(', ')}`,
  ];
  return {
    tags,
    feelings: isCustomMood && !isLabelTooLong ? [entry.moodLabel] : [],
    journal: paragraphs.filter(Boolean).join('\n\n') || null,
  };
}
