import { v5 as createUuidV5 } from 'uuid';

import { groupBy } from '../lists/group-by';
import { MOOD_ENTRY_LIMITS, type MoodRecord } from '../mood/entry';
import { getUtcOffsetMinutes, type LocalInstant } from '../time/local-time';
import { type EntryContent, toEntryContent } from './entry-content';
import { type RejectedRow, rejectRow } from './errors';
import { countUnknownLabels, getLabelScore, type UnknownMoodLabel } from './mood-labels';
import type { DaylioFile } from './parse-daylio-csv';

/** Changing the namespace or the name format makes the next import duplicate every entry. */
const ID_NAMESPACE = '7c1f0d52-6b0e-4a3d-9a57-3e8f5c2b41d6';

interface ImportRow {
  date: string;
  time: string;
  moodLabel: string;
  content: EntryContent;
}

export interface DaylioImportPlan {
  /** The rows that are not stored yet, oldest first. */
  newEntries: (ImportRow & { id: string })[];
  alreadyImportedCount: number;
  /** The labels of `newEntries` for which the member must choose a score. */
  unknownLabels: UnknownMoodLabel[];
  rejectedRows: RejectedRow[];
}

function isSameEntry({ content, moodLabel }: ImportRow, stored: MoodRecord): boolean {
  const serializeContent = ({ tags, feelings, journal }: EntryContent) =>
    JSON.stringify([tags, feelings, journal]);
  const score = getLabelScore(moodLabel) ?? stored.score;
  return score === stored.score && serializeContent(content) === serializeContent(stored);
}

/**
 * Gives the n rows of one minute the ids (minute, 0) to (minute, n - 1), and returns the rows
 * whose ids are not stored. Content only decides which of the rows those are.
 */
function selectNewRows(
  minute: string,
  rows: ImportRow[],
  storedEntries: ReadonlyMap<string, MoodRecord>,
): DaylioImportPlan['newEntries'] {
  const ids = rows.map((_, index) => createUuidV5(`${minute}/${index}`, ID_NAMESPACE));
  const unusedIds = ids.filter((id) => !storedEntries.has(id));
  if (unusedIds.length === 0) return [];

  const unmatchedRows = [...rows];
  for (const stored of ids.flatMap((id) => storedEntries.get(id) ?? [])) {
    const index = unmatchedRows.findIndex((row) => isSameEntry(row, stored));
    if (index >= 0) unmatchedRows.splice(index, 1);
  }
  // An entry that was edited after its import matches no row. It stands for the oldest one.
  const newRows = unmatchedRows.slice(-unusedIds.length);
  return unusedIds.flatMap((id, index) => {
    const row = newRows[index];
    return row ? { ...row, id } : [];
  });
}

export function rejectFutureEntries(file: DaylioFile, today: string): DaylioFile {
  const futureRows = file.entries
    .filter((entry) => entry.date > today)
    .map((entry) => rejectRow(entry.line, 'future_date'));
  return {
    entries: file.entries.filter((entry) => entry.date <= today),
    rejectedRows: [...file.rejectedRows, ...futureRows],
  };
}

/** Decides what an import of `file` adds to `storedEntries`, which is keyed by entry id. */
export function planDaylioImport(
  file: DaylioFile,
  storedEntries: ReadonlyMap<string, MoodRecord>,
): DaylioImportPlan {
  const rejectedRows = [...file.rejectedRows];
  const importRows: ImportRow[] = [];
  // Daylio writes the newest row first, so counting from the end is stable in later exports.
  for (const entry of [...file.entries].reverse()) {
    const { line, date, time, moodLabel } = entry;
    const content = toEntryContent(entry);
    if ((content.journal?.length ?? 0) > MOOD_ENTRY_LIMITS.journalLength) {
      rejectedRows.push(rejectRow(line, 'journal_too_long'));
    } else {
      importRows.push({ date, time, moodLabel, content });
    }
  }
  const newEntries = [...groupBy(importRows, ({ date, time }) => `${date}T${time}`)]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .flatMap(([minute, rows]) => selectNewRows(minute, rows, storedEntries));
  return {
    newEntries,
    alreadyImportedCount: importRows.length - newEntries.length,
    unknownLabels: countUnknownLabels(newEntries.map((entry) => entry.moodLabel)),
    rejectedRows: rejectedRows.sort((first, second) => first.line - second.line),
  };
}

/** Assumes the device time zone, and keeps the clock time even in an hour that DST skips. */
function toImportedInstant(date: string, time: string): LocalInstant {
  const offsetMinutes = Math.round(getUtcOffsetMinutes(new Date(`${date}T${time}:00`)));
  const instant = new Date(`${date}T${time}:00Z`);
  instant.setUTCMinutes(instant.getUTCMinutes() - offsetMinutes);
  return { at: instant.toISOString(), utc_offset_minutes: offsetMinutes };
}

/** Builds the rows to store. `scoreByLabel` must cover every label of `plan.unknownLabels`. */
export function buildImportedEntries(
  plan: DaylioImportPlan,
  scoreByLabel: ReadonlyMap<string, number>,
): { id: string; data: MoodRecord }[] {
  return plan.newEntries.map(({ id, date, time, moodLabel, content }) => {
    const score = getLabelScore(moodLabel, scoreByLabel);
    if (score === undefined) throw new RangeError(`scoreByLabel has no score for entry ${id}`);
    return { id, data: { score, ...content, ...toImportedInstant(date, time) } };
  });
}
