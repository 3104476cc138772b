import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './screen';
import { signInAsNewMember } from './sign-in';

/** The settings of app/dev/device/location.ts. */
interface LocationScenario {
  access?: string;
  answer?: string;
  speed?: number;
  accuracy?: number;
}

export async function setLocationScenario(page: Page, scenario: LocationScenario): Promise<void> {
  await page.evaluate((entries) => {
    for (const [name, value] of entries) localStorage.setItem(`dev.location.${name}`, `${value}`);
  }, Object.entries(scenario));
}

/** Signs in with a clock that `advanceSeconds` can move, and returns the member's address. */
export async function signInAsRunner(
  page: Page,
  scenario: LocationScenario = { access: 'granted' },
  units: 'metric' | 'imperial' = 'metric',
): Promise<string> {
  await page.clock.install();
  const email = await signInAsNewMember(page, {
    modules: ['mood', 'movement'],
    profile: { units },
  });
  await setLocationScenario(page, scenario);
  return email;
}

export async function openRunScreen(page: Page): Promise<void> {
  await pressButton(page, 'Add an entry');
  await page.getByRole('dialog').getByRole('button', { name: 'Run', exact: true }).click();
}

export function advanceSeconds(page: Page, seconds: number): Promise<void> {
  return page.clock.fastForward(seconds * 1000);
}

/** Starts a run from the run screen, and moves the clock `seconds` past the countdown. */
export async function startRun(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Start run');
  await advanceSeconds(page, 3 + seconds);
  await expect(getButton(page, 'Pause')).toBeVisible();
}

export async function holdStopButton(page: Page): Promise<void> {
  await getButton(page, 'Hold to stop').hover();
  await page.mouse.down();
  await page.clock.runFor(1200);
  await page.mouse.up();
}
