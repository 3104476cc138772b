import Papa from 'papaparse';

import { DaylioFileError, type RejectedRow, rejectRow } from './errors';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is sought in this many lines, which allows for titles and empty rows. */
const HEADER_SEARCH_LINE_COUNT = 20;
/** Limits the repeated parsing that follows each unclosed quote. */
const MAX_BROKEN_ROW_COUNT = 100;

type ColumnName =
  | 'fulldate'
  | 'year'
  | 'date'
  | 'weekday'
  | 'time'
  | 'mood'
  | 'activities'
  | 'scales'
  | 'notetitle'
  | 'note';

export interface TableRow {
  line: number;
  /** Returns the trimmed cell, or an empty string when the file has no such column. */
  getCell: (column: ColumnName) => string;
}

interface Header {
  lineIndex: number;
  delimiter: string;
  columns: string[];
}

interface CsvRecord {
  line: number;
  cells: string[];
}

function toColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[^a-z]/g, '');
}

function isDaylioHeader(columns: string[]): boolean {
  const hasColumns = (...names: ColumnName[]) => names.every((name) => columns.includes(name));
  return hasColumns('time', 'mood') && (hasColumns('fulldate') || hasColumns('year', 'date'));
}

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, HEADER_SEARCH_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(toColumnName);
      if (isDaylioHeader(columns)) return { lineIndex, delimiter, columns };
    }
  }
  throw new DaylioFileError(
    'not_daylio',
    'This isn’t a Daylio CSV export. In Daylio, choose More, Export Entries, then CSV.',
  );
}

/** Reads records from `firstLine` on. `brokenLine` is the line of the first unclosed quote. */
function readRecords(lines: string[], firstLine: number, delimiter: string) {
  const text = lines.slice(firstLine - 1).join('\n');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const errorRows = new Set(errors.map((error) => error.row));
  const unclosedRow = errors.find((error) => error.code === 'MissingQuotes')?.row;
  const records: CsvRecord[] = [];
  let line = firstLine;
  for (const [rowIndex, cells] of data.entries()) {
    const lineCount = cells.join('').split('\n').length;
    // A stray quote is harmless within one line, but across lines it has absorbed other rows.
    if (rowIndex === unclosedRow || (errorRows.has(rowIndex) && lineCount > 1)) {
      return { records, brokenLine: line };
    }
    records.push({ line, cells });
    line += lineCount;
  }
  return { records, brokenLine: null };
}

function readAllRecords(lines: string[], header: Header) {
  let records: CsvRecord[] = [];
  const brokenLines: number[] = [];
  let firstLine = header.lineIndex + 2;
  while (brokenLines.length <= MAX_BROKEN_ROW_COUNT) {
    const part = readRecords(lines, firstLine, header.delimiter);
    records = records.concat(part.records);
    if (part.brokenLine === null) return { records, brokenLines };
    brokenLines.push(part.brokenLine);
    firstLine = part.brokenLine + 1;
  }
  throw new DaylioFileError(
    'not_daylio',
    `This file has unclosed quotation marks from line ${brokenLines[0]} on. Export it from Daylio again.`,
  );
}

/** Splits a Daylio CSV into rows with named cells, leaving out empty rows and repeated headers. */
export function readDaylioTable(text: string): { rows: TableRow[]; rejectedRows: RejectedRow[] } {
  const lines = text.split(/\r\n?|\n/);
  const header = findHeader(lines);
  const { records, brokenLines } = readAllRecords(lines, header);
  const columnCount = header.columns.findLastIndex(Boolean) + 1;
  const timeIndex = header.columns.indexOf('time');
  const rows: TableRow[] = [];
  const rejectedRows = brokenLines.map((line) => rejectRow(line, 'broken_quotes'));
  for (const record of records) {
    const cells = record.cells.map((cell) => cell.trim());
    if (!cells.some(Boolean) || toColumnName(cells[timeIndex] ?? '') === 'time') continue;
    if (cells.slice(columnCount).some(Boolean)) {
      rejectedRows.push(rejectRow(record.line, 'extra_fields'));
    } else {
      const getCell = (column: ColumnName) => cells[header.columns.indexOf(column)] ?? '';
      rows.push({ line: record.line, getCell });
    }
  }
  return { rows, rejectedRows };
}
