import { expect, signInAsNewMember, test } from './support';
import { waitForStableScreen } from './support/stable-screen';

test.beforeEach(({ page }) => signInAsNewMember(page));

test('a double tap leaves its sheet open', async ({ page }) => {
  await page.getByRole('button', { name: 'You', exact: true }).click();

  await page.getByRole('button', { name: /^Edit profile/ }).dblclick({ delay: 30 });
  await waitForStableScreen(page);

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await page.getByRole('button', { name: 'Add an entry' }).click();
  await waitForStableScreen(page);

  await expect(async () => {
    await page.mouse.click(20, 20);
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 1000 });
  }).toPass();
});
