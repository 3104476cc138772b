import { getWeekday, shiftDate } from '../time/calendar';
import { DaylioFileError } from './errors';
import { findNamedMonth } from './month-names';
import type { TableRow } from './table';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
/** Spreadsheets count days from this date. */
const SERIAL_EPOCH = '1899-12-30';
const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

type DateOrder = 'day-first' | 'month-first' | 'year-first' | 'named-month';

/** One possible interpretation of a date cell. */
interface DateCandidate {
  order: DateOrder;
  date: string;
}

function listNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Returns one candidate, or none when the date does not exist. */
function toCandidates(order: DateOrder, year = NaN, month = NaN, day = NaN): DateCandidate[] {
  const fullYear = year < 100 ? 2000 + year : year;
  if (!(fullYear >= MIN_YEAR && fullYear <= MAX_YEAR)) return [];
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return [];
  return [{ order, date: date.toISOString().slice(0, 10) }];
}

/** `knownYear` replaces the year in `cell`, which a spreadsheet may have invented. */
function listCandidates(cell: string, knownYear?: number): DateCandidate[] {
  const text = cell
    .replace(/[T\s]\d{1,2}:\d\d.*$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{5})(?:[.,]0+)?$/, (_, serial) => shiftDate(SERIAL_EPOCH, Number(serial)));
  const numbers = listNumbers(text);
  if (numbers.length > 3) return [];
  const [first = NaN, second, third] = numbers;
  const startsWithYear = first > 31;

  const month = numbers.length < 3 ? findNamedMonth(text) : null;
  if (month !== null) {
    const [year, day] = startsWithYear ? [first, second] : [second, first];
    return toCandidates('named-month', knownYear ?? year, month, day);
  }
  const yearFirst = toCandidates('year-first', knownYear ?? first, second, third);
  if (startsWithYear) return yearFirst;
  return [
    ...toCandidates('day-first', knownYear ?? third, second, first),
    ...toCandidates('month-first', knownYear ?? third, first, second),
    // Only locales that separate with hyphens put a two-digit year first.
    ...(text.includes('-') ? yearFirst : []),
  ];
}

/** Narrows `candidates` to those that satisfy `predicate`, unless that leaves none. */
function narrowCandidates(
  candidates: DateCandidate[],
  predicate: (candidate: DateCandidate) => boolean,
): DateCandidate[] {
  const matches = candidates.filter(predicate);
  return matches.length > 0 ? matches : candidates;
}

function isAmbiguous(candidates: DateCandidate[]): boolean {
  return candidates.some(({ date }) => date !== candidates[0]?.date);
}

/** Lists the dates that a row can mean, given its own date and weekday columns. */
function listRowCandidates({ getCell }: TableRow): DateCandidate[] {
  let candidates = getCell('fulldate')
    ? listCandidates(getCell('fulldate'))
    : listCandidates(getCell('date'), Number(getCell('year') || NaN));
  if (!isAmbiguous(candidates)) return candidates;

  const month = findNamedMonth(getCell('date'));
  if (month !== null) {
    const dateNumbers = listNumbers(getCell('date'));
    candidates = narrowCandidates(
      candidates,
      ({ date }) =>
        Number(date.slice(5, 7)) === month && dateNumbers.includes(Number(date.slice(8))),
    );
  }
  const weekday = WEEKDAY_PREFIXES.indexOf(getCell('weekday').slice(0, 3).toLowerCase()) + 1;
  return narrowCandidates(candidates, ({ date }) => getWeekday(date) === weekday);
}

/**
 * Returns each row's yyyy-MM-dd date, or null where it has none. A row that is ambiguous by
 * itself takes the order of day and month that the other rows prove.
 */
export function resolveRowDates(rows: TableRow[]): (string | null)[] {
  const candidatesByRow = rows.map(listRowCandidates);
  const provenOrders = new Set(
    candidatesByRow.flatMap((candidates) => (candidates.length === 1 ? candidates[0]?.order : [])),
  );
  return rows.map(({ line, getCell }, index) => {
    const candidates = narrowCandidates(candidatesByRow[index] ?? [], ({ order }) =>
      provenOrders.has(order),
    );
    if (isAmbiguous(candidates)) {
      const value = getCell('fulldate') || getCell('date');
      throw new DaylioFileError(
        'ambiguous_date',
        `The date “${value}” on line ${line} could have the day or the month first. Use the original export, or save the dates as year-month-day.`,
      );
    }
    return candidates[0]?.date ?? null;
  });
}
