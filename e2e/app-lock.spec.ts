import {
  expect,
  getButton,
  openYouRow,
  pressButton,
  setAppState,
  signInAsNewMember,
  test,
} from './support';
import { answerPrompt, removePasscode, turnOnAppLock } from './support/privacy';

test.beforeEach(async ({ page }) => {
  await signInAsNewMember(page);
  await openYouRow(page, 'Privacy');
  await turnOnAppLock(page);
  await page.getByRole('radio', { name: 'At once' }).click();
});

test('a restart shows only the lock until it is unlocked', async ({ page }) => {
  await page.reload();
  await answerPrompt(page, 'Cancel');
  await expect(page.locator('body')).not.toContainText('Member');

  await pressButton(page, 'Unlock');
  await answerPrompt(page, 'Authenticate');

  await expect(getButton(page, 'Add an entry')).toBeVisible();
});

test('the lock covers an open sheet and dialog, which keep their draft', async ({ page }) => {
  await pressButton(page, 'Back');
  await pressButton(page, /^Edit profile/);
  await page.getByLabel('Name').fill('New name');
  await pressButton(page, 'Close');
  await expect(page.getByText('Discard your changes?')).toBeVisible();

  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await answerPrompt(page, 'Cancel');
  const topText = await page.evaluate(
    () =>
      document.elementFromPoint(innerWidth / 2, innerHeight / 2)?.closest('[aria-modal]')
        ?.textContent,
  );
  expect(topText).toContain('Dayleaf is locked');

  await pressButton(page, 'Unlock');
  await answerPrompt(page, 'Authenticate');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Name')).toHaveValue('New name');
});

test('turning the lock off needs authentication', async ({ page }) => {
  await page.getByRole('switch', { name: /^App lock/ }).click();

  await answerPrompt(page, 'Cancel');

  await expect(page.getByRole('switch', { name: /^App lock/ })).toBeChecked();
});

test("removing the phone's passcode pauses the lock", async ({ page }) => {
  await removePasscode(page);

  await page.reload();
  await openYouRow(page, 'Privacy');

  await expect(page.getByText('Paused until this phone has a passcode')).toBeVisible();
});
