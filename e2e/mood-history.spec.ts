import { expect, getButton, pressButton, pullRecords, test } from './support';
import {
  chooseDaylioFile,
  createCheckIn,
  DAYLIO_CSV,
  openMood,
  startOnFixedDate,
} from './support/mood';
import { saveGoodMood } from './support/today';

test('a pattern shows both means and day counts, also on Trends', async ({ page }) => {
  const checkIns = Array.from({ length: 60 }, (_, daysAgo) => {
    const isOutdoors = daysAgo % 3 === 0 || daysAgo % 10 === 1;
    const score = (isOutdoors ? 4 : 2) + (daysAgo % 4 === 0 ? 1 : 0);
    return createCheckIn(daysAgo, { score, tags: isOutdoors ? ['Outdoors'] : [] });
  });
  await startOnFixedDate(page, checkIns);

  await pressButton(page, 'Trends');

  await expect(getButton(page, /^Brighter on days outdoors/)).toContainText(
    /With · 24 days4\.2Without · 36 days2\.3/,
  );
});

test('with too little data, Patterns says how much more it needs', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await openMood(page);
  await expect(page.getByText('Patterns need at least 20 more days')).toBeVisible();

  await saveGoodMood(page);

  await expect(page.getByText('Patterns need at least 19 more days')).toBeVisible();
});

test('the average follows the range, and counts each day once', async ({ page }) => {
  const checkIns = [5, 5, 5].map((score) => createCheckIn(1, { score }));
  await startOnFixedDate(page, [...checkIns, createCheckIn(60, { score: 1 })]);
  await openMood(page);

  await page.getByRole('radio', { name: '90 days' }).click();

  await expect(page.getByRole('img', { name: /last 90 days: 3\.0 of 5/ })).toBeVisible();
});

test('the weekly review compares the week with the one before', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1, { score: 5 }), createCheckIn(7)]);
  await openMood(page);

  await pressButton(page, /^Weekly review/);

  await expect(page.getByText('2.0 higher than the week before')).toBeVisible();
});

test('a tag of an old weekly review opens on a range that includes that week', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(35, { tags: ['Travel'] })]);
  await openMood(page);
  await pressButton(page, /^Weekly review/);
  for (let weekCount = 0; weekCount < 5; weekCount += 1) await pressButton(page, 'Previous week');

  await pressButton(page, /^Travel,/);

  await expect(page.getByText('Latest: Wed 4 Feb')).toBeVisible();
});

test('Patterns counts the feeling words of the range', async ({ page }) => {
  const checkIns = [1, 2, 40].map((daysAgo) => createCheckIn(daysAgo, { feelings: ['Steady'] }));
  await startOnFixedDate(page, checkIns);

  await openMood(page);

  await expect(page.getByRole('img', { name: 'Steady, 2 times' })).toBeVisible();
});

test('a day leads to the others of its week, and a face fills an empty one', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await openMood(page, 'Calendar');
  await pressButton(page, 'Tuesday 10 March, Okay');

  await pressButton(page, 'Monday 9 March, no check-in');
  await pressButton(page, 'Great');
  await pressButton(page, 'Save check-in');

  await expect(getButton(page, 'Monday 9 March, Great')).toBeVisible();
});

test('a missed day of an earlier year can be filled in from the calendar', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await openMood(page, 'Calendar');
  await pressButton(page, 'Previous year');
  await pressButton(page, /^June 2025/);
  await pressButton(page, 'Monday 2 June, no check-in');

  await pressButton(page, 'Add a check-in');
  await page.getByRole('radio', { name: 'Great' }).click();
  await pressButton(page, 'Save check-in');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Monday 2 June, Great')).toBeVisible();
});

test('the journal recalls this day of an earlier year', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(730, { score: 5, journal: 'First swim' })]);

  await openMood(page, 'Journal');

  await expect(getButton(page, '2 years ago · Great First swim')).toBeVisible();
});

test('the journal shows further years of this day on request', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(365), createCheckIn(730, { journal: 'First swim' })]);
  await openMood(page, 'Journal');

  await pressButton(page, 'Show earlier years');

  await expect(getButton(page, /^2 years ago .* First swim/)).toBeVisible();
});

test('the timeline draws few rows at once, and scrolls to the first entry', async ({ page }) => {
  const checkIns = Array.from({ length: 60 }, (_, index) => createCheckIn(index * 7));
  await startOnFixedDate(page, [...checkIns, createCheckIn(500, { journal: 'The first' })]);
  await openMood(page, 'Journal');
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('The first')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await getButton(page, /^Okay \d/).count()).toBeLessThan(40);
});

test('search ignores case and accents, and filters by score and tag', async ({ page }) => {
  await startOnFixedDate(page, [
    createCheckIn(1, { score: 4, tags: ['Work'], journal: 'Café with the team' }),
    createCheckIn(2, { score: 4, journal: 'Café alone' }),
    createCheckIn(3, { score: 2, tags: ['Work'], journal: 'Café was shut' }),
    createCheckIn(4, { score: 4, tags: ['Work'], journal: 'Tea' }),
  ]);
  await openMood(page);
  await pressButton(page, 'Search');

  await page.getByRole('textbox').fill('CAFE');
  await page.getByRole('checkbox', { name: 'Good', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Work' }).click();

  await expect(getButton(page, /^(Good|Low) \d/)).toHaveText([/Café with the team/]);
});

test('a Daylio file is previewed and imported, and a second import adds nothing', async ({
  page,
}) => {
  const email = await startOnFixedDate(page);
  await openMood(page);
  await pressButton(page, /^Import from Daylio/);

  await chooseDaylioFile(page, DAYLIO_CSV);
  await expect(page.getByText('Line 4')).toBeVisible();
  await page.getByRole('radiogroup', { name: 'Face for dreamy' }).getByLabel('Low').click();
  await pressButton(page, 'Import 3 check-ins');
  await pressButton(page, 'Done');

  await expect
    .poll(() => pullRecords(email, 'mood_entry'))
    .toContainEqual(expect.objectContaining({ score: 2, feelings: ['dreamy'], tags: ['Reading'] }));
  await pressButton(page, /^Import from Daylio/);
  await chooseDaylioFile(page, DAYLIO_CSV);
  await expect(page.getByText('Nothing new in this file')).toBeVisible();
});

test('another kind of file gets a clear message', async ({ page }) => {
  await startOnFixedDate(page);
  await openMood(page);
  await pressButton(page, /^Import from Daylio/);

  await chooseDaylioFile(page, 'name,amount\nrent,900');

  await expect(page.getByText(/This isn’t a Daylio CSV export/)).toBeVisible();
});
