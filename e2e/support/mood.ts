import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/time/calendar';
import type { EntityData } from '@/services/records/entities';

import { createMoodEntry } from '../../app/test/mood-entry';
import type { TestRecord } from './api';
import { pickFile } from './device';
import { pressButton } from './screen';
import { signInAsNewMember } from './sign-in';

/** A Wednesday. */
const TODAY = '2026-03-11';

export const DAYLIO_CSV = [
  'full_date,date,weekday,time,mood,activities,note_title,note',
  '2026-03-09,9 March,Monday,20:00,good,friends | pottery,,Glazed a bowl',
  '2026-03-08,8 March,Sunday,21:15,dreamy,reading,,',
  '2026-03-07,7 March,Saturday,late,meh,,,',
  '2026-03-06,6 March,Friday,08:30,rad,,,',
].join('\n');

/** A check-in at 09:00 in New York, `daysAgo` days before the date that `startOnFixedDate` sets. */
export function createCheckIn(
  daysAgo: number,
  fields: Partial<EntityData<'mood_entry'>> = {},
): TestRecord {
  const at = `${shiftDate(TODAY, -daysAgo)}T13:00:00.000Z`;
  return {
    entity: 'mood_entry',
    data: createMoodEntry({ at, utc_offset_minutes: -240, ...fields }),
  };
}

/** Signs a new member in at 18:00 New York time on 11 March 2026, and returns the address. */
export async function startOnFixedDate(page: Page, records: TestRecord[] = []): Promise<string> {
  await page.clock.install({ time: `${TODAY}T22:00:00.000Z` });
  return signInAsNewMember(page, { records });
}

export async function openMood(page: Page, tab?: 'Calendar' | 'Journal'): Promise<void> {
  await pressButton(page, /^Mood/);
  if (tab) await page.getByRole('radio', { name: tab }).click();
}

export async function writeNote(page: Page, text: string): Promise<void> {
  await pressButton(page, /^(Write a|Edit your) note$/);
  await page.getByRole('textbox', { name: 'Journal' }).fill(text);
}

export async function chooseDaylioFile(page: Page, text: string): Promise<void> {
  const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await pickFile(page, 'Choose a file', file);
}
