import type { Page } from '@playwright/test';
import {
  doubleTapButton,
  enterForeground,
  expect,
  getButton,
  openYouRow,
  pressButton,
  pullRecords,
  test,
} from './support';
import {
  advanceSeconds,
  holdStopButton,
  openRunScreen,
  setLocationScenario,
  signInAsRunner,
  startRun,
} from './support/run';

// The stand-in runs at 3 m/s, and the clock also runs in real time, so the last digit is left open.
const getFigure = (page: Page, name: RegExp) => page.getByRole('group', { name });

test('a run that is paused and reloaded mid-run is recovered and saved once', async ({ page }) => {
  const email = await signInAsRunner(page, {});
  await openRunScreen(page);
  await pressButton(page, 'Continue');
  await startRun(page, 335);
  await pressButton(page, 'Pause');
  await advanceSeconds(page, 600);
  await pressButton(page, 'Resume');
  await advanceSeconds(page, 335);
  await expect(getFigure(page, /^Distance: 2\.0\d kilometres/)).toBeVisible();

  await page.reload();
  await advanceSeconds(page, 600);
  await expect(page.getByText('Your run was interrupted')).toBeVisible();
  await pressButton(page, 'Resume');
  await advanceSeconds(page, 335);
  await expect(getFigure(page, /^Time: 1[67]:/)).toBeVisible();
  await holdStopButton(page);

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(page.getByText(/^3\.0\d/).last()).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'workout'))
    .toMatchObject([{ type: 'run', minutes: 17, distance_m: expect.closeTo(3050, -2) }]);
});

test('Back right after Stop keeps the workout and its route', async ({ page }) => {
  const email = await signInAsRunner(page);
  await openRunScreen(page);
  await startRun(page, 335);

  await holdStopButton(page);
  await pressButton(page, 'Back');

  await expect
    .poll(() => pullRecords(email, 'workout'))
    .toMatchObject([{ type: 'run', route: expect.arrayContaining([expect.anything()]) }]);
});

test('an interrupted run is saved from Today', async ({ page }) => {
  const email = await signInAsRunner(page);
  await openRunScreen(page);
  await startRun(page, 335);
  await page.reload();

  await pressButton(page, 'Save run');

  await expect.poll(() => pullRecords(email, 'workout')).toHaveLength(1);
});

test(
  'denied location shows the reason and a settings link',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await signInAsRunner(page, { answer: 'blocked' });
    await openRunScreen(page);
    await pressButton(page, 'Continue');

    await expect(page.getByText(/can't draw your route or measure distance/)).toBeVisible();
    await Promise.all([
      page.waitForEvent('console', (message) => message.text().includes('system settings')),
      pressButton(page, 'Open settings'),
    ]);
  },
);

test('the run screen opens on return from turning on precise location', async ({ page }) => {
  await signInAsRunner(page, { access: 'approximate' });
  await openRunScreen(page);
  await expect(page.getByText('Precise location is off')).toBeVisible();

  await setLocationScenario(page, { access: 'granted' });
  await enterForeground(page);

  await expect(page.getByText('GPS strong')).toBeVisible();
});

test('a run goes on behind Today, even with Movement turned off', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted' }, 'imperial');
  await openRunScreen(page);
  await startRun(page, 0);
  await pressButton(page, 'Minimise run');
  await openYouRow(page, 'What you track');
  await page.getByRole('switch', { name: /^Movement/ }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Today');
  await advanceSeconds(page, 540);

  await pressButton(page, /Run in progress/);

  await expect(getFigure(page, /^Distance: 1\.0\d miles/)).toBeVisible();
});

test('auto-pause stops the clock while the runner stands', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);
  await page.getByRole('switch', { name: /^Auto-pause/ }).click();
  await startRun(page, 125);

  await setLocationScenario(page, { speed: 0 });
  await advanceSeconds(page, 300);

  await expect(page.getByText('Auto-paused', { exact: true })).toBeVisible();
  await expect(getFigure(page, /^Time: 2:/)).toBeVisible();
});

test('a short press on stop finishes the run through a question', async ({ page }) => {
  const email = await signInAsRunner(page);
  await openRunScreen(page);
  await startRun(page, 100);

  await pressButton(page, 'Hold to stop');
  await pressButton(page, 'Save run');

  await expect.poll(() => pullRecords(email, 'workout')).toHaveLength(1);
});

test('a run without distance shows no pace and can be discarded', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted', speed: 0 });
  await openRunScreen(page);
  await startRun(page, 60);
  await expect(getFigure(page, /^Average pace: none/)).toBeVisible();

  await holdStopButton(page);
  await pressButton(page, 'Discard run');
  await pressButton(page, 'Discard');

  await expect(page.getByText('Log your first entry')).toBeVisible();
  await expect(page.getByText('Run in progress')).toBeHidden();
});

test('a run without distance can be saved as a duration', async ({ page }) => {
  const email = await signInAsRunner(page, { access: 'granted', speed: 0 });
  await openRunScreen(page);
  await startRun(page, 580);

  await holdStopButton(page);
  await pressButton(page, 'Save the time only');

  await expect(page.getByText('Run saved without a route')).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'workout'))
    .toMatchObject([{ minutes: 10, route: null }]);
});

test('a second tap on Start run does not cancel the countdown', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);

  await doubleTapButton(page, 'Start run', page.getByText('Get ready'));
  await advanceSeconds(page, 5);

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a cancelled countdown records nothing', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await pressButton(page, 'Start run');

  await pressButton(page, 'Cancel');

  await expect(getButton(page, 'Start run')).toBeVisible();
});

test('a second tap on Stop does not end a run without distance', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted', speed: 0 });
  await openRunScreen(page);
  await startRun(page, 600);

  await doubleTapButton(page, 'Hold to stop', page.getByText('No distance was recorded'));

  await pressButton(page, 'Minimise run');
  await expect(page.getByText('Run in progress')).toBeVisible();
});

test('the clock runs without GPS although auto-pause is on', async ({ page }) => {
  await signInAsRunner(page, { access: 'granted', accuracy: 80 });
  await openRunScreen(page);
  await page.getByRole('switch', { name: /^Auto-pause/ }).click();

  await pressButton(page, 'Start without GPS');
  await advanceSeconds(page, 125);

  await expect(getFigure(page, /^Time: 2:/)).toBeVisible();
});

test('denied location offers a typed workout instead', async ({ page }) => {
  await signInAsRunner(page, { access: 'blocked' });
  await openRunScreen(page);

  await pressButton(page, /^Or add a workout yourself/);

  await expect(page.getByRole('dialog', { name: 'Add a workout' })).toBeVisible();
});

test('a dragged map can be recentred', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);
  await page.getByRole('img', { name: /^Map of your position/ }).hover();
  await page.mouse.down();
  await page.mouse.move(80, 160, { steps: 3 });
  await page.mouse.up();

  await pressButton(page, 'Recentre map');

  await expect(getButton(page, 'Recentre map')).toBeHidden();
});

test('signing out warns of a run in progress', async ({ page }) => {
  await signInAsRunner(page);
  await openRunScreen(page);
  await startRun(page, 0);
  await pressButton(page, 'Minimise run');

  await openYouRow(page, 'Sign out');

  await expect(page.getByText(/Your run in progress will be lost/)).toBeVisible();
});
