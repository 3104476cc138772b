import { createMoodRecord } from '../../../test/mood-record';
import { findMatchRanges, searchMoodEntries } from './search';

const createEntry = (overrides) => createMoodRecord('2027-01-04', overrides);

describe('searchMoodEntries', () => {
  const walk = createEntry({ score: 5, journal: 'Long walk', tags: ['Friends', 'Outdoors'] });
  const office = createEntry({
    score: 2,
    journal: 'Long day',
    tags: ['Friends'],
    feelings: ['tense'],
  });
  const entries = [walk, office];

  test.each([
    ['Café', 'CAFE'],
    ['cafe', 'café'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['Ёлка', 'елка'],
    ['ΚΑΦΈΣ', 'καφες'],
    ['didn’t', "didn't"],
    ['why (not)?', '(not)?'],
  ])('finds %s by %s', (journal, query) => {
    expect(searchMoodEntries([createEntry({ journal })], { query })).toHaveLength(1);
  });

  test('every word must match, in the journal or a tag', () => {
    expect(searchMoodEntries(entries, { query: 'outdoors  long' })).toEqual([walk]);
  });

  test('finds a feeling word', () => {
    expect(searchMoodEntries(entries, { query: 'tense' })).toEqual([office]);
  });

  test('a blank query matches every entry', () => {
    expect(searchMoodEntries(entries, { query: ' ' })).toEqual(entries);
  });

  test('the score filter accepts any of its scores', () => {
    expect(searchMoodEntries(entries, { query: 'long', scores: [1, 2] })).toEqual([office]);
  });

  test('the tag filter needs all of its tags', () => {
    expect(searchMoodEntries(entries, { query: '', tags: ['Friends', 'Outdoors'] })).toEqual([
      walk,
    ]);
  });

  test('a renamed tag is found by its current name only', () => {
    const getTagName = (key) => (key === 'Outdoors' ? 'Nature' : key);

    expect(searchMoodEntries([walk], { query: 'nature', getTagName })).toEqual([walk]);
    expect(searchMoodEntries([walk], { query: 'outdoors', getTagName })).toEqual([]);
  });

  test('an edited entry is searched by its new text', () => {
    searchMoodEntries([walk], { query: 'walk' });

    expect(searchMoodEntries([{ ...walk, journal: 'Swim' }], { query: 'walk' })).toEqual([]);
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['every occurrence', 'Tea, then tea', 'tea', ['Tea', 'tea']],
    ['a letter with its combining accent', 'cafe\u0301 noir', 'cafe', ['cafe\u0301']],
    ['a word after a letter that expands', 'Große Freude', 'freude', ['Freude']],
    ['a word after an emoji', '🌿 calm', 'calm', ['calm']],
    ['a word after decomposed syllables', '오늘 산책', '산책', ['산책']],
    ['overlapping words as one range', 'sunshine', 'suns shine', ['sunshine']],
    ['nothing without a match', 'rain', 'sun', []],
  ])('highlights %s', (_, text, query, expected) => {
    const ranges = findMatchRanges(text, query);

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});
