import { createCheckedDates } from '../../../test/habit-factory';
import { computeStreak } from './streak';

const DAILY = [{ effectiveFrom: '2027-01-01', weekdays: [1, 2, 3, 4, 5, 6, 7] }];
const MON_WED_FRI = [{ effectiveFrom: '2027-01-04', weekdays: [1, 3, 5] }];

const toJanuaryDates = (...days) => days.map((day) => `2027-01-${String(day).padStart(2, '0')}`);

test('checking today after three checked days gives 4', () => {
  expect(computeStreak(DAILY, toJanuaryDates(8, 9, 10, 11), '2027-01-11').currentStreak).toBe(4);
});

test.each([
  ['2027-01-09', 3],
  ['2027-01-11', 3],
  ['2027-01-12', 0],
])('Mon/Wed/Fri checked on 4, 6 and 8 Jan has on %s a streak of %i', (today, currentStreak) => {
  const streak = computeStreak(MON_WED_FRI, toJanuaryDates(4, 6, 8), today);

  expect(streak).toEqual({ currentStreak, bestStreak: 3 });
});

test('a new schedule does not rewrite the past', () => {
  const schedules = [...MON_WED_FRI, { ...DAILY[0], effectiveFrom: '2027-01-09' }];

  expect(computeStreak(schedules, toJanuaryDates(4, 6, 8, 9), '2027-01-09').currentStreak).toBe(4);
});

test('schedules can be in any order', () => {
  const schedules = [{ ...DAILY[0], effectiveFrom: '2027-01-09' }, ...MON_WED_FRI];

  expect(computeStreak(schedules, toJanuaryDates(4, 6, 8, 9), '2027-01-09').bestStreak).toBe(4);
});

test('a check on an unscheduled day neither adds to the streak nor repairs it', () => {
  const streak = computeStreak(MON_WED_FRI, toJanuaryDates(4, 5, 7, 8), '2027-01-08');

  expect(streak).toEqual({ currentStreak: 1, bestStreak: 1 });
});

test('a check after today is not counted', () => {
  const streak = computeStreak(DAILY, toJanuaryDates(10, 11, 12), '2027-01-11');

  expect(streak).toEqual({ currentStreak: 2, bestStreak: 2 });
});

test('an empty schedule holds the streak', () => {
  const schedules = [
    ...DAILY,
    { effectiveFrom: '2027-01-03', weekdays: [] },
    { ...DAILY[0], effectiveFrom: '2027-01-20' },
  ];

  expect(computeStreak(schedules, toJanuaryDates(1, 2, 20), '2027-01-20').currentStreak).toBe(3);
});

test('a streak runs across a DST change', () => {
  const dates = ['2027-03-27', '2027-03-28', '2027-03-29'];

  expect(computeStreak(DAILY, dates, '2027-03-29').currentStreak).toBe(3);
});

test('dates can be in any order, and repeated', () => {
  expect(computeStreak(DAILY, toJanuaryDates(11, 9, 10, 9), '2027-01-11').currentStreak).toBe(3);
});

test('reads the checks of month summaries', () => {
  const checkedDates = createCheckedDates(['2027-01-30', '2027-01-31', '2027-02-01']);

  expect(computeStreak(DAILY, checkedDates, '2027-02-01').currentStreak).toBe(3);
});

test('no schedule gives no streak', () => {
  const streak = computeStreak([], toJanuaryDates(11), '2027-01-11');

  expect(streak).toEqual({ currentStreak: 0, bestStreak: 0 });
});
