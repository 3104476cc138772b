import {
  captureScreen,
  expect,
  getButton,
  pressButton,
  signInWithSampleData,
  test,
} from '../support';
import {
  chooseGpxFile,
  createGpxFile,
  importRun,
  openImport,
  openMovement,
  signInToMovement,
} from '../support/movement';

test('a year of movement', async ({ page }) => {
  await signInWithSampleData(page);
  await openMovement(page);
  await pressButton(page, 'Count my steps');
  await captureScreen(page, 'movement', { fullHeight: true });

  await pressButton(page, 'See all');
  await captureScreen(page, 'movement-history');

  await pressButton(page, 'Back');
  await pressButton(page, 'Movement options');
  await captureScreen(page, 'movement-options');

  await pressButton(page, /^Daily step goal/);
  await captureScreen(page, 'movement-goal');
});

test('a run summary', async ({ page }) => {
  await signInWithSampleData(page);
  await openMovement(page);
  await getButton(page, /Personal record/)
    .first()
    .click();
  await captureScreen(page, 'movement-summary', { fullHeight: true });

  await pressButton(page, 'Export as GPX');
  await captureScreen(page, 'movement-export');

  await pressButton(page, 'Close');
  await pressButton(page, /^Edit details/);
  await captureScreen(page, 'movement-edit-run');

  await pressButton(page, 'Close');
  await pressButton(page, /^Trim/);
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

  await pressButton(page, 'Add workout');
  await captureScreen(page, 'movement-workout');

  await page.getByLabel('Energy').fill('99999');
  await pressButton(page, 'Save workout');
  await captureScreen(page, 'movement-workout-errors');
});

for (const stepScenario of ['partial', 'denied', 'unavailable']) {
  test(`${stepScenario} steps`, async ({ page }) => {
    await signInToMovement(page, { stepScenario });
    await pressButton(page, 'Count my steps');
    await captureScreen(page, `movement-steps-${stepScenario}`);
  });
}

test('importing', async ({ page }) => {
  await signInToMovement(page);
  await openImport(page);
  await captureScreen(page, 'movement-import');

  await chooseGpxFile(page, 'Not a route');
  await captureScreen(page, 'movement-import-failed');

  await chooseGpxFile(page, createGpxFile({ startTime: null }));
  await captureScreen(page, 'movement-import-timing');

  await page.getByLabel('Duration').fill('12');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Save run')).toBeVisible();
  await captureScreen(page, 'movement-import-review');
});

test('a short run that has just ended', async ({ page }) => {
  const run = { kilometers: 0.35, startTime: Date.now() - 20 * 60_000 };
  await signInToMovement(page);
  await importRun(page, run);
  await captureScreen(page, 'movement-summary-new');

  await pressButton(page, 'Export as GPX');
  await captureScreen(page, 'movement-export-hidden');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openImport(page);
  await chooseGpxFile(page, createGpxFile(run));
  await captureScreen(page, 'movement-import-duplicate');
});
