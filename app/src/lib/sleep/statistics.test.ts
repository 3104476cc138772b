import { createMoodRecord } from '../../../test/mood-record';
import { createSleepEntry } from '../../../test/sleep-entry';
import { groupMoodDays } from '../mood/entry';
import {
  averageMoodAfterSleep,
  compareWithUsualSleep,
  groupByWakeWeek,
  groupSleepDays,
  summarizeSleepDays,
} from './statistics';

const twoNights = groupSleepDays([
  createSleepEntry('2027-03-09T23:30', '2027-03-10T07:00'),
  createSleepEntry('2027-03-12T00:30', '2027-03-12T07:00'),
]);

test('averages the hours over the logged nights only', () => {
  expect(summarizeSleepDays(twoNights)?.meanMinutes).toBe(420);
});

test('averages bedtimes across midnight', () => {
  expect(summarizeSleepDays(twoNights)?.meanBedTime).toBe('00:00');
});

test('averages bedtimes across noon', () => {
  const days = groupSleepDays([
    createSleepEntry('2027-03-09T11:00', '2027-03-09T18:00'),
    createSleepEntry('2027-03-10T13:00', '2027-03-10T20:00'),
  ]);

  expect(summarizeSleepDays(days)?.meanBedTime).toBe('12:00');
});

test('has no summary without a night', () => {
  expect(summarizeSleepDays([])).toBeNull();
});

test('pairs each night with the mood of its wake date', () => {
  const moodDays = groupMoodDays([
    createMoodRecord('2027-03-09', { score: 1 }),
    createMoodRecord('2027-03-10', { score: 4 }),
    createMoodRecord('2027-03-11', { score: 1 }),
    createMoodRecord('2027-03-12', { score: 5 }),
  ]);

  expect(averageMoodAfterSleep(twoNights, moodDays)).toBe(4.5);
});

test('has no mood average when no wake date has a check-in', () => {
  const moodDays = groupMoodDays([createMoodRecord('2027-03-09')]);

  expect(averageMoodAfterSleep(twoNights, moodDays)).toBeNull();
});

test('a nap adds to the total of its date and leaves the night as the main entry', () => {
  const night = createSleepEntry('2027-03-09T23:00', '2027-03-10T06:00');
  const nap = createSleepEntry('2027-03-10T14:00', '2027-03-10T14:30');

  expect(groupSleepDays([night, nap])).toEqual([
    { date: '2027-03-10', minutes: 450, mainEntry: night },
  ]);
});

test('only a night above the median is more sleep than usual, on its wake date', () => {
  const days = groupSleepDays([
    createSleepEntry('2027-03-09T23:00', '2027-03-10T01:00'),
    createSleepEntry('2027-03-10T23:00', '2027-03-11T06:00'),
    createSleepEntry('2027-03-12T23:00', '2027-03-13T07:00'),
  ]);

  expect(Object.fromEntries(compareWithUsualSleep(days))).toEqual({
    '2027-03-10': false,
    '2027-03-11': false,
    '2027-03-13': true,
  });
});

test('a night from Sunday to Monday belongs to the week that begins on that Monday', () => {
  const weeks = groupByWakeWeek([
    { data: createSleepEntry('2027-01-09T23:00', '2027-01-10T07:00') },
    { data: createSleepEntry('2027-01-10T23:00', '2027-01-11T07:00') },
  ]);

  expect([...weeks.keys()]).toEqual(['2027-01-04', '2027-01-11']);
});
