import { randomUUID } from 'node:crypto';
import { getCheckId } from '@/lib/habits/habit';
import { createDailyHabit } from '../../app/test/habit-factory';
import type { TestRecord } from './api';

/** A habit that starts on the first of `checkedDates`, with a check on each. */
export function createHabitRecords(
  checkedDates: [string, ...string[]],
  values?: Parameters<typeof createDailyHabit>[1],
): TestRecord[] {
  const id = randomUUID();
  const checks = checkedDates.map((date): TestRecord => ({
    entity: 'habit_check',
    id: getCheckId(id, date),
    data: { habit_id: id, date },
  }));
  return [{ entity: 'habit', id, data: createDailyHabit(checkedDates[0], values) }, ...checks];
}
