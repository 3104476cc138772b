import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { APP_DIRECTORY } from '../../scripts/workspace';
import { expect, getButton, test } from '../support';
import { findAccessibilityViolations } from '../support/accessibility';
import { waitForStableScreen } from '../support/stable-screen';
import { ACCOUNT_SCENARIOS } from './account';
import { CARE_SCENARIOS } from './care';
import { isCheck } from './scenario';
import { TRACKING_SCENARIOS } from './tracking';

const SCENARIOS = { ...ACCOUNT_SCENARIOS, ...CARE_SCENARIOS, ...TRACKING_SCENARIOS };
const SCREENS_DIRECTORY = join(APP_DIRECTORY, 'src/screens');

/** Reads the source, because importing a route would load React Native. */
function listRouteNames(): string[] {
  return readdirSync(SCREENS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('routes.ts'))
    .map((path) => readFileSync(join(SCREENS_DIRECTORY, path), 'utf8'))
    .flatMap((source) => source.match(/(?<=name: ')\w+/g) ?? []);
}

async function expectAccessibleScreen(page: Page, route: string | null): Promise<void> {
  // React Navigation writes the focused route's name to the document's title.
  if (route) await expect(page).toHaveTitle(route);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitForStableScreen(page);
  expect.soft(await findAccessibilityViolations(page), `axe findings in ${route}`).toEqual([]);
}

test.describe.configure({ timeout: 120_000 });

for (const [name, steps] of Object.entries(SCENARIOS)) {
  test(`axe finds nothing serious in ${name}`, async ({ page, email, openPhone }) => {
    for (const step of steps) {
      const action = isCheck(step) ? step.action : step;
      if (typeof action === 'function') await action(page, { email, openPhone });
      else await getButton(page, action).first().click();
      if (isCheck(step)) await expectAccessibleScreen(page, step.route);
    }
  });
}

test('the scenarios check every route', () => {
  const checks = Object.values(SCENARIOS).flat().filter(isCheck);
  const checkedRoutes = new Set(checks.map(({ route }) => route));

  expect(listRouteNames().filter((route) => !checkedRoutes.has(route))).toEqual([]);
});
