import { createMoodRecord } from '../../../test/mood-record';
import { groupMoodDays } from './entry';
import { countTags, summarizeTag } from './tag-statistics';

const entries = [
  createMoodRecord('2027-01-04T08:00', { score: 5, tags: ['run', 'friends'] }),
  createMoodRecord('2027-01-04T19:00', { score: 3, tags: ['work'] }),
  createMoodRecord('2027-01-05', { score: 2, tags: ['work'] }),
];
const days = groupMoodDays(entries);

test('tags are sorted by count, then by name', () => {
  expect(countTags(entries)).toEqual([
    { tag: 'work', entryCount: 2 },
    { tag: 'friends', entryCount: 1 },
    { tag: 'run', entryCount: 1 },
  ]);
});

test('a tag summary compares whole days with and without the tag', () => {
  expect(summarizeTag(days, 'run')).toMatchObject({
    withTag: { mean: 4, dayCount: 1 },
    withoutTag: { mean: 2, dayCount: 1 },
  });
});

test('a tag summary lists only the entries that have the tag', () => {
  expect(summarizeTag(days, 'run').entries).toEqual([entries[0]]);
});

test('a tag summary has the date of the last use', () => {
  expect(summarizeTag(days, 'work').lastDate).toBe('2027-01-05');
});

test('an unused tag has an empty summary', () => {
  expect(summarizeTag(days, 'yoga')).toMatchObject({
    entries: [],
    withTag: { mean: null },
    lastDate: null,
  });
});
