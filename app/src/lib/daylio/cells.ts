import { decode } from 'html-entities';

/** Hours, then optional minutes, seconds and "am" or "pm". A spreadsheet may put a date first. */
const CLOCK_TIME =
  /^(?:[\d./-]{8,10}[t\s])?(\d{1,2})(?:[:.h](\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?$/;

// Only the tags of Daylio's editor count as markup, so "<3" and "<sigh>" stay text.
const ATTRIBUTES = String.raw`(?:\s+[\w-]+=(?:"[^"<>]*"|'[^'<>]*'|[^\s"'<>]+))*\s*/?>`;
const createTagPattern = (names: string) => `</?(?:${names})${ATTRIBUTES}`;
const LINE_BREAK_TAG = new RegExp(createTagPattern('br'), 'gi');
const LIST_ITEM_TAG = new RegExp(`<li${ATTRIBUTES}`, 'gi');
const BLOCK_TAGS = new RegExp(`(?:${createTagPattern('p|div|ul|ol|li|h[1-6]')}\n?)+`, 'gi');
const INLINE_TAG = new RegExp(createTagPattern('b|i|u|s|a|em|strong|strike|del|span|font'), 'gi');

/** Returns the HH:mm form of a 12-hour or 24-hour time, or null. */
export function parseClockTime(cell: string): string | null {
  const [, hourText, minuteText, meridiem] = CLOCK_TIME.exec(cell.toLowerCase()) ?? [];
  if (!minuteText && !meridiem) return null;
  let hour = Number(hourText);
  if (meridiem && hour <= 12) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  else if (meridiem === 'a') return null;
  if (hour > 23 || Number(minuteText) > 59) return null;
  return `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

/** Trims `text` and reduces each run of white space, no-break spaces included, to one space. */
export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Splits a cell of values joined by " | " into its distinct values. */
export function splitList(cell: string): string[] {
  return [...new Set(cell.split('|').map(collapseSpaces).filter(Boolean))];
}

export function convertHtmlToText(html: string): string {
  const text = html
    .replace(LIST_ITEM_TAG, '$&• ')
    .replace(BLOCK_TAGS, '\n')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(INLINE_TAG, '');
  // The strict scope needs the semicolon, so "a&copy=1" in a link stays as it is.
  return decode(text, { scope: 'strict' }).replaceAll('\u00a0', ' ').trim();
}
