import { captureScreen, signInAsNewMember, signInWithSampleData, test } from '../support';

test('cycle', async ({ page }) => {
  await signInWithSampleData(page);
  await page.getByRole('button', { name: /^Cycle/ }).click();
  await captureScreen(page, 'cycle', { fullHeight: true });

  await page.getByRole('button', { name: 'Log today' }).click();
  await page.getByRole('checkbox', { name: 'Tiredness' }).click();
  await page.getByRole('textbox', { name: 'Basal temperature' }).fill('3.6');
  await page.getByRole('button', { name: 'Save day' }).click();
  await captureScreen(page, 'cycle-day-error');
});

test('first use and pregnancy', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  await signInAsNewMember(page, { modules: ['cycle'] });
  await page.getByRole('button', { name: /^Cycle/ }).click();
  await captureScreen(page, 'cycle-empty');

  await page.getByRole('button', { name: /^Pregnancy mode/ }).click();
  await page.getByLabel('Due date').fill('2026-07-30');
  await captureScreen(page, 'pregnancy-start');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByText('19 weeks', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pregnancy');

  await page.getByRole('button', { name: /^Pregnancy mode/ }).click();
  await page.getByRole('button', { name: 'Turn off pregnancy mode' }).click();
  await captureScreen(page, 'pregnancy-end');

  await page.getByRole('button', { name: 'Turn off', exact: true }).click();
  await page.getByRole('button', { name: /^Pregnancy mode/ }).click();
  await captureScreen(page, 'pregnancy-ended');
});
