import { createMemoryDevice } from '../../../test/memory-device';
import { createTestSteps } from '../../../test/steps';
import { openAccountServices, TEST_STORE_KEY } from '../../../test/stored-session';
import { createRowTables } from '../records/record-store';
import { openAccountStorage } from '../session/account-storage';
import { applyErasures } from '../sync/erasures';
import { disableStepCounting, enableStepCounting, startStepCounter } from './step-counter.service';
import { STEP_STATUS, UNSAVED_STEP_COUNT } from './step-state';

const TODAY = '2027-01-11';
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) }));
afterEach(() => jest.useRealTimers());

function createFixture() {
  const device = { ...createMemoryDevice(), steps: createTestSteps() };
  let account = openAccountServices(device);
  let stopCounter = startStepCounter(account, device);
  return {
    device,
    ...device.steps,
    getStatus: () => account.values.get(STEP_STATUS),
    getUnsavedSteps: () => account.values.get(UNSAVED_STEP_COUNT)?.steps,
    getSavedSteps: () =>
      Object.fromEntries(
        account.records.listAll('step_day').map(({ data }) => [data.date, data.steps]),
      ),
    listSavedCounts: () => account.records.listAll('step_day'),
    eraseCounts() {
      const storage = openAccountStorage(device.storage, TEST_STORE_KEY);
      const tables = createRowTables(storage);
      applyErasures({ storage, tables, values: account.values }, [
        { module: 'movement', entities: ['step_day'], erased_at: new Date().toISOString() },
      ]);
    },
    disable: () => disableStepCounting(account),
    async enable() {
      await enableStepCounting(account, device);
      await jest.advanceTimersByTimeAsync(0);
    },
    async setAppState(state: 'active' | 'background') {
      device.appState.setState(state);
      await jest.advanceTimersByTimeAsync(0);
    },
    async restart() {
      stopCounter();
      account = openAccountServices(device);
      stopCounter = startStepCounter(account, device);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('with a history', () => {
  async function createCountingFixture() {
    const fixture = createFixture();
    fixture.history.countsByDate.set(TODAY, 1000);
    await fixture.enable();
    return fixture;
  }

  it('asks for nothing and reads nothing until the member chooses to count', async () => {
    const { history, setAppState } = createFixture();

    await setAppState('active');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(history.requestAccess).not.toHaveBeenCalled();
    expect(history.readCount).not.toHaveBeenCalled();
  });

  it('fills in the last seven days, except those without steps', async () => {
    const { history, enable, getSavedSteps } = createFixture();
    history.countsByDate.set('2027-01-04', 400).set('2027-01-05', 500);
    history.countsByDate.set('2027-01-06', 0).set(TODAY, 1100);

    await enable();

    expect(getSavedSteps()).toEqual({ '2027-01-05': 500, [TODAY]: 1100 });
  });

  it('does not refill an earlier day that was erased', async () => {
    const { history, enable, eraseCounts, restart, getSavedSteps } = createFixture();
    history.countsByDate.set('2027-01-10', 400).set(TODAY, 1100);
    await enable();
    eraseCounts();

    await restart();

    expect(getSavedSteps()).toEqual({ [TODAY]: 1100 });
  });

  it('catches up on returning to the foreground', async () => {
    const { history, setAppState, getSavedSteps } = await createCountingFixture();
    await setAppState('background');
    history.countsByDate.set(TODAY, 4000);

    await setAppState('active');

    expect(getSavedSteps()).toEqual({ [TODAY]: 4000 });
  });

  it('rewrites no record whose count is unchanged', async () => {
    const { setAppState, listSavedCounts } = await createCountingFixture();
    const savedCounts = listSavedCounts();

    await setAppState('active');

    expect(listSavedCounts()).toBe(savedCounts);
  });

  it('shows new steps at once, but saves them only every five minutes', async () => {
    const { history, getSavedSteps, getUnsavedSteps } = await createCountingFixture();
    history.countsByDate.set(TODAY, 1200);

    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
    const earlySteps = [getUnsavedSteps(), getSavedSteps()[TODAY]];
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([...earlySteps, getSavedSteps()[TODAY]]).toEqual([1200, 1000, 1200]);
  });

  it('notices a revoked permission without asking again', async () => {
    const { history, setAppState, getStatus } = await createCountingFixture();
    history.access = 'denied';

    await setAppState('active');

    expect(getStatus()).toBe('denied');
    expect(history.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('recovers from a failed read', async () => {
    const { history, setAppState, getStatus } = await createCountingFixture();
    history.readCount.mockRejectedValueOnce(new Error('Query failed'));

    await setAppState('active');
    const statusAfterFailure = getStatus();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([statusAfterFailure, getStatus()]).toEqual(['failed', 'complete']);
  });

  it('reads nothing once counting is turned off', async () => {
    const { history, disable, setAppState, getSavedSteps } = await createCountingFixture();
    disable();
    history.countsByDate.set(TODAY, 4000);

    await setAppState('active');

    expect(getSavedSteps()).toEqual({ [TODAY]: 1000 });
  });
});

it.each([
  ['denied', 'unavailable', 'denied'],
  ['unavailable', 'denied', 'denied'],
  ['unavailable', 'unavailable', 'unavailable'],
  ['granted', 'denied', 'no-data'],
  ['granted', 'granted', 'partial'],
  ['denied', 'granted', 'partial'],
] as const)(
  'reports an empty history that is %s, with a live counter that is %s, as %s',
  async (historyAccess, liveAccess, expected) => {
    const { history, live, enable, getStatus } = createFixture();
    history.access = historyAccess;
    live.access = liveAccess;

    await enable();

    expect(getStatus()).toBe(expected);
  },
);

describe('with only the live counter', () => {
  async function createLiveFixture(time = '12:00') {
    jest.setSystemTime(new Date(`${TODAY}T${time}`));
    const fixture = createFixture();
    fixture.history.access = 'unavailable';
    fixture.live.access = 'granted';
    await fixture.enable();
    return fixture;
  }

  it('saves a partial count on leaving the foreground', async () => {
    const { live, setAppState, listSavedCounts } = await createLiveFixture();
    live.takeSteps(30);

    await setAppState('background');

    expect(listSavedCounts()).toMatchObject([{ data: { steps: 30, is_partial: true } }]);
  });

  it('adds up across app starts, even after a crash', async () => {
    const { live, restart, setAppState, getSavedSteps } = await createLiveFixture();
    live.takeSteps(30);

    await restart();
    live.takeSteps(12);
    await setAppState('background');

    expect(getSavedSteps()).toEqual({ [TODAY]: 42 });
  });

  it('starts a new count at midnight', async () => {
    const { live, setAppState, getSavedSteps } = await createLiveFixture('23:59:55');
    live.takeSteps(30);

    await jest.advanceTimersByTimeAsync(10_000);
    live.takeSteps(5);
    await setAppState('background');

    expect(getSavedSteps()).toEqual({ [TODAY]: 30, '2027-01-12': 5 });
  });

  it('gives today none of the steps that a report carries over from yesterday', async () => {
    const { live, setAppState, getSavedSteps } = await createLiveFixture();
    jest.setSystemTime(new Date('2027-01-12T08:00'));

    live.takeSteps(6000);
    live.takeSteps(4);
    await setAppState('background');

    expect(getSavedSteps()).toEqual({ '2027-01-12': 4 });
  });
});
