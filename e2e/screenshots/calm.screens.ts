import {
  captureScreen,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';

test('breathe', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Breathe/);
  await captureScreen(page, 'breathe', { fullHeight: true });

  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'breathe-history');

  await page
    .getByRole('button', { name: /\d min$/ })
    .first()
    .click();
  await captureScreen(page, 'breathe-edit');
});

test('focus', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Focus/);
  await captureScreen(page, 'focus', { fullHeight: true });
});

test('first sessions', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  await signInAsNewMember(page, { modules: ['mood', 'calm'] });
  await pressButton(page, /^Focus/);
  await captureScreen(page, 'focus-empty');

  await page.getByRole('button', { name: 'Start focusing' }).click();
  await page.clock.fastForward('01:30');
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(page, 'focus-paused');

  await page.getByRole('button', { name: 'End early' }).click();
  await captureScreen(page, 'focus-finished');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await pressButton(page, /^Breathe/);
  await captureScreen(page, 'breathe-empty');
  await page.getByRole('button', { name: 'Start breathing' }).click();
  await captureScreen(page, 'breathe-guide');
});
