import type { Page } from '@playwright/test';

import type { TestRecord } from './api';
import { signInAsNewMember } from './sign-in';

export const IRON = {
  entity: 'medication',
  id: '7b0c9a52-3f1e-4d6a-9c38-5e2f8a1b4c70',
  data: {
    name: 'Iron',
    dose: '14 mg',
    times: ['08:00'],
    start: '2026-03-10',
    end: null,
    created_at: '2026-03-09T12:00:00.000Z',
    past_schedules: [],
  },
} satisfies TestRecord;

/** Signs in on 10 March 2026, while the 08:00 dose of IRON is due. */
export async function openTodayAtNine(page: Page, records: TestRecord[]): Promise<string> {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  return signInAsNewMember(page, { modules: ['mood', 'habits', 'medications'], records });
}
