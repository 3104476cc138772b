import { COMBINING_MARKS, decomposeText, foldText } from '../text/fold-text';
import type { MoodRecord } from './entry';

const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/;

export interface MoodSearch {
  /** Every word must occur in the journal, a tag or a feeling word. */
  query: string;
  /** An entry needs any one of these scores. */
  scores?: readonly number[];
  /** An entry needs all of these tags. */
  tags?: readonly string[];
  /** Returns the current name of a tag key, which is what `query` is matched against. */
  getTagName?: (key: string) => string;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Keyed by identity: an edit replaces the entry object, so no element goes stale. */
const decomposedTextByEntry = new WeakMap<MoodRecord, string>();

/**
 * Returns one pattern per word of `query`. The patterns skip accents, which is faster without a
 * JIT than deleting the accents from every journal.
 */
function compileQuery(query: string): RegExp[] {
  const words = foldText(query).match(/\S+/g) ?? [];
  return words.map((word) => {
    const characters = [...word].map(
      (character) => `${character.replace(REGEXP_SYNTAX, '\\$&')}${COMBINING_MARKS.source}*`,
    );
    return new RegExp(characters.join(''));
  });
}

function getDecomposedText(entry: MoodRecord): string {
  let decomposed = decomposedTextByEntry.get(entry);
  if (decomposed === undefined) {
    decomposed = decomposeText([entry.journal ?? '', ...entry.feelings].join('\n'));
    decomposedTextByEntry.set(entry, decomposed);
  }
  return decomposed;
}

/** Tag names are matched apart from the cached text, because a rename replaces no entry. */
function createWordMatcher(pattern: RegExp, getTagName: (key: string) => string) {
  const isMatchByKey = new Map<string, boolean>();
  function matchesTag(key: string): boolean {
    let isMatch = isMatchByKey.get(key);
    if (isMatch === undefined) {
      isMatch = pattern.test(decomposeText(getTagName(key)));
      isMatchByKey.set(key, isMatch);
    }
    return isMatch;
  }
  return (entry: MoodRecord) =>
    pattern.test(getDecomposedText(entry)) || entry.tags.some(matchesTag);
}

/** Returns the matching entries in their input order. An empty query or filter matches all. */
export function searchMoodEntries<Entry extends MoodRecord>(
  entries: readonly Entry[],
  { query, scores = [], tags = [], getTagName = (key) => key }: MoodSearch,
): Entry[] {
  const matchers = compileQuery(query).map((pattern) => createWordMatcher(pattern, getTagName));
  return entries.filter(
    (entry) =>
      (scores.length === 0 || scores.includes(entry.score)) &&
      tags.every((tag) => entry.tags.includes(tag)) &&
      matchers.every((matchesWord) => matchesWord(entry)),
  );
}

/** Returns, for each code unit of the decomposed `text`, the range of `text` that it came from. */
function mapDecomposedOffsets(text: string): TextRange[] {
  const decomposedLengthByCharacter = new Map<string, number>();
  const sourceRanges: TextRange[] = [];
  let start = 0;
  for (const character of text) {
    const decomposedLength =
      decomposedLengthByCharacter.get(character) ?? decomposeText(character).length;
    decomposedLengthByCharacter.set(character, decomposedLength);
    const range = { start, end: start + character.length };
    for (let index = 0; index < decomposedLength; index += 1) sourceRanges.push(range);
    start = range.end;
  }
  return sourceRanges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint ranges of `text` to highlight. Call it for visible rows only. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const decomposed = decomposeText(text);
  const matches = compileQuery(query).flatMap((pattern) => [
    ...decomposed.matchAll(new RegExp(pattern, 'g')),
  ]);
  if (matches.length === 0) return [];
  const sourceRanges = mapDecomposedOffsets(text);
  const ranges = matches.flatMap((match) => {
    const first = sourceRanges[match.index];
    const last = sourceRanges[match.index + match[0].length - 1];
    return first && last ? { start: first.start, end: last.end } : [];
  });
  return mergeRanges(ranges);
}
