import {
  doubleTapButton,
  expect,
  getButton,
  openYouRow,
  pressButton,
  signInAsNewMember,
  test,
} from './support';
import { waitForStableScreen } from './support/stable-screen';

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(({ page }) => signInAsNewMember(page, { modules: ['nutrition'] }));

test('a double tap leaves its sheet open', async ({ page }) => {
  await pressButton(page, 'You');

  await doubleTapButton(page, /^Edit profile/, page.getByRole('dialog'));

  await expect(page.getByRole('dialog')).toBeVisible();
});

for (const pointer of ['touch', 'mouse'] as const) {
  test(`a double tap by ${pointer} on Save presses nothing beneath the sheet`, async ({ page }) => {
    await openYouRow(page, 'Edit profile');
    await waitForStableScreen(page);

    await doubleTapButton(page, 'Save profile', getButton(page, 'Add an entry'), pointer);

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await pressButton(page, 'Add an entry');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.touchscreen.tap(20, 20);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opening a sheet hides an Undo toast', async ({ page }) => {
  await pressButton(page, 'Add 250 ml of water');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await pressButton(page, 'Add an entry');

  // The toast would otherwise stay for 7 seconds.
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: 4000 });
});
