import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  pressButton,
  pullRecords,
  signIn,
  signInAsNewMember,
  test,
  type TestRecord,
} from './support';

const THURSDAY_NOON = new Date(2026, 2, 12, 12);
// Wednesday 08:15:30 in Berlin.
const YESTERDAY = { at: '2026-03-11T07:15:30.250Z', utc_offset_minutes: 60 };
const PORRIDGE = { meal: 'breakfast', text: 'Porridge', kcal: 340, ...YESTERDAY } as const;

function getWaterTile(page: Page) {
  return getButton(page, /^Water/);
}

function addGlass(page: Page) {
  return pressButton(page, 'Add 250 ml of water');
}

function selectYesterday(page: Page) {
  return pressButton(page, /^Wednesday 11 March/);
}

async function openNutrition(page: Page, records: TestRecord[] = []) {
  await page.clock.install({ time: THURSDAY_NOON });
  const email = await signInAsNewMember(page, { modules: ['nutrition'], records });
  await getWaterTile(page).click();
  return email;
}

test('a glass added from Today can be undone', async ({ page }) => {
  await signInAsNewMember(page, { modules: ['nutrition'] });
  await addGlass(page);
  await expect(getWaterTile(page)).toContainText('250');

  await pressButton(page, 'Undo');

  await expect(getWaterTile(page)).toContainText('Log your first glass');
});

test('water added offline on two phones adds up on both', async ({ page, openPhone }) => {
  const email = await signInAsNewMember(page, { modules: ['nutrition'] });
  const secondPhone = await openPhone();
  await signIn(secondPhone, email);
  const phones = [page, secondPhone];
  for (const phone of phones) await phone.context().setOffline(true);

  for (const phone of [page, page, secondPhone]) await addGlass(phone);
  for (const phone of phones) await phone.context().setOffline(false);
  await expect.poll(() => pullRecords(email, 'water_entry')).toHaveLength(3);

  for (const phone of phones) {
    await phone.reload();
    await expect(getWaterTile(phone)).toContainText('750');
  }
});

test('a new goal leaves yesterday with its own', async ({ page }) => {
  await openNutrition(page, [{ entity: 'water_entry', data: { ml: 2000, ...YESTERDAY } }]);
  await pressButton(page, /^Change the goal/);

  await pressButton(page, 'Increase goal');
  await pressButton(page, 'Save goal');

  const water = page.getByRole('group', { name: 'Water' });
  await expect(water).toContainText('of 2,250 ml');
  await selectYesterday(page);
  await expect(water).toContainText(/of 2,000 ml\s*Goal reached/);
});

test('removing a glass takes 250 ml off a larger drink', async ({ page }) => {
  await openNutrition(page, [{ entity: 'water_entry', data: { ml: 750, ...YESTERDAY } }]);
  await selectYesterday(page);

  await pressButton(page, 'Remove 250 ml of water');

  await expect(getButton(page, /^500 ml/)).toBeVisible();
});

test('a meal added on a past day is saved on that day', async ({ page }) => {
  const email = await openNutrition(page);
  await selectYesterday(page);

  await pressButton(page, 'Add a meal');
  await page.getByRole('radio', { name: 'Snack' }).click();
  await page.getByRole('textbox', { name: 'What did you have?' }).fill('Apple');
  await pressButton(page, 'Save meal');

  await expect
    .poll(() => pullRecords(email, 'meal_entry'))
    .toMatchObject([
      { meal: 'snack', text: 'Apple', kcal: null, at: expect.stringMatching(/^2026-03-11/) },
    ]);
});

test('a recent meal is logged again with one tap', async ({ page }) => {
  await openNutrition(page, [{ entity: 'meal_entry', data: PORRIDGE }]);

  await pressButton(page, 'Log Porridge again');

  await expect(page.getByRole('group', { name: 'Meals' })).toContainText(/Porridge.*340 kcal/);
});

test('editing the calories leaves the time of a meal as it was', async ({ page }) => {
  const email = await openNutrition(page, [{ entity: 'meal_entry', data: PORRIDGE }]);
  await selectYesterday(page);

  await pressButton(page, /^Porridge/);
  await page.getByRole('textbox', { name: /Calories/ }).fill('400');
  await pressButton(page, 'Save meal');

  await expect.poll(() => pullRecords(email, 'meal_entry')).toEqual([{ ...PORRIDGE, kcal: 400 }]);
});

test('a deleted meal comes back with Undo', async ({ page }) => {
  await openNutrition(page, [{ entity: 'meal_entry', data: PORRIDGE }]);
  await selectYesterday(page);
  const mealRow = getButton(page, /^Porridge/);
  await mealRow.click();
  await pressButton(page, 'Delete meal');
  await expect(mealRow).toHaveCount(0);

  await pressButton(page, 'Undo');

  await expect(mealRow).toBeVisible();
});
