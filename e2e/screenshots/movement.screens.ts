import { captureScreen, expect, signInWithSampleData, test } from '../support';
import {
  chooseFile,
  createGpxFile,
  getButton,
  importRun,
  openImport,
  openMovement,
  signInToMovement,
} from '../support/movement';

test('a year of movement', async ({ page }) => {
  await signInWithSampleData(page);
  await openMovement(page);
  await getButton(page, 'Count my steps').click();
  await captureScreen(page, 'movement', { fullHeight: true });

  await getButton(page, 'See all').click();
  await captureScreen(page, 'movement-history');

  await getButton(page, 'Back').click();
  await getButton(page, 'Movement options').click();
  await captureScreen(page, 'movement-options');

  await getButton(page, /^Daily step goal/).click();
  await captureScreen(page, 'movement-goal');
});

test('a run summary', async ({ page }) => {
  await signInWithSampleData(page);
  await openMovement(page);
  await getButton(page, /Personal record/)
    .first()
    .click();
  await captureScreen(page, 'movement-summary', { fullHeight: true });

  await getButton(page, 'Export as GPX').click();
  await captureScreen(page, 'movement-export');

  await getButton(page, 'Close').click();
  await getButton(page, /^Edit details/).click();
  await captureScreen(page, 'movement-edit-run');

  await getButton(page, 'Close').click();
  await getButton(page, /^Trim/).click();
  const endThumb = page.getByRole('slider', { name: 'End' });
  const box = (await endThumb.boundingBox())!;
  await endThumb.hover();
  await page.mouse.down();
  await page.mouse.move(box.x - 60, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(getButton(page, 'Save trim')).toBeEnabled();
  await captureScreen(page, 'movement-trim');
});

test('first use', async ({ page }) => {
  await signInToMovement(page);
  await captureScreen(page, 'movement-empty');

  await getButton(page, 'Add workout').click();
  await captureScreen(page, 'movement-workout');

  await page.getByLabel('Energy').fill('99999');
  await getButton(page, 'Save workout').click();
  await captureScreen(page, 'movement-workout-errors');
});

for (const stepScenario of ['partial', 'denied', 'unavailable']) {
  test(`${stepScenario} steps`, async ({ page }) => {
    await signInToMovement(page, { stepScenario });
    await getButton(page, 'Count my steps').click();
    await captureScreen(page, `movement-steps-${stepScenario}`);
  });
}

test('importing', async ({ page }) => {
  await signInToMovement(page);
  await openImport(page);
  await captureScreen(page, 'movement-import');

  await chooseFile(page, 'Not a route');
  await captureScreen(page, 'movement-import-failed');

  await chooseFile(page, createGpxFile({ startTime: null }));
  await captureScreen(page, 'movement-import-timing');

  await page.getByLabel('Duration').fill('12');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Save run')).toBeVisible();
  await captureScreen(page, 'movement-import-review');
});

test('a short run that has just ended', async ({ page }) => {
  const run = { kilometers: 0.35, startTime: Date.now() - 20 * 60_000 };
  await signInToMovement(page);
  await importRun(page, run);
  await captureScreen(page, 'movement-summary-new');

  await getButton(page, 'Export as GPX').click();
  await captureScreen(page, 'movement-export-hidden');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await openImport(page);
  await chooseFile(page, createGpxFile(run));
  await captureScreen(page, 'movement-import-duplicate');
});
