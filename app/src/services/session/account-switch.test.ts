import {
  ACCOUNT,
  flushRequests,
  OTHER_ACCOUNT,
  SessionFixture,
} from '../../../test/session-fixture';
import { storeSession } from '../../../test/stored-session';
import { getChatDraftKey } from '../chat/drafts';
import { BOOKING_DRAFT } from '../labs/booking-draft';
import { createRunLog } from '../run/run-log';

const DRAFT_WITH_TEST = { testIds: ['test-id'], contact: null, slot: null, attempt: null };
const RUN_START = { workoutId: 'workout-id', startTime: 0, utcOffsetMinutes: 0 };

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = new SessionFixture();
});
afterEach(async () => {
  await fixture.stopApps();
  jest.useRealTimers();
});

describe("another account's sign-in after the session expired", () => {
  async function switchAccounts(storeExpiringSession = () => fixture.storeUnsyncedJournal()) {
    await storeExpiringSession();
    fixture.refuseStoredToken('session_expired');
    const app = await fixture.launchApp();
    await app.signInAs(OTHER_ACCOUNT);
    return app;
  }

  it('completes at once when nothing is unsaved', async () => {
    const app = await switchAccounts(() => storeSession(fixture.device));

    expect(app.getSession()).toEqual({ status: 'signed-in', account: OTHER_ACCOUNT });
  });

  it('waits for a confirmation, and counts the unsynced rows', async () => {
    expect((await switchAccounts()).getSession()).toMatchObject({
      status: 'switching',
      newEmail: 'other@example.com',
      unsavedWork: { unsyncedCount: 1 },
    });
  });

  it.each([
    ['hasActiveRun', (values) => createRunLog(values, RUN_START)],
    ['hasUnsentText', (values) => values.set(getChatDraftKey('thread-id'), 'text')],
    ['hasBookingDraft', (values) => values.set(BOOKING_DRAFT, DRAFT_WITH_TEST)],
  ])('waits for a confirmation when %s', async (field, writeValue) => {
    const app = await switchAccounts(() =>
      storeSession(fixture.device, ACCOUNT, ({ values }) => writeValue(values)),
    );

    expect(app.getSession().unsavedWork).toMatchObject({ [field]: true });
  });

  it('wipes the expired account once confirmed', async () => {
    const app = await switchAccounts();

    await app.confirmAccountSwitch();
    await flushRequests();

    expect(app.getSession().account).toEqual(OTHER_ACCOUNT);
    expect(app.getServices().records.listAll('mood_entry')).toEqual([]);
    expect(fixture.listPushedChanges('new-token')).toEqual([]);
  });

  it('keeps the queue when cancelled', async () => {
    const app = await switchAccounts();

    await app.cancelAccountSwitch();
    await app.signInAs(ACCOUNT);

    expect(fixture.listPushedChanges('new-token')).toMatchObject([{ data: { journal: 'MARKER' } }]);
  });

  it('revokes only the new session when cancelled', async () => {
    fixture.server.setHandler('POST /auth/sign-out', () => undefined);
    const app = await switchAccounts();

    await app.cancelAccountSwitch();
    await flushRequests();

    expect(fixture.server.listRequests('POST /auth/sign-out')).toMatchObject([
      { token: 'new-token' },
    ]);
  });

  it('keeps the queue when the app closes without an answer', async () => {
    (await switchAccounts()).stop();

    const app = await fixture.launchApp();
    await app.signInAs(ACCOUNT);

    expect(fixture.listPushedChanges('new-token')).toMatchObject([{ data: { journal: 'MARKER' } }]);
  });
});
