import { collapseSpaces, convertHtmlToText, parseClockTime, splitList } from './cells';
import { resolveRowDates } from './dates';
import { DaylioFileError, type RejectedRow, rejectRow } from './errors';
import { readDaylioTable, type TableRow } from './table';

/** In bytes before the file is read, in characters after. Ten years of long notes take half. */
export const MAX_DAYLIO_FILE_SIZE = 20_000_000;

export interface DaylioEntry {
  /** The line of the file on which the row starts, counted from 1. */
  line: number;
  date: string;
  /** HH:mm, without a time zone. */
  time: string;
  moodLabel: string;
  tags: string[];
  /** The note's title and text, as plain text. */
  journal: string;
  /** For example "Sleep Quality: 5/10 points". */
  scales: string[];
}

export interface DaylioFile {
  /** In the order of the file. */
  entries: DaylioEntry[];
  rejectedRows: RejectedRow[];
}

/** Throws the `too_large` error. Call it with the file's byte count before reading the file. */
export function checkDaylioFileSize(size: number): void {
  if (size <= MAX_DAYLIO_FILE_SIZE) return;
  throw new DaylioFileError(
    'too_large',
    `This file is over ${MAX_DAYLIO_FILE_SIZE / 1_000_000} MB. Split it into smaller files and import them one by one.`,
  );
}

/** Decoding another encoding as UTF-8 turns every non-ASCII character into U+FFFD. */
function checkEncoding(text: string): void {
  if (!text.includes('\ufffd') || /[\u0080-\ufefe\uff00-\ufffc]/.test(text)) return;
  throw new DaylioFileError(
    'not_utf8',
    'Some letters in this file can’t be read. Use the original export, or save it as “CSV UTF-8”.',
  );
}

function parseRow({ line, getCell }: TableRow, date: string | null): DaylioEntry | RejectedRow {
  const time = parseClockTime(getCell('time'));
  const moodLabel = collapseSpaces(getCell('mood'));
  if (date === null) return rejectRow(line, 'invalid_date');
  if (time === null) return rejectRow(line, 'invalid_time');
  if (moodLabel === '') return rejectRow(line, 'missing_mood');
  const journal = [getCell('notetitle'), getCell('note')]
    .map(convertHtmlToText)
    .filter(Boolean)
    .join('\n\n');
  const tags = splitList(getCell('activities'));
  return { line, date, time, moodLabel, tags, journal, scales: splitList(getCell('scales')) };
}

/** Reads a Daylio CSV export. Throws a `DaylioFileError` when the whole file is unusable. */
export function parseDaylioCsv(text: string): DaylioFile {
  checkDaylioFileSize(text.length);
  // ASCII text that was saved as UTF-16 has a NUL beside each character.
  const { rows, rejectedRows } = readDaylioTable(text.replaceAll('\0', ''));
  checkEncoding(text);
  const dates = resolveRowDates(rows);
  const entries: DaylioEntry[] = [];
  rows.forEach((row, index) => {
    const result = parseRow(row, dates[index] ?? null);
    if ('reason' in result) rejectedRows.push(result);
    else entries.push(result);
  });
  return { entries, rejectedRows: rejectedRows.sort((first, second) => first.line - second.line) };
}
