import { createHabit } from '@/lib/habits/habit';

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

export function createTimedHabit(time: string, weekdays = [1, 2, 3, 4, 5, 6, 7]) {
  return createHabit({ name: 'Stretch', weekdays, remind_at: time }, '2027-01-01');
}
