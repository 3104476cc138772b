import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { createMoodEntry } from '../app/test/mood-entry';
import {
  callDevRoute,
  doubleTapButton,
  expect,
  getButton,
  openYouRow,
  pressButton,
  pullRecords,
  readStorage,
  signIn,
  signInAsNewMember,
  test,
} from './support';
import { deleteAccount } from './support/privacy';
import { refuseSyncs } from './support/sync-failures';
import { saveGoodMood } from './support/today';

function signInWithJournal(page: Page): Promise<string> {
  return signInAsNewMember(page, {
    records: [{ entity: 'mood_entry', data: createMoodEntry({ journal: 'MARKER' }) }],
  });
}

test('Privacy says that the server can decrypt records and never sells them', async ({ page }) => {
  await signInWithJournal(page);

  await openYouRow(page, 'Privacy');

  await expect(page.getByText('Our server can decrypt your records')).toBeVisible();
  await expect(page.getByText('They are never sold or used for advertising.')).toBeVisible();
});

test('Privacy counts the signed-in devices', async ({ page }) => {
  await signInWithJournal(page);

  await openYouRow(page, 'Privacy');

  await expect(getButton(page, /^Devices/)).toContainText('2 signed in');
});

test('staff are offered only what applies to them', async ({ page }) => {
  await signIn(page, 'operator@example.com');

  await openYouRow(page, 'Privacy');

  await expect(getButton(page, /^Export data/)).toBeVisible();
  await expect(page.getByText(/employer|Access history|Erase records|Delete account/i)).toHaveCount(
    0,
  );
});

test('the access history loads older pages while scrolling', async ({ page }) => {
  const email = await signInWithJournal(page);
  await callDevRoute('/access-records', { email, record_count: 60 });
  await openYouRow(page, 'Privacy');
  await pressButton(page, /^Access history/);
  await page
    .getByText(/^Test Operator · Today/)
    .first()
    .hover();

  const [response] = await Promise.all([
    page.waitForResponse(/access-records\?cursor=/),
    page.mouse.wheel(0, 10_000),
  ]);

  expect((await response.json()).records).toHaveLength(10);
});

test('the export is a ZIP of JSON files', { tag: '@acceptance-11' }, async ({ page }) => {
  const email = await signInWithJournal(page);
  await openYouRow(page, 'Settings');
  await pressButton(page, /^Export data/);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my data'),
  ]);

  const files = Object.entries(unzipSync(await readFile(await download.path())));
  const recordsByFile = files.map(([name, bytes]) => [name, JSON.parse(strFromU8(bytes))]);
  expect(download.suggestedFilename()).toMatch(/^dayleaf-export-\d{4}-\d\d-\d\d\.zip$/);
  expect(Object.fromEntries(recordsByFile)).toMatchObject({
    'profile.json': [{ email, name: 'Member' }],
    'mood_entry.json': [{ journal: 'MARKER' }],
  });
});

test('erasing a module clears it on the server and on the phone', async ({ page }) => {
  const email = await signInWithJournal(page);
  await openYouRow(page, 'Privacy');
  await pressButton(page, /^Erase records/);
  expect(await readStorage(page)).toContain('MARKER');

  await pressButton(page, /^Mood/);
  await pressButton(page, 'Erase for good');

  await expect(page.getByText('Mood records erased').first()).toBeVisible();
  expect(await pullRecords(email, 'mood_entry')).toEqual([]);
  expect(await readStorage(page)).not.toContain('MARKER');
});

test('deleting the account wipes the phone and gives the removal date', async ({ page }) => {
  await signInWithJournal(page);
  await openYouRow(page, 'Privacy');

  await deleteAccount(page);

  await expect(page.getByText(/will be removed on \d{1,2} \w+ \d{4}/)).toBeVisible();
  expect(await readStorage(page)).not.toContain('MARKER');
});

test('signing in before the removal can undo the deletion', async ({ page, openPhone }) => {
  const email = await signInWithJournal(page);
  await openYouRow(page, 'Privacy');
  await deleteAccount(page);
  await expect(page.getByRole('heading', { name: 'Take care' })).toBeVisible();
  const secondPhone = await openPhone();
  await signIn(secondPhone, email);

  await pressButton(secondPhone, 'Keep my account');

  await expect(getButton(secondPhone, 'Add an entry')).toBeVisible();
  expect(await readStorage(secondPhone)).toContain('MARKER');
});

test('deleting the account warns of an entry whose sync fails', async ({ page }) => {
  await signInAsNewMember(page);
  await refuseSyncs(page);
  await saveGoodMood(page);
  await openYouRow(page, 'Privacy');

  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText(/1 change has not synced yet and will be lost/)).toBeVisible();
});

test('a double tap does not cancel the export', async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'Privacy');
  await pressButton(page, /^Export data/);
  await page.route('**/export*', () => undefined);

  await doubleTapButton(page, 'Export my data', getButton(page, 'Cancel'));

  await getButton(page, 'Cancel').click({ trial: true });
  await expect(getButton(page, 'Export my data')).toBeHidden();
});
