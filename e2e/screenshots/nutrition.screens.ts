import {
  captureScreen,
  expect,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';

test('first meal and drink', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['nutrition'] });
  await pressButton(page, /^Water/);
  await captureScreen(page, 'nutrition-empty');

  await pressButton(page, /^Change the goal/);
  await captureScreen(page, 'water-goal');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add a meal' }).click();
  await captureScreen(page, 'meal-form-first');

  await page.getByRole('textbox', { name: /Calories/ }).fill('25000');
  await page.getByRole('button', { name: 'Save meal' }).click();
  await captureScreen(page, 'meal-form-error');
});

test('months of meals and drinks', async ({ page }) => {
  await signInWithSampleData(page);
  await pressButton(page, /^Water/);
  await pressButton(page, 'Add 250 ml');
  await captureScreen(page, 'nutrition', { fullHeight: true });

  await page
    .getByRole('button', { name: /^250 ml/ })
    .last()
    .click();
  await captureScreen(page, 'drink-form');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add a meal' }).click();
  await captureScreen(page, 'meal-form');

  await page.getByRole('button', { name: 'Close' }).click();
  await pressButton(page, /show month/);
  await page.getByRole('button', { name: 'Previous month' }).click();
  await captureScreen(page, 'nutrition-month');
});

test('imperial units', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['nutrition'], profile: { units: 'imperial' } });
  await pressButton(page, /^Water/);
  await pressButton(page, 'Add 250 ml');
  await expect(page.getByText('8 fl oz of 68 fl oz')).toBeVisible();
  await captureScreen(page, 'nutrition-imperial');
});
