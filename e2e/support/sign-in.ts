import type { Page, Response } from '@playwright/test';
import {
  callDevRoute,
  createEmailAddress,
  pushRecords,
  requestSignInMail,
  type ProfileData,
  type TestRecord,
} from './api';

export interface NewMemberOptions {
  email?: string;
  modules?: string[];
  profile?: Partial<ProfileData>;
  /** Rows that the account holds before the page signs in. */
  records?: TestRecord[];
}

async function isFinalSyncResponse(response: Response): Promise<boolean> {
  if (!response.url().endsWith('/sync') || response.request().method() !== 'POST') return false;
  const body = (await response.json()) as { has_more?: boolean };
  return body.has_more === false;
}

/** Starts the app from a mailed link, as a tap in a mail client does. */
export async function openMailedLink(page: Page, link: string): Promise<void> {
  await page.goto(`/${new URL(link).hash}`);
}

/** Signs `page` in through a mailed link, and waits for the last page of the first sync. */
export async function signIn(page: Page, email: string): Promise<void> {
  const { link } = await requestSignInMail(email);
  await Promise.all([
    page.waitForResponse(isFinalSyncResponse, { timeout: 45_000 }),
    openMailedLink(page, link),
  ]);
}

/** Creates an account that has finished onboarding, and returns its address. */
export async function createMember({
  email = createEmailAddress(),
  modules = ['mood'],
  profile,
  records = [],
}: NewMemberOptions = {}): Promise<string> {
  const data: ProfileData = {
    name: 'Member',
    birth_year: 1992,
    units: 'metric',
    modules,
    cycle_enabled: modules.includes('cycle'),
    theme: 'system',
    disclaimer_accepted_at: new Date().toISOString(),
    ...profile,
  };
  await pushRecords(email, [{ entity: 'profile', id: 'profile', data }, ...records]);
  return email;
}

/** Signs `page` in to a new account that has finished onboarding, and returns its address. */
export async function signInAsNewMember(page: Page, options?: NewMemberOptions): Promise<string> {
  const email = await createMember(options);
  await signIn(page, email);
  return email;
}

/** Signs `page` in to a new account that holds the sample year, and returns its address. */
export async function signInWithSampleData(page: Page): Promise<string> {
  const email = createEmailAddress();
  await callDevRoute('/sample-data', { email });
  await signIn(page, email);
  return email;
}
