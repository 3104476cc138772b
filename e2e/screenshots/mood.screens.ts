import { captureScreen, expect, pressButton, signInWithSampleData, test } from '../support';
import {
  chooseDaylioFile,
  createCheckIn,
  DAYLIO_CSV,
  openMood,
  startOnFixedDate,
  writeNote,
} from '../support/mood';

test('check-in', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await pressButton(page, 'Good');
  for (const name of ['Calm', 'Outdoors', 'Friends']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await writeNote(page, 'Walked by the river before work. The cold air cleared my head.');
  await captureScreen(page, 'mood-journal-editor');
  await pressButton(page, 'Done');
  await captureScreen(page, 'mood-check-in');

  await page.reload();
  await pressButton(page, 'Continue your unsaved note');
  await captureScreen(page, 'mood-check-in-draft');

  await pressButton(page, 'Discard');
  await page.getByRole('radio', { name: 'Awful' }).click();
  await pressButton(page, 'Save check-in');
  await captureScreen(page, 'mood-support');
});

test('tags', async ({ page }) => {
  await startOnFixedDate(page);
  await pressButton(page, 'Check in');
  await captureScreen(page, 'mood-check-in-empty');
  await pressButton(page, 'New tag');
  await page.getByLabel('Tag name').fill('work');
  await page.getByLabel('Tag name').press('Enter');
  await captureScreen(page, 'mood-new-tag');

  await pressButton(page, 'Edit tags');
  await pressButton(page, 'Edit Coffee');
  await captureScreen(page, 'mood-tag-form');
  await pressButton(page, 'Archive tag');
  await expect(page.getByText('Tag archived')).toHaveCount(0);
  await captureScreen(page, 'mood-tags', { fullHeight: true });
});

test('patterns', async ({ page }) => {
  await signInWithSampleData(page);
  await openMood(page);
  await captureScreen(page, 'mood-patterns', { fullHeight: true });
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByRole('img', { name: /last 12 months/ })).toBeVisible();
  await captureScreen(page, 'mood-patterns-year');

  await pressButton(page, /^Outdoors,/);
  await captureScreen(page, 'mood-tag');
  await pressButton(page, 'Back');
  await pressButton(page, /^Weekly review/);
  await pressButton(page, 'Previous week');
  await captureScreen(page, 'mood-weekly-review', { fullHeight: true });
  await pressButton(page, /^Brightest day/);
  await captureScreen(page, 'mood-day');
});

test('history', async ({ page }) => {
  await signInWithSampleData(page);
  await openMood(page, 'Calendar');
  await pressButton(page, 'Previous month');
  await pressButton(page, 'Previous year');
  await captureScreen(page, 'mood-calendar', { fullHeight: true });
  await page.getByRole('radio', { name: 'Journal' }).click();
  await captureScreen(page, 'mood-journal');

  await pressButton(page, 'Search');
  await captureScreen(page, 'mood-search-start');
  await page.getByRole('textbox').fill('cafe');
  await page.getByRole('checkbox', { name: 'Good', exact: true }).click();
  await captureScreen(page, 'mood-search');
  await page.getByRole('textbox').fill('zeppelin');
  await captureScreen(page, 'mood-search-empty');
});

test('few entries', async ({ page }) => {
  await startOnFixedDate(page, [
    createCheckIn(365, { score: 5, journal: 'First warm day of the year. Ate lunch outside.' }),
    createCheckIn(4, { score: 4, tags: ['Outdoors'], feelings: ['Calm'] }),
    createCheckIn(3),
  ]);
  await openMood(page);
  await captureScreen(page, 'mood-patterns-shortfall');
  await pressButton(page, /^Weekly review/);
  await captureScreen(page, 'mood-weekly-review-empty');
  await pressButton(page, 'Monday 9 March, no check-in');
  await captureScreen(page, 'mood-day-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Journal' }).click();
  await captureScreen(page, 'mood-on-this-day');
  await pressButton(page, /^Good/);
  await captureScreen(page, 'mood-check-in-edit');
});

test('import', async ({ page }) => {
  await startOnFixedDate(page);
  await openMood(page);
  await captureScreen(page, 'mood-empty');
  await pressButton(page, /^Import from Daylio/);
  await captureScreen(page, 'mood-import');

  await chooseDaylioFile(page, 'name,amount\nrent,900');
  await expect(page.getByText("This file can't be imported")).toBeVisible();
  await captureScreen(page, 'mood-import-failed');
  await chooseDaylioFile(page, DAYLIO_CSV);
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScreen(page, 'mood-import-preview');
  await pressButton(page, 'Import 3 check-ins');
  await expect(page.getByText('3 check-ins imported')).toBeVisible();
  await captureScreen(page, 'mood-import-finished');
});

test('no pattern', async ({ page }) => {
  const checkIns = Array.from({ length: 30 }, (_, daysAgo) =>
    createCheckIn(daysAgo, { score: 2 + (daysAgo % 3), tags: daysAgo % 2 ? ['Coffee'] : [] }),
  );
  await startOnFixedDate(page, checkIns);
  await openMood(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('No clear pattern yet')).toBeVisible();
  await captureScreen(page, 'mood-patterns-none');
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByText('Each dot is a day.')).toBeVisible();
  await captureScreen(page, 'mood-patterns-trend');
});

test('reading a slow file', async ({ page }) => {
  await startOnFixedDate(page);
  await openMood(page);
  await pressButton(page, /^Import from Daylio/);
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await chooseDaylioFile(page, DAYLIO_CSV);
  await expect(page.getByText('Reading your file')).toBeVisible();
  await captureScreen(page, 'mood-import-reading');
});

test('long names', async ({ page }) => {
  const name = 'Volunteering at the neighbourhood community garden project';
  const tag = { key: name, name, icon: 'plant', position: 0, is_archived: false };
  const checkIns = Array.from({ length: 60 }, (_, daysAgo) =>
    daysAgo % 3 === 0
      ? createCheckIn(daysAgo, { score: 5, tags: [name], feelings: ['Grateful'] })
      : createCheckIn(daysAgo, { score: 2 + (daysAgo % 2), tags: ['Work'] }),
  );
  await startOnFixedDate(page, [{ entity: 'mood_tag', data: tag }, ...checkIns]);
  await openMood(page);
  await captureScreen(page, 'mood-patterns-long-name', { fullHeight: true });
  await pressButton(page, /^Brighter on days/);
  await captureScreen(page, 'mood-tag-long-name');
  await pressButton(page, 'Back');
  await pressButton(page, 'Check in');
  await captureScreen(page, 'mood-check-in-long-name');
});
