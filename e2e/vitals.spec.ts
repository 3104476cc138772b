import type { Page } from '@playwright/test';

import { createVitalReading } from '../app/test/vital-reading';
import { expect, getButton, pressButton, pullRecords, signInAsNewMember, test } from './support';
import { setPulseCamera } from './support/pulse-camera';

async function openVitals(page: Page, options: Parameters<typeof signInAsNewMember>[1] = {}) {
  const email = await signInAsNewMember(page, { modules: ['vitals'], ...options });
  await pressButton(page, /^Vitals/);
  return email;
}

async function openForm(page: Page, type: string) {
  await pressButton(page, 'Add a reading');
  await page.getByRole('radio', { name: type }).click();
}

async function startScan(page: Page, scenario: string, speed?: number) {
  await setPulseCamera(page, scenario, speed);
  await pressButton(page, /^Measure with camera/);
  await pressButton(page, 'Start');
}

async function saveReading(page: Page) {
  await pressButton(page, 'Save reading');
}

async function expectNoReadings(page: Page) {
  await expect(page.getByRole('heading', { name: 'Your numbers, over time' })).toBeVisible();
}

test(
  'a blood pressure of 90/120 shows an error and saves nothing',
  { tag: '@acceptance-2' },
  async ({ page }) => {
    await openVitals(page);
    await openForm(page, 'BP');

    await page.getByRole('textbox', { name: 'Systolic' }).fill('90');
    await page.getByRole('textbox', { name: 'Diastolic' }).fill('120');
    await saveReading(page);

    await expect(page.getByText('Systolic has to be higher than diastolic.')).toBeVisible();
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await expectNoReadings(page);
  },
);

test('a corrected blood pressure loses its error and reaches Today', async ({ page }) => {
  await openVitals(page);
  await openForm(page, 'BP');
  await page.getByRole('textbox', { name: 'Systolic' }).fill('118');
  await page.getByRole('textbox', { name: 'Diastolic' }).fill('126');
  await saveReading(page);
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('textbox', { name: 'Diastolic' }).fill('76');
  await expect(page.getByRole('alert')).toBeHidden();
  await saveReading(page);
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Vitals 118\/76 mmHg/)).toBeVisible();
});

test('a backdated glucose reading in mg/dL syncs in mmol/L', async ({ page }) => {
  const email = await openVitals(page);
  await openForm(page, 'Glucose');

  await page.getByRole('textbox', { name: 'Glucose' }).fill('99');
  await page.getByRole('radio', { name: 'mg/dL' }).click();
  await page.getByRole('radio', { name: 'Fasting' }).click();
  await page.getByLabel('When').fill('2026-01-05T07:30');
  await saveReading(page);

  await expect(getButton(page, /^99 mg\/dL 5 Jan 2026, 7:30 · Fasting/)).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'vital_reading'))
    .toEqual([
      createVitalReading('glucose', 5.5, {
        context: 'fasting',
        at: '2026-01-05T12:30:00.000Z',
        utc_offset_minutes: -300,
      }),
    ]);
});

test('editing the context of a weight shown in lb keeps its stored value', async ({ page }) => {
  const data = createVitalReading('weight', 72.5);
  const email = await openVitals(page, {
    profile: { units: 'imperial' },
    records: [{ entity: 'vital_reading', data }],
  });

  await pressButton(page, /^159\.8 lb/);
  await page.getByRole('radio', { name: 'After waking' }).click();
  await saveReading(page);

  await expect
    .poll(() => pullRecords(email, 'vital_reading'))
    .toEqual([{ ...data, context: 'after_waking' }]);
});

test('deleting a reading can be undone', async ({ page }) => {
  await openVitals(page, {
    records: [{ entity: 'vital_reading', data: createVitalReading('weight', 72.5) }],
  });
  const row = getButton(page, /^72\.5 kg/);

  await row.click();
  await pressButton(page, 'Delete reading');
  await expectNoReadings(page);
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test("a type's history reaches a reading behind many newer ones of another type", async ({
  page,
}) => {
  const readings = [
    createVitalReading('hr', 61, { at: '2025-01-10T12:00:00.000Z' }),
    ...Array.from({ length: 70 }, () => createVitalReading('weight', 70)),
  ];
  await openVitals(page, { records: readings.map((data) => ({ entity: 'vital_reading', data })) });

  await pressButton(page, /^Heart rate/);
  await pressButton(page, 'See all');

  await expect(getButton(page, /^\d/)).toHaveText([/^61 bpm/]);
});

test('a camera scan is saved and shown as an estimate', async ({ page }) => {
  const email = await openVitals(page);
  await setPulseCamera(page, 'good');
  await openForm(page, 'Pulse');

  await pressButton(page, 'Measure with camera');
  await pressButton(page, 'Start');
  await pressButton(page, 'Save estimate');

  await expect(getButton(page, /^68 bpm · estimate/)).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'vital_reading'))
    .toMatchObject([{ type: 'hr', value1: 68, source: 'camera' }]);
});

test('a poor signal saves nothing', async ({ page }) => {
  await openVitals(page);

  await startScan(page, 'poor_signal');

  await expect(page.getByText("Couldn't read, keep finger still")).toBeVisible();
  await pressButton(page, 'Back');
  await expectNoReadings(page);
});

test('cancelling a scan returns to the instructions', async ({ page }) => {
  await openVitals(page);
  await startScan(page, 'good', 0);

  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a denied camera offers the settings and manual entry', async ({ page }) => {
  await openVitals(page);

  await startScan(page, 'denied');

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await pressButton(page, 'Type it in instead');
  await expect(page.getByRole('textbox', { name: 'Heart rate' })).toBeVisible();
});
