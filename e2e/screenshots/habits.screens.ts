import {
  captureScreen,
  pressButton,
  signInAsNewMember,
  signInWithSampleData,
  test,
} from '../support';

test('first habit', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['nutrition', 'habits'] });
  await pressButton(page, /^Habits/);
  await captureScreen(page, 'habits-empty');

  await page.getByRole('button', { name: 'New habit' }).click();
  await page.getByRole('button', { name: 'Save habit' }).click();
  await captureScreen(page, 'habit-form-error');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Write down three good things about the day before going to bed');
  await page.getByRole('button', { name: 'Save habit' }).click();
  await captureScreen(page, 'habits-first');
});

test('a year of habits', async ({ page }) => {
  await signInWithSampleData(page);
  await captureScreen(page, 'habits-today', { fullHeight: true });

  await pressButton(page, /^Habits \d/);
  await captureScreen(page, 'habits', { fullHeight: true });

  await pressButton(page, /^Lunchtime walk,/);
  await captureScreen(page, 'habit', { fullHeight: true });

  await page.getByRole('button', { name: 'Edit habit' }).click();
  await captureScreen(page, 'habit-form');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await pressButton(page, /^Practise Spanish/);
  await captureScreen(page, 'habit-archived');
});
