import { expect, pressButton, pullRecords, signInAsNewMember, test } from './support';

let email: string;

test.beforeEach(async ({ page }) => {
  email = await signInAsNewMember(page);
  await pressButton(page, 'You');
});

test('the chosen theme applies after a restart', async ({ page }) => {
  await pressButton(page, /^Settings/);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Welcome' })).toHaveCSS(
    'color',
    'rgb(246, 249, 247)',
  );
});

test('an edited name reaches the server', async ({ page }) => {
  await pressButton(page, /^Edit profile/);

  await page.getByLabel('Name').fill('New name');
  await pressButton(page, 'Save profile');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => pullRecords(email, 'profile')).toMatchObject([{ name: 'New name' }]);
});

test('closing a changed form asks first and can keep the text', async ({ page }) => {
  await pressButton(page, /^Edit profile/);
  await page.getByLabel('Name').fill('New name');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('New name');
});

test('signing out returns to an empty sign-in form', async ({ page }) => {
  await pressButton(page, 'Sign out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('E-mail address')).toHaveValue('');
});
