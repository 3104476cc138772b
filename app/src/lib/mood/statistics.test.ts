import { createMoodRecord } from '../../../test/mood-record';
import { groupMoodDays } from './entry';
import {
  computeMovingAverage,
  computeScoreDistribution,
  computeTimeOfDayAverages,
  computeWeekdayAverages,
  getTimeOfDay,
  listDailyMeans,
  summarizeMoodDays,
} from './statistics';

const entries = [
  createMoodRecord('2027-01-04T08:00', { score: 5 }),
  createMoodRecord('2027-01-04T09:00', { score: 5 }),
  createMoodRecord('2027-01-04T19:00', { score: 2 }),
  createMoodRecord('2027-01-06T08:00', { score: 1 }),
];
const days = groupMoodDays(entries);

test('daily means leave an unlogged day empty', () => {
  const dailyMeans = listDailyMeans(days, '2027-01-04', '2027-01-06');

  expect(dailyMeans.map(({ mean }) => mean)).toEqual([4, null, 1]);
});

test('a summary weights each day equally', () => {
  expect(summarizeMoodDays(days)).toMatchObject({ mean: 2.5, dayCount: 2, entryCount: 4 });
});

test('a summary names the highest and the lowest day', () => {
  expect(summarizeMoodDays(days)).toMatchObject({
    highestDay: { date: '2027-01-04' },
    lowestDay: { date: '2027-01-06' },
  });
});

test('a single day is neither highest nor lowest', () => {
  expect(summarizeMoodDays(days.slice(0, 1))).toMatchObject({ highestDay: null, lowestDay: null });
});

test('an empty range has no mean', () => {
  expect(summarizeMoodDays([]).mean).toBeNull();
});

test('the distribution has a share for every score', () => {
  expect(computeScoreDistribution(entries).map(({ share }) => share)).toEqual([
    0.25, 0.25, 0, 0, 0.5,
  ]);
});

test('the distribution of no entries is all zeros', () => {
  expect(computeScoreDistribution([]).map(({ share }) => share)).toEqual([0, 0, 0, 0, 0]);
});

test('weekday averages start on Monday', () => {
  expect(computeWeekdayAverages(days).map(({ mean }) => mean)).toEqual([
    4,
    null,
    1,
    null,
    null,
    null,
    null,
  ]);
});

test('a date counts once in a time-of-day average', () => {
  expect(computeTimeOfDayAverages(entries)[0]).toEqual({
    timeOfDay: 'morning',
    mean: 3,
    dayCount: 2,
  });
});

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
  ['22:00', 'night'],
])('%s counts as %s', (time, expected) => {
  expect(getTimeOfDay(createMoodRecord(`2027-01-04T${time}`))).toBe(expected);
});

test('the time of day is that of the clock on which the entry was logged', () => {
  expect(getTimeOfDay(createMoodRecord('2027-03-11T07:30', { utc_offset_minutes: -480 }))).toBe(
    'night',
  );
});

test('the moving average bridges a short gap, but not a long one or the ends', () => {
  const dailyMeans = [null, 2, null, 4, null, null, null, 5, null].map((mean) => ({ mean }));

  expect(computeMovingAverage(dailyMeans, 1)).toEqual([null, 2, 3, 4, 4, null, 5, 5, null]);
});
