import { z } from 'zod';
import { SessionFixture, SIGNED_OUT } from '../../../test/session-fixture';
import { storeSession } from '../../../test/stored-session';
import { defineAccountValue } from '../storage/value-store';
import { accessAccountValues } from './account-storage';

const DRAFT = defineAccountValue('draft', z.string());

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = new SessionFixture();
});
afterEach(async () => {
  await fixture.stopApps();
  jest.useRealTimers();
});

describe('the store key', () => {
  it('is not replaced while the keychain is unreadable', async () => {
    await fixture.storeUnsyncedJournal();
    fixture.device.secureStore.setLocked(true);
    const app = await fixture.launchApp();
    expect(app.getSession()).toEqual({ status: 'unavailable' });

    fixture.device.secureStore.setLocked(false);
    await app.restore();

    expect(app.getServices().records.listAll('mood_entry')).toHaveLength(1);
  });

  it('deletes a store that was restored from a backup without its key', async () => {
    await fixture.storeUnsyncedJournal();
    fixture.device.secureStore.entries.clear();

    expect((await fixture.launchApp()).getSession()).toEqual(SIGNED_OUT);
    expect(fixture.device.storage.exists('account')).toBe(false);
  });

  it('clears a token that outlived an uninstall', async () => {
    await storeSession(fixture.device);
    fixture.device.storage.instances.clear();

    expect((await fixture.launchApp()).getSession()).toEqual(SIGNED_OUT);
    expect(fixture.device.secureStore.entries.has('credentials')).toBe(false);
  });

  it('leaves a store written by a newer build untouched', async () => {
    await fixture.storeUnsyncedJournal();
    const { entries } = fixture.device.storage.instances.get('account');
    entries.set('version', '99');

    expect((await fixture.launchApp()).getSession()).toEqual({ status: 'unavailable' });
    expect(entries.get('row/mood_entry/a')).toContain('MARKER');
  });

  it("lets a background task write the account's values", async () => {
    await storeSession(fixture.device);

    await accessAccountValues(fixture.device, (values) => values.set(DRAFT, 'Hello'));

    expect((await fixture.launchApp()).getServices().values.get(DRAFT)).toBe('Hello');
  });
});
