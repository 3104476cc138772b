import { z } from 'zod';

import { localInstantSchema } from '../forms/schemas';
import type { LocalInstant } from '../time/local-time';
import { MOOD_ENTRY_LIMITS, type MoodRecord } from './entry';

const { tagCount, feelingCount, journalLength } = MOOD_ENTRY_LIMITS;

/** The shape of the form and of its draft, without the rules that a save must meet. */
export const checkInValuesSchema = z.object({
  score: z.number().nullable(),
  feelings: z.array(z.string()),
  tags: z.array(z.string()),
  journal: z.string(),
  /** Null until the member picks a time. */
  instant: localInstantSchema.nullable(),
});

export type CheckInValues = z.infer<typeof checkInValuesSchema>;

export function createCheckInSchema(getNowMs: () => number) {
  const { score, feelings, tags, journal, instant } = checkInValuesSchema.shape;
  return z.object({
    score: score.pipe(z.number('Pick the face that fits best.')),
    feelings: feelings.max(feelingCount, `Pick at most ${feelingCount} words.`),
    tags: tags.max(tagCount, `Pick at most ${tagCount} tags.`),
    journal: journal.max(journalLength, 'This note is too long for one check-in.'),
    instant: instant.refine(
      (value) => value === null || Date.parse(value.at) <= getNowMs(),
      'Pick a time that has already passed.',
    ),
  });
}

export type ValidCheckInValues = z.output<ReturnType<typeof createCheckInSchema>>;

export function toCheckInValues({ score, feelings, tags, journal }: MoodRecord): CheckInValues {
  return { score, feelings, tags, journal: journal ?? '', instant: null };
}

/** Keeps the time and the exact journal text of `saved` unless `values` changes them. */
export function toMoodRecord(
  values: ValidCheckInValues,
  saved: MoodRecord | undefined,
  now: LocalInstant,
): MoodRecord {
  const { score, feelings, tags } = values;
  const { at, utc_offset_minutes } = values.instant ?? saved ?? now;
  const editedJournal = values.journal.trim() || null;
  const journal = values.journal === saved?.journal ? saved.journal : editedJournal;
  return { score, feelings, tags, journal, at, utc_offset_minutes };
}
