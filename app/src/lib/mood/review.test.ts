import { createMoodRecord } from '../../../test/mood-record';
import { groupMoodDays } from './entry';
import { buildWeeklyReview, findOnThisDay } from './review';

describe('buildWeeklyReview', () => {
  const days = groupMoodDays([
    createMoodRecord('2027-01-03', { score: 2, tags: ['work'] }),
    createMoodRecord('2027-01-04', { score: 4, tags: ['run'], journal: 'Cold morning' }),
    createMoodRecord('2027-01-10', { score: 5 }),
    createMoodRecord('2027-01-11', { score: 1 }),
  ]);

  test('covers Monday to Sunday', () => {
    expect(buildWeeklyReview(days, '2027-01-07')).toMatchObject({
      fromDate: '2027-01-04',
      toDate: '2027-01-10',
      mean: 4.5,
      journalCount: 1,
      entries: [{ score: 4 }, { score: 5 }],
    });
  });

  test('compares the mean with the week before', () => {
    expect(buildWeeklyReview(days, '2027-01-07').meanChange).toBe(2.5);
  });

  test('the first week has no comparison', () => {
    expect(buildWeeklyReview(days, '2027-01-03').meanChange).toBeNull();
  });
});

describe('findOnThisDay', () => {
  test('lists the same date in earlier years, latest first', () => {
    const days = ['2024-01-10', '2026-01-10', '2026-01-11', '2027-01-10'].map((date) => ({ date }));

    expect(findOnThisDay(days, '2027-01-10')).toEqual([
      { date: '2026-01-10', yearsAgo: 1 },
      { date: '2024-01-10', yearsAgo: 3 },
    ]);
  });

  test.each([
    ['2027-02-28', 1],
    ['2028-02-28', 0],
    ['2028-02-29', 1],
  ])('on %s, 29 February appears %d time(s)', (today, expected) => {
    expect(findOnThisDay([{ date: '2024-02-29' }], today)).toHaveLength(expected);
  });
});
