import {
  expect,
  getButton,
  openYouRow,
  pressButton,
  pullRecords,
  signIn,
  signInAsNewMember,
  test,
} from './support';
import { createCheckIn, openMood, startOnFixedDate, writeNote } from './support/mood';
import { saveGoodMood } from './support/today';

test('a check-in keeps its feelings, a new tag and a prompted note', async ({ page }) => {
  const email = await startOnFixedDate(page, [createCheckIn(1)]);

  await pressButton(page, 'Good');
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await pressButton(page, 'New tag');
  await page.getByLabel('Tag name').fill('Choir');
  await pressButton(page, 'Add tag');
  await writeNote(page, 'Sang.');
  await pressButton(page, /What went well/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save check-in');

  await expect
    .poll(() => pullRecords(email, 'mood_entry'))
    .toContainEqual(
      expect.objectContaining({
        score: 4,
        feelings: ['Calm'],
        tags: ['Choir'],
        journal: 'Sang.\n\nWhat went well, and what part did you play in it?',
      }),
    );
});

test('a check-in cannot be saved over a new tag that is still being typed', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await pressButton(page, 'Good');
  await pressButton(page, 'New tag');

  await page.getByLabel('Tag name').fill('Choir');

  await expect(getButton(page, 'Save check-in')).toBeDisabled();
});

test('a draft survives the app being killed, until it is saved', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await pressButton(page, 'Low');
  await writeNote(page, 'Half a thought');

  await page.reload();
  await pressButton(page, 'Continue your unsaved note');

  await expect(page.getByText('Half a thought')).toBeVisible();
  await pressButton(page, 'Save check-in');
  await expect(getButton(page, /^Mood Low/)).toBeVisible();
  await expect(page.getByText('Continue your unsaved note')).toHaveCount(0);
});

test('signing out warns of a draft', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await pressButton(page, 'Low');
  await writeNote(page, 'Half a thought');
  await page.reload();

  await openYouRow(page, 'Sign out');

  await expect(page.getByText(/Your unsaved note will be lost/)).toBeVisible();
  await expect(getButton(page, 'Sign out and lose changes')).toBeVisible();
});

test('a discarded edit leaves the entry unchanged and no draft', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1, { journal: 'Original' })]);
  await openMood(page, 'Journal');
  await pressButton(page, /Original/);
  await writeNote(page, 'Changed');
  await pressButton(page, 'Done');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await pressButton(page, /Original/);
  await expect(page.getByRole('dialog')).toContainText('Original');
});

test('an entry can be backdated, but not moved into the future', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(0)]);
  await openMood(page, 'Journal');
  await pressButton(page, /^Okay/);

  await page.getByLabel('When').fill('2026-03-12T08:00');
  await pressButton(page, 'Save check-in');
  await expect(page.getByText('Pick a time that has already passed.')).toBeVisible();
  await page.getByLabel('When').fill('2026-03-02T08:00');
  await pressButton(page, 'Save check-in');

  await expect(page.getByRole('heading', { name: 'Mon 2 Mar' })).toBeVisible();
});

test('a deletion can be undone', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(2), createCheckIn(1, { journal: 'Keep me' })]);
  await openMood(page, 'Journal');
  await pressButton(page, /Keep me/);

  await pressButton(page, 'Delete check-in');
  await expect(page.getByText('Keep me')).toHaveCount(0);
  await pressButton(page, 'Undo');

  await expect(page.getByText('Keep me')).toBeVisible();
});

test('an edit keeps the time of an entry that another phone has just deleted', async ({
  page,
  openPhone,
}) => {
  const email = await startOnFixedDate(page, [createCheckIn(1, { journal: 'Keep me' })]);
  await openMood(page, 'Journal');
  await pressButton(page, /Keep me/);
  await page.context().setOffline(true);
  const secondPhone = await openPhone();
  await secondPhone.clock.install({ time: '2026-03-11T22:00:00.000Z' });
  await signIn(secondPhone, email);
  await openMood(secondPhone, 'Journal');
  await pressButton(secondPhone, /Keep me/);
  await pressButton(secondPhone, 'Delete check-in');
  await expect.poll(() => pullRecords(email, 'mood_entry')).toEqual([]);
  await page.context().setOffline(false);
  await expect(page.getByText('Start with today')).toBeAttached();

  await pressButton(page, 'Save check-in');

  await expect
    .poll(() => pullRecords(email, 'mood_entry'))
    .toMatchObject([{ at: '2026-03-10T13:00:00.000Z' }]);
});

test('a very low score offers the help line and breathing, even offline', async ({ page }) => {
  await startOnFixedDate(page, [createCheckIn(1)]);
  await page.context().setOffline(true);

  await pressButton(page, 'Awful');
  await pressButton(page, 'Save check-in');

  await expect(getButton(page, /^Call Support line/)).toBeVisible();
  await pressButton(page, /^Breathe for a minute/);
  await expect(page.getByRole('heading', { name: 'Breathe', exact: true })).toBeVisible();
});

test('a renamed tag shows on past entries, which are not rewritten', async ({ page }) => {
  const email = await startOnFixedDate(page, [createCheckIn(1, { tags: ['Work'] })]);
  await openMood(page);
  await pressButton(page, /^Work,/);

  await pressButton(page, 'Edit tag');
  await page.getByLabel('Tag name').fill('Office');
  await pressButton(page, 'Save tag');

  await expect(getButton(page, /^Okay.*Office/)).toBeVisible();
  await expect.poll(() => pullRecords(email, 'mood_tag')).toMatchObject([{ name: 'Office' }]);
  expect(await pullRecords(email, 'mood_entry')).toMatchObject([{ tags: ['Work'] }]);
});

test("a check-in offers recent tags, then the member's order, and no archived tag", async ({
  page,
}) => {
  await startOnFixedDate(page, [createCheckIn(1, { tags: ['Travel'] })]);
  await pressButton(page, 'Good');
  await pressButton(page, 'Edit tags');

  await pressButton(page, 'Move Friends up');
  await pressButton(page, 'Edit Outdoors');
  await pressButton(page, 'Archive tag');
  await pressButton(page, 'Back');

  await expect(page.getByRole('group', { name: 'Tags' })).toHaveText(/^TravelFriendsWorkExercise/);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a mood logged at 23:30 keeps its date and time in Berlin', async ({ page, openPhone }) => {
    await page.clock.setFixedTime('2026-03-10T23:30:00-07:00');
    const email = await signInAsNewMember(page);
    await saveGoodMood(page);
    await expect.poll(() => pullRecords(email, 'mood_entry')).toHaveLength(1);

    const berlinPhone = await openPhone({ timezoneId: 'Europe/Berlin' });
    await berlinPhone.clock.install({ time: '2026-03-13T12:00:00+01:00' });
    await signIn(berlinPhone, email);
    await openMood(berlinPhone, 'Journal');

    await expect(berlinPhone.getByRole('heading', { name: 'Tue 10 Mar' })).toBeVisible();
    await expect(getButton(berlinPhone, 'Good 23:30')).toBeVisible();
  });
});
