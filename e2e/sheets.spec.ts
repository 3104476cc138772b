import { expect, signInAsNewMember, test } from './support';
import { waitForStableScreen } from './support/stable-screen';

test.beforeEach(({ page }) => signInAsNewMember(page, { modules: ['nutrition'] }));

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

test('opening a sheet hides an Undo toast', async ({ page }) => {
  await page.getByRole('button', { name: 'Add 250 ml' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await page.getByRole('button', { name: 'Add an entry' }).click();

  // The toast would otherwise stay for 7 seconds.
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden({ timeout: 4000 });
});
