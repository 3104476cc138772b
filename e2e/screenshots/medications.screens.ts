import { captureScreen, signInAsNewMember, signInWithSampleData, test } from '../support';

test('medications', async ({ page }) => {
  await signInWithSampleData(page);
  await page.getByRole('button', { name: /^Medications/ }).click();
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
  await page.getByRole('button', { name: /^Medications/ }).click();
  await captureScreen(page, 'medications-empty');

  await page.getByRole('button', { name: 'Add a medication' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Vita');
  await page.getByRole('button', { name: 'Add a time' }).click();
  await captureScreen(page, 'medications-add');
});
