import type { Page } from '@playwright/test';

import {
  captureScreen,
  expect,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';
import { setPulseCamera } from '../support/pulse-camera';

const NEW_MEMBER = { modules: ['vitals'] };

/** Moves a paused scan on by `seconds`, in one 100 ms tick of the stand-in, and pauses it again. */
async function advanceScan(page: Page, seconds: number) {
  await page.getByRole('progressbar').evaluate(
    (progressBar, speed) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          localStorage.setItem('dev.pulseCamera.speed', '0');
          observer.disconnect();
          resolve();
        });
        observer.observe(progressBar, { attributes: true });
        localStorage.setItem('dev.pulseCamera.speed', String(speed));
      }),
    seconds * 10,
  );
}

test('vitals on first use', async ({ page }) => {
  await signInAsNewMember(page, NEW_MEMBER);
  await pressButton(page, /^Vitals/);
  await captureScreen(page, 'vitals-empty');

  await pressButton(page, /^Glucose/);
  await captureScreen(page, 'vitals-type-empty');

  await page.getByRole('button', { name: 'Add a reading' }).click();
  await page.getByRole('textbox', { name: 'Glucose' }).fill('5.4');
  await page.getByRole('radio', { name: 'Fasting' }).click();
  await captureScreen(page, 'vitals-form-glucose');

  await page.getByRole('radio', { name: 'Pulse' }).click();
  await captureScreen(page, 'vitals-form-heart-rate');

  await page.getByRole('radio', { name: 'BP' }).click();
  await page.getByRole('textbox', { name: 'Systolic' }).fill('90');
  await page.getByRole('textbox', { name: 'Diastolic' }).fill('120');
  await page.getByRole('button', { name: 'Save reading' }).click();
  await captureScreen(page, 'vitals-form-error');

  await page.getByRole('radio', { name: 'Glucose' }).click();
  await page.getByRole('button', { name: 'Save reading' }).click();
  await captureScreen(page, 'vitals-first-reading');
});

test('a year of vitals', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Vitals/);
  await captureScreen(page, 'vitals', { fullHeight: true });

  for (const [title, period, name] of [
    ['Weight', 'Year', 'vitals-weight'],
    ['Blood pressure', 'Month', 'vitals-blood-pressure'],
    ['Glucose', 'Quarter', 'vitals-glucose'],
    ['Heart rate', 'Month', 'vitals-heart-rate'],
  ] as const) {
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
    await page.getByRole('radio', { name: period }).click();
    await captureScreen(page, name, { fullHeight: true });
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page.getByRole('button', { name: 'See all' }).click();
  await captureScreen(page, 'vitals-history');

  await page
    .getByRole('button', { name: /bpm · estimate/ })
    .first()
    .click();
  await captureScreen(page, 'vitals-edit-estimate');
});

test('a camera scan', async ({ page }) => {
  await signInAsNewMember(page, NEW_MEMBER);
  await page.getByRole('button', { name: 'Add an entry' }).click();
  await page.getByRole('button', { name: 'Measure pulse' }).click();
  await captureScreen(page, 'pulse-instructions');

  await setPulseCamera(page, 'good', 0);
  await page.getByRole('button', { name: 'Start' }).click();
  await captureScreen(page, 'pulse-preparing');

  await advanceScan(page, 14);
  await captureScreen(page, 'pulse-recording');

  await advanceScan(page, 20);
  await captureScreen(page, 'pulse-analyzing');

  await setPulseCamera(page, 'good');
  await expect(page.getByText('bpm · estimate')).toBeVisible();
  await captureScreen(page, 'pulse-result');
});

test('camera scan problems', async ({ page, allowError }) => {
  allowError(/Simulated failure/);
  await signInAsNewMember(page, NEW_MEMBER);
  await page.getByRole('button', { name: 'Add an entry' }).click();
  await page.getByRole('button', { name: 'Measure pulse' }).click();

  for (const [scenario, title] of [
    ['poor_signal', "Couldn't read, keep finger still"],
    ['no_torch', 'There was no light'],
    ['interrupted', 'The scan was interrupted'],
    ['failed', "The camera didn't work"],
    ['denied', 'Camera access is off'],
  ] as const) {
    await setPulseCamera(page, scenario);
    await pressButton(page, /^(Start|Try again)$/);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `pulse-${scenario.replace('_', '-')}`);
  }
});
