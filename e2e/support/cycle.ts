import type { TestRecord } from './api';

export function createPeriodDay(date: string): TestRecord {
  const data = { date, flow: 'medium' as const, symptoms: [], bbt_c: null, ovulation_test: null };
  return { entity: 'cycle_day', id: date, data };
}
