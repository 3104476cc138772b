import openApi from '../../../../server/openapi.json';
import { createDailyHabit } from '../../../test/habit-factory';
import { compareHabits, habitFormSchema, MAXIMUM_HABIT_NAME_LENGTH, updateHabit } from './habit';

const HABIT = createDailyHabit('2027-01-04', { weekdays: [1, 3, 5] });
const MONDAY = { today: '2027-01-11', isCheckedToday: false };

test('new weekdays are appended from today', () => {
  expect(updateHabit(HABIT, { weekdays: [2] }, MONDAY).schedules).toEqual([
    { effective_from: '2027-01-04', weekdays: [1, 3, 5] },
    { effective_from: '2027-01-11', weekdays: [2] },
  ]);
});

test("weekdays that would void today's check apply from tomorrow", () => {
  const updated = updateHabit(HABIT, { weekdays: [2] }, { ...MONDAY, isCheckedToday: true });

  expect(updated.schedules[1].effective_from).toBe('2027-01-12');
});

test('a second change on one day replaces the first', () => {
  const updated = updateHabit(
    updateHabit(HABIT, { weekdays: [2] }, MONDAY),
    { weekdays: [4] },
    MONDAY,
  );

  expect(updated.schedules.map(({ weekdays }) => weekdays)).toEqual([[1, 3, 5], [4]]);
});

test('renaming adds no schedule', () => {
  expect(updateHabit(HABIT, { name: 'Write' }, MONDAY)).toEqual({ ...HABIT, name: 'Write' });
});

test('archiving keeps the weekdays and schedules none', () => {
  expect(updateHabit(HABIT, { archived: true }, MONDAY)).toMatchObject({
    weekdays: [1, 3, 5],
    schedules: [{ weekdays: [1, 3, 5] }, { effective_from: '2027-01-11', weekdays: [] }],
  });
});

test('habits are ordered by time, with untimed ones last', () => {
  const habits = [null, '21:00', '07:30'].map((remind_at) => ({ ...HABIT, remind_at }));

  expect(habits.sort(compareHabits).map((habit) => habit.remind_at)).toEqual([
    '07:30',
    '21:00',
    null,
  ]);
});

test.each([
  [{ name: '  ' }, 'Give your habit a name.'],
  [{ weekdays: [] }, 'Choose at least one day.'],
])('the form refuses %j', (values, message) => {
  expect(habitFormSchema.safeParse({ ...HABIT, ...values }).error.issues[0].message).toBe(message);
});

test("the name limit equals the server's", () => {
  const { name } = openApi.components.schemas.HabitData.properties;

  expect(MAXIMUM_HABIT_NAME_LENGTH).toBe(name.maxLength);
});
