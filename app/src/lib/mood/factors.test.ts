import { createMoodRecord } from '../../../test/mood-record';
import { groupMoodDays } from './entry';
import { buildPatternDays, getTagPresence } from './factors';
import { createUnsavedTag } from './tags';

const DAYS = groupMoodDays([
  createMoodRecord('2027-01-04'),
  createMoodRecord('2027-01-05', { tags: ['Work', 'Choir'] }),
  createMoodRecord('2027-01-06'),
]);

test('a default tag is tracked on every logged day', () => {
  expect([...getTagPresence(DAYS, createUnsavedTag('Work', 0)).values()]).toEqual([
    false,
    true,
    false,
  ]);
});

test('an added tag is not tracked before its first use', () => {
  expect([...getTagPresence(DAYS, createUnsavedTag('Choir', 0)).keys()]).toEqual([
    '2027-01-05',
    '2027-01-06',
  ]);
});

test('an archived tag is not tracked after its last use', () => {
  const tag = { ...createUnsavedTag('Work', 0), is_archived: true };

  expect([...getTagPresence(DAYS, tag).keys()]).toEqual(['2027-01-04', '2027-01-05']);
});

test('a date that a factor omits is unknown', () => {
  const presenceByDate = new Map([
    ['2027-01-04', true],
    ['2027-01-05', false],
  ]);

  expect(buildPatternDays(DAYS, [{ id: 'run', presenceByDate }])).toMatchObject([
    { factors: ['run'], unknownFactors: [] },
    { factors: [], unknownFactors: [] },
    { factors: [], unknownFactors: ['run'] },
  ]);
});
