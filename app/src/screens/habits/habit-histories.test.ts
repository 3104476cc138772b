import { updateHabit } from '@/lib/habits/habit';
import { getDayCompletion, getRecentCompletion } from '@/lib/habits/history';
import { listDates } from '@/lib/time/calendar';

import { createDailyHabit } from '../../../test/habit-factory';
import { createSyncFixture } from '../../../test/sync-fixture';
import { listHabitHistories } from './habit-histories';
import { listHabitMoodFactors } from './mood-factors';

const TODAY = '2027-01-11';

function createFixture(habit, checkedDates) {
  const fixture = createSyncFixture();
  if (habit) fixture.records.save('habit', 'a', habit);
  fixture.records.saveMany(
    'habit_check',
    checkedDates.map((date) => ({ id: `a:${date}`, data: { habit_id: 'a', date } })),
  );
  return fixture;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) }));
afterEach(() => jest.useRealTimers());

test('checks backdated to before the habit was created count', () => {
  const { records } = createFixture(createDailyHabit(TODAY), listDates('2027-01-08', TODAY));

  expect(listHabitHistories(records, TODAY)[0].currentStreak).toBe(4);
});

test('new weekdays on the day of creation leave backdated checks as they were', () => {
  const { records } = createFixture(createDailyHabit(TODAY), listDates('2027-01-08', '2027-01-10'));
  const [{ data }] = listHabitHistories(records, TODAY);

  records.save(
    'habit',
    'a',
    updateHabit(data, { weekdays: [2] }, { today: TODAY, isCheckedToday: false }),
  );

  expect(listHabitHistories(records, TODAY)[0].currentStreak).toBe(3);
});

test('a check that arrives before its habit counts once the habit does', () => {
  const { records } = createFixture(null, [TODAY]);
  const orphanResult = listHabitHistories(records, TODAY);

  records.save('habit', 'a', createDailyHabit(TODAY));

  expect(orphanResult).toEqual([]);
  expect(listHabitHistories(records, TODAY)[0].currentStreak).toBe(1);
});

test('removing a check of an earlier month shortens the streak', () => {
  const { records } = createFixture(createDailyHabit('2026-12-01'), listDates('2026-12-01', TODAY));
  listHabitHistories(records, TODAY);

  records.remove('habit_check', 'a:2026-12-31');

  expect(listHabitHistories(records, TODAY)).toMatchObject([{ currentStreak: 11, bestStreak: 30 }]);
});

test('streaks need no synced check row after a restart', async () => {
  const dates = listDates('2026-12-01', TODAY);
  const { records, device, sync, restart } = createFixture(createDailyHabit('2026-12-01'), dates);
  await sync.syncNow();
  listHabitHistories(records, TODAY);
  const readEntry = jest.spyOn(device.storage.instances.get('account').entries, 'get');

  const [{ currentStreak }] = listHabitHistories(restart().records, TODAY);

  expect(currentStreak).toBe(42);
  expect(readEntry).not.toHaveBeenCalledWith('row/habit_check/a:2026-12-01');
});

test('an unchecked today does not lower the completion rate', () => {
  const { records } = createFixture(createDailyHabit('2027-01-09'), ['2027-01-09', '2027-01-10']);

  const completion = getRecentCompletion(listHabitHistories(records, TODAY), TODAY);

  expect(completion).toEqual({ doneCount: 2, scheduledCount: 2 });
});

test('an archived habit still counts on its past days', () => {
  const habit = createDailyHabit('2027-01-09');
  const schedules = [...habit.schedules, { effective_from: TODAY, weekdays: [] }];
  const { records } = createFixture({ ...habit, archived: true, schedules }, ['2027-01-10']);

  const completion = getDayCompletion(listHabitHistories(records, TODAY), '2027-01-10', TODAY);

  expect(completion).toEqual({ doneCount: 1, scheduledCount: 1 });
});

test('a mood factor covers only scheduled days that have an outcome', () => {
  const habit = createDailyHabit('2027-01-04', { weekdays: [1, 3, 5] });
  const { records } = createFixture(habit, ['2027-01-04', '2027-01-05', '2027-01-08']);

  const [factor] = listHabitMoodFactors(records, '2027-01-01', TODAY);

  expect([...factor.presenceByDate]).toEqual([
    ['2027-01-04', true],
    ['2027-01-06', false],
    ['2027-01-08', true],
  ]);
});

test('a summary that an earlier release stored as a list of dates is recomputed', () => {
  const { device, restart } = createFixture(createDailyHabit(TODAY), ['2027-01-10', TODAY]);
  const { entries } = device.storage.instances.get('account');
  entries.set('summary/habit_check/2027-01', JSON.stringify({ a: ['2027-01-10', TODAY] }));

  expect(listHabitHistories(restart().records, TODAY)[0].currentStreak).toBe(2);
});

test('a streak ends when a day passes unchecked, with no write', () => {
  const { records } = createFixture(createDailyHabit('2027-01-10'), ['2027-01-10']);
  listHabitHistories(records, TODAY);

  expect(listHabitHistories(records, '2027-01-12')[0].currentStreak).toBe(0);
});
