import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, getButton, pressButton, pullRecords, test } from './support';
import {
  chooseGpxFile,
  createGpxFile,
  importRun,
  openImport,
  signInToMovement,
} from './support/movement';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function exportRun(page: Page): Promise<string> {
  await pressButton(page, 'Export as GPX');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share file');
  return readFile(await (await download).path(), 'utf8');
}

test('counting steps fills in the last seven days', async ({ page }) => {
  const email = await signInToMovement(page);

  await pressButton(page, 'Count my steps');

  await expect(getVisibleText(page, 'of 8,000 steps')).toBeVisible();
  await expect.poll(() => pullRecords(email, 'step_day')).toHaveLength(7);
});

test('denied steps lead to the settings', async ({ page }) => {
  await signInToMovement(page, { stepScenario: 'denied' });

  await pressButton(page, 'Count my steps');

  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('the step goal can be changed', async ({ page }) => {
  await signInToMovement(page);
  await pressButton(page, /^Goal 8,000/);

  await page.getByLabel('Steps a day').fill('6500');
  await pressButton(page, 'Save goal');

  await expect(getVisibleText(page, 'Goal 6,500')).toBeVisible();
});

test('a typed workout is listed and synced', async ({ page }) => {
  const email = await signInToMovement(page);
  await pressButton(page, 'Add workout');

  await page.getByRole('radio', { name: 'Strength' }).click();
  await page.getByLabel('Duration').fill('40');
  await page.getByLabel('Energy').fill('260');
  await pressButton(page, 'Save workout');

  await expect(getButton(page, /Strength.*Today.*40.min.*260.kcal/)).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'workout'))
    .toMatchObject([{ type: 'strength', minutes: 40, kcal: 260, route: null }]);
});

test('a faster run is marked as a record', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page);
  await pressButton(page, 'Back');

  await importRun(page, { startTime: Date.UTC(2025, 5, 1), secondsPerKilometer: 280 });

  await expect(page.getByText('4:40, 20 seconds quicker than before')).toBeVisible();
});

test('a run that has just ended prompts a check-in', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page, { startTime: Date.now() - 20 * 60_000 });

  await pressButton(page, 'Good');

  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Good' })).toBeChecked();
});

test('a renamed run keeps its route', async ({ page }) => {
  const email = await signInToMovement(page);
  await importRun(page);

  await pressButton(page, /^Edit details/);
  await page.getByLabel('Name', { exact: true }).fill('River loop');
  await pressButton(page, 'Save workout');

  await expect
    .poll(() => pullRecords(email, 'workout'))
    .toMatchObject([{ name: 'River loop', route: { length: 41 } }]);
});

test('trimming the end shortens the run', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page);

  await pressButton(page, /^Trim/);
  await getButton(page, 'Decrease end time').click({ clickCount: 3, delay: 50 });
  await pressButton(page, 'Save trim');

  await expect(getButton(page, 'Save trim')).toBeHidden();
  await expect(getVisibleText(page, '1.90')).toBeVisible();
});

test('undoing a deletion restores the run with its route', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page);
  await pressButton(page, 'Delete run');

  await pressButton(page, 'Undo');
  await pressButton(page, /^Morning run/);

  await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
});

test('an export hides both ends by default', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page);

  const text = await exportRun(page);

  const latitudes = [...text.matchAll(/lat="([\d.]+)"/g)].map((match) => Number(match[1]));
  expect(Math.min(...latitudes)).toBeGreaterThan(52.50179);
  expect(Math.max(...latitudes)).toBeLessThan(52.51619);
});

test('importing an export again is recognised as a duplicate', async ({ page }) => {
  await signInToMovement(page);
  await importRun(page);
  const text = await exportRun(page);
  await pressButton(page, 'Back');

  await openImport(page);
  await chooseGpxFile(page, text);

  await expect(page.getByText('You already have this one')).toBeVisible();
});

test('a file without times takes a typed duration', async ({ page }) => {
  await signInToMovement(page);
  await openImport(page);
  await chooseGpxFile(page, createGpxFile({ startTime: null }));

  await page.getByLabel('Duration').fill('12');
  await pressButton(page, 'Continue');

  await expect(getVisibleText(page, '6:00')).toBeVisible();
});

test('a file of another format gets a clear message', async ({ page }) => {
  await signInToMovement(page);
  await openImport(page);

  await chooseGpxFile(page, 'date,steps\n2027-01-10,6240');

  await expect(page.getByText(/This isn’t a GPX file/)).toBeVisible();
});
