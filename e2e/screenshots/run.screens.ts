import { captureScreen, expect, pressButton, test } from '../support';
import {
  advanceSeconds,
  openRunScreen,
  setLocationScenario,
  signInAsRunner,
  startRun,
} from '../support/run';

test('location access', async ({ page }) => {
  await signInAsRunner(page, { answer: 'blocked' });
  await openRunScreen(page);
  await captureScreen(page, 'run-explanation');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'run-denied');

  for (const access of ['approximate', 'services_off']) {
    await setLocationScenario(page, { access });
    await page.getByRole('button', { name: 'Check again' }).click();
    await captureScreen(page, `run-${access.replace('_', '-')}`);
  }
});

test('before a run', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted', accuracy: 80, speed: 0 });
  await openRunScreen(page);
  await captureScreen(page, 'run-finding-gps');

  await setLocationScenario(page, { accuracy: 5 });
  await expect(page.getByText('GPS strong')).toBeVisible();
  await captureScreen(page, 'run-ready');

  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await page.getByRole('button', { name: 'Start run' }).click();
  await captureScreen(page, 'run-countdown');
});

test('a run without distance', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted', speed: 0 });
  await openRunScreen(page);
  await startRun(page, 60);
  await page.getByRole('button', { name: 'Hold to stop' }).click();
  await captureScreen(page, 'run-no-distance');

  await page.getByRole('button', { name: 'Discard run' }).click();
  await captureScreen(page, 'run-discard');
});

test('a run', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);
  await startRun(page, 490);
  await captureScreen(page, 'run-recording');

  await page.getByRole('button', { name: 'Minimise run' }).click();
  await captureScreen(page, 'run-today');

  await pressButton(page, /Run in progress/);
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(page, 'run-paused');

  await page.getByRole('button', { name: 'Hold to stop' }).click();
  await captureScreen(page, 'run-finish');

  await page.getByRole('button', { name: 'Keep going' }).click();
  await page.getByRole('button', { name: 'Resume' }).click();
  await advanceSeconds(page, 120);
  await setLocationScenario(page, { access: 'services_off' });
  await page.reload();
  await expect(page.getByText('Your run was interrupted')).toBeVisible();
  await captureScreen(page, 'run-today-interrupted');

  await pressButton(page, /Your run was interrupted/);
  await captureScreen(page, 'run-interrupted');
});
