import { EVERY_WEEKDAY } from '@/lib/habits/schedule';
import { createDailyHabit } from './habit-factory';

export function createMedication(times: string[], end: string | null = null) {
  return {
    name: 'Sertraline',
    dose: '50 mg',
    times,
    start: '2027-01-01',
    end,
    created_at: '2026-12-30T00:00:00.000Z',
    past_schedules: [],
  };
}

export function createTimedHabit(time: string, weekdays = EVERY_WEEKDAY) {
  return createDailyHabit('2027-01-01', { name: 'Stretch', weekdays, remind_at: time });
}
