import { z } from 'zod';
import { createTestDevice } from '../../../test/device';
import { createMoodEntry } from '../../../test/mood-entry';
import { createAccount, createErrorResponse, createSyncReply } from '../../../test/scripted-api';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import { getErrorMessage } from '../api/error-messages';
import { defineAccountValue } from '../storage/value-store';
import { downloadExport } from './download-export';
import { eraseModule } from './erase-module';

const MOOD_MODULE = { id: 'mood', entities: ['mood_entry'] };
const MOOD_DRAFT = defineAccountValue('mood/test-draft', z.string());
const SLEEP_DRAFT = defineAccountValue('sleep/test-draft', z.string());
const REMOVAL_AT = '2027-03-15T10:00:00Z';

let device;
let app;

const saveJournal = () =>
  app.records.save('mood_entry', 'a', createMoodEntry({ journal: 'MARKER' }));
const getSession = () => app.session.state.getState().session;
const eraseMood = () => eraseModule(app, device.files, MOOD_MODULE);
const exportData = () =>
  downloadExport(app, device.files, {
    fileName: 'export.zip',
    signal: new AbortController().signal,
    onProgress: () => {},
  });

const getAccountEntries = () => device.storage.instances.get('account').entries;
const dumpAccountStorage = () => [...getAccountEntries().values()].join('\n');

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  await storeSession(device);
  app = await startServices(device);
  app.server.setHandler('POST /account/erase', () => ({ erased_count: 0 }));
  app.server.setHandler('POST /account/delete', () => ({ removal_at: REMOVAL_AT }));
});
afterEach(() => {
  app.stop();
  jest.useRealTimers();
});

describe('exporting', () => {
  it('pushes queued rows before the download', async () => {
    saveJournal();
    let queuedCount;
    device.files.download = async () => ({ queuedCount } = app.sync.status.getState());

    await exportData();

    expect(queuedCount).toBe(0);
  });

  it('downloads nothing after a failed sync', async () => {
    app.server.setHandler('POST /sync', () => createErrorResponse(503, 'database_unavailable'));

    await expect(exportData()).rejects.toMatchObject({ code: 'internal_error' });

    expect(device.files.temporaryFileNames).toEqual([]);
  });

  it('reports a connection that was lost during the download', async () => {
    device.files.download = async () => {
      device.network.setConnected(false);
      throw new Error('Unable to download');
    };

    await expect(exportData()).rejects.toMatchObject({ code: 'offline' });
  });

  it('says what to do after a refused download', async () => {
    app.server.setHandler('GET /account', () => createAccount());
    device.files.download = async () => {
      throw new Error('Unable to download');
    };

    const error = await exportData().catch((reason) => reason);

    expect(getErrorMessage(error)).toMatch(/free space.*try again in an hour/);
  });

  it('keeps the file until the next launch', async () => {
    await (await exportData()).share();
    expect(device.files.temporaryFileNames).toEqual(['export.zip']);

    app.stop();
    app = await startServices(device);

    expect(device.files.temporaryFileNames).toEqual([]);
  });

  it('removes the file at sign-out', async () => {
    await exportData();

    await app.session.signOut();

    expect(device.files.temporaryFileNames).toEqual([]);
  });
});

describe('erasing a module', () => {
  it('removes a queued row without uploading its content', async () => {
    saveJournal();

    await eraseMood();

    expect(dumpAccountStorage()).not.toContain('MARKER');
    expect(JSON.stringify(app.server.listRequests('POST /sync'))).not.toContain('MARKER');
  });

  it("pushes no tombstone, because an imported row's id is derived from its time", async () => {
    saveJournal();

    await eraseMood();

    expect(app.server.listRequests('POST /sync').flatMap(({ body }) => body.changes)).toEqual([]);
  });

  it('removes a rejected row', async () => {
    const rejection = { status: 'rejected', code: 'invalid_data', message: null };
    app.server.setHandler('POST /sync', ({ body }) =>
      createSyncReply(body, { results: body.changes.map(() => rejection) }),
    );
    saveJournal();
    await app.sync.syncNow();

    await eraseMood();

    expect(dumpAccountStorage()).not.toContain('MARKER');
  });

  it('removes the bytes of a corrupt row', async () => {
    getAccountEntries().set('corrupt/row/mood_entry/a', '{MARKER');

    await eraseMood();

    expect(dumpAccountStorage()).not.toContain('MARKER');
  });

  it("removes only that module's values", async () => {
    app.values.set(MOOD_DRAFT, 'mood text');
    app.values.set(SLEEP_DRAFT, 'sleep text');

    await eraseMood();

    expect([app.values.get(MOOD_DRAFT), app.values.get(SLEEP_DRAFT)]).toEqual([null, 'sleep text']);
  });

  it('changes nothing while offline', async () => {
    device.network.setConnected(false);
    saveJournal();

    await expect(eraseMood()).rejects.toMatchObject({ code: 'offline' });

    expect(dumpAccountStorage()).toContain('MARKER');
  });
});

describe('deleting the account', () => {
  it('wipes the store', async () => {
    await app.session.deleteAccount();

    expect(device.storage.exists('account')).toBe(false);
  });

  it('keeps the removal time when a sync meets the revocation first', async () => {
    app.server.setHandler('POST /sync', () => createErrorResponse(401, 'session_revoked'));
    app.server.setHandler('POST /account/delete', async () => {
      await app.sync.syncNow();
      return { removal_at: REMOVAL_AT };
    });

    await app.session.deleteAccount();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSession()).toMatchObject({ status: 'signed-out', removalAt: REMOVAL_AT });
  });

  it('stays signed in after a failed request', async () => {
    device.network.setConnected(false);

    await expect(app.session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

    expect(getSession().status).toBe('signed-in');
  });
});
