import { findMatchRanges } from './search';

const LEADING_CONTEXT_LENGTH = 60;
/** More than a list row can show. */
const EXCERPT_LENGTH = 400;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Returns the start of a word shortly before `matchStart`, or 0 when the match is near the top. */
function findExcerptStart(text: string, matchStart: number): number {
  if (matchStart <= LEADING_CONTEXT_LENGTH) return 0;
  const spaceIndex = text.indexOf(' ', matchStart - LEADING_CONTEXT_LENGTH);
  return spaceIndex >= 0 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
}

/** Cuts `journal` to one paragraph around the first match of `query`, split at every match. */
export function splitExcerpt(journal: string, query: string): ExcerptPart[] {
  const text = journal.replace(/\s+/g, ' ');
  const ranges = query === '' ? [] : findMatchRanges(text, query);
  let offset = findExcerptStart(text, ranges[0]?.start ?? 0);
  const endOffset = offset + EXCERPT_LENGTH;
  const parts: ExcerptPart[] = [{ text: offset > 0 ? '…' : '', isMatch: false }];
  for (const { start, end } of ranges.filter((range) => range.end <= endOffset)) {
    parts.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  parts.push({ text: text.slice(offset, endOffset), isMatch: false });
  return parts.filter((part) => part.text !== '');
}
