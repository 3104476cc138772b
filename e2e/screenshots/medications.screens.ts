import {
  captureScreen,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';
import { IRON, openTodayAtNine } from '../support/medications';

test('medications', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Medications/);
  await captureScreen(page, 'medications', { fullHeight: true });

  await page.getByRole('button', { name: 'History' }).click();
  await captureScreen(page, 'medications-history');

  await page
    .getByRole('button', { name: /Taken · / })
    .first()
    .click();
  await captureScreen(page, 'medications-dose');
});

test('first medication', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['medications'] });
  await pressButton(page, /^Medications/);
  await captureScreen(page, 'medications-empty');

  await page.getByRole('button', { name: 'Add a medication' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Vita');
  await page.getByRole('button', { name: 'Add a time' }).click();
  await captureScreen(page, 'medications-add');
});

test('a day with every dose status and a long name', async ({ page }) => {
  const records = [
    { name: 'Hydrochlorothiazide', dose: '12.5 mg with breakfast', times: ['06:00', '08:30'] },
    {
      name: 'Phenoxymethylpenicillin',
      dose: '250 mg',
      times: ['06:30', '07:30', '18:00', '22:30'],
    },
  ].map((fields) => ({ entity: 'medication' as const, data: { ...IRON.data, ...fields } }));
  await openTodayAtNine(page, [IRON, ...records]);
  await page.getByRole('button', { name: 'Mark Iron as taken' }).click();
  await captureScreen(page, 'medications-due-on-today');

  await pressButton(page, /^Medications/);
  await pressButton(page, /Missed · 6:30/);
  await captureScreen(page, 'medications-dose-missed');

  await page.getByRole('button', { name: 'Mark as skipped' }).click();
  await captureScreen(page, 'medications-every-status', { fullHeight: true });

  await pressButton(page, /^Monday 9 March/);
  await captureScreen(page, 'medications-day-without-doses');
});
