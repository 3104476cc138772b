import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  pressButton,
  pullRecords,
  refuseStorageWrites,
  signInAsNewMember,
  test,
} from './support';

// The breathing guide is drawn differently with reduced motion, which the other tests use.
test.use({ reducedMotion: 'no-preference' });

async function startSession(page: Page, tileName: string) {
  // In the past, so that no stamp is ahead of the server after the clock is moved on.
  await page.clock.install({ time: new Date(2026, 2, 10, 9, 0) });
  const email = await signInAsNewMember(page, { modules: ['calm'] });
  await page.getByRole('button', { name: new RegExp(`^${tileName}`) }).click();
  await pressButton(page, /^Start/);
  await expect(getButton(page, 'Pause')).toBeVisible();
  return email;
}

test('a breathing session that ends in the background saves its planned length', async ({
  page,
}) => {
  const email = await startSession(page, 'Breathe');

  await page.clock.fastForward('30:00');

  await expect(page.getByRole('heading', { name: '3 minutes for you' })).toBeVisible();
  await expect
    .poll(() => pullRecords(email, 'session'))
    .toMatchObject([{ kind: 'breath', pattern: 'box', minutes: 3 }]);
});

test('a focus session that is left early saves the time spent, without its pause', async ({
  page,
}) => {
  await startSession(page, 'Focus');
  await page.clock.fastForward('02:00');
  await pressButton(page, 'Pause');
  await page.clock.fastForward('10:00');
  await pressButton(page, 'Resume');

  await pressButton(page, 'Back');

  await expect(getButton(page, /^Focus .* 2 min$/)).toBeVisible();
});

test('a deleted session comes back with Undo', async ({ page }) => {
  const data = {
    kind: 'focus',
    pattern: null,
    minutes: 5,
    started_at: '2026-03-10T12:00:00.000Z',
    utc_offset_minutes: 0,
  } as const;
  await signInAsNewMember(page, { modules: ['calm'], records: [{ entity: 'session', data }] });
  await pressButton(page, /^Focus/);
  await pressButton(page, 'See all');
  await pressButton(page, /5 min$/);
  await pressButton(page, 'Delete session');
  await expect(page.getByText('No sessions yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, /5 min$/)).toBeVisible();
});

test('a session that the phone cannot store is not reported as saved', async ({
  page,
  allowError,
}) => {
  allowError(/StorageWriteError/);
  await startSession(page, 'Focus');
  await refuseStorageWrites(page);

  await page.clock.fastForward('05:00');

  await expect(page.getByText(/Your focus time couldn't be saved/)).toBeVisible();
});
