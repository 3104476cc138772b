import {
  captureScreen,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';
import { createPeriodDay } from '../support/cycle';

test('cycle', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Cycle/);
  await captureScreen(page, 'cycle', { fullHeight: true });

  await page.getByRole('button', { name: 'Log today' }).click();
  await page.getByRole('checkbox', { name: 'Light' }).click();
  await page.getByRole('checkbox', { name: 'Tiredness' }).click();
  await page.getByRole('textbox', { name: 'Basal temperature' }).fill('3.6');
  await page.getByRole('button', { name: 'Save day' }).click();
  await captureScreen(page, 'cycle-day-error');
});

test('a late period', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  const records = ['2026-02-07', '2026-02-08', '2026-02-09'].map(createPeriodDay);
  await signInAsNewMember(page, { modules: ['cycle'], records });
  await pressButton(page, /^Cycle/);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await captureScreen(page, 'cycle-late', { fullHeight: true });
});

test('first use and pregnancy', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  await signInAsNewMember(page, { modules: ['cycle'] });
  await pressButton(page, /^Cycle/);
  await captureScreen(page, 'cycle-empty');

  await pressButton(page, /^Pregnancy mode/);
  await page.getByLabel('Due date').fill('2026-07-30');
  await captureScreen(page, 'pregnancy-start');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByText('19 weeks', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pregnancy');

  await pressButton(page, /^Pregnancy mode/);
  await page.getByRole('button', { name: 'Turn off pregnancy mode' }).click();
  await captureScreen(page, 'pregnancy-end');

  await pressButton(page, 'Turn off');
  await pressButton(page, /^Pregnancy mode/);
  await captureScreen(page, 'pregnancy-ended');
});
