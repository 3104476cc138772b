import {
  captureScreen,
  expect,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';

test('sleep on first use', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['sleep'] });
  await pressButton(page, /^Sleep/);
  await captureScreen(page, 'sleep-empty');

  await page.getByRole('button', { name: 'Log sleep' }).click();
  await captureScreen(page, 'sleep-form');

  await page.getByLabel('Bedtime').fill('11:00');
  await page.getByRole('button', { name: 'Save sleep' }).click();
  await expect(page.getByText(/shorter than 16 hours/)).toBeVisible();
  await captureScreen(page, 'sleep-form-error');

  await page.getByLabel('Bedtime').fill('22:40');
  await page.getByRole('button', { name: 'Save sleep' }).click();
  await captureScreen(page, 'sleep-first-night', { fullHeight: true });
});

test('a year of sleep', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Sleep/);
  await captureScreen(page, 'sleep', { fullHeight: true });

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('img', { name: /^Sleep over the last 30 days/ }).tap();
  await captureScreen(page, 'sleep-30-days');

  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'sleep-history');

  await page
    .getByRole('button', { name: /^\d+ h/ })
    .first()
    .click();
  await captureScreen(page, 'sleep-edit');
});
