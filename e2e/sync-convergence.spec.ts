import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { createMoodEntry } from '../app/test/mood-entry';
import { expect, test } from './support';
import { signInDevice, SimulatedDevice } from './support/simulated-device';

const DEVICE_COUNT = 3;
const ROW_COUNT = 3;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const editArbitrary = fc.record({
  rowIndex: fc.nat(ROW_COUNT - 1),
  at: fc.constantFrom('2026-02-10T09:00:00.000Z', '2026-04-10T09:00:00.000Z', null),
});
// The server accepts a stamp 4 minutes ahead, and refuses one a day ahead.
const skewArbitrary = fc.constantFrom(
  0,
  4 * millisecondsInMinute,
  -4 * millisecondsInMinute,
  millisecondsInDay,
  -millisecondsInDay,
);
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('edit'), edit: editArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      dropAtRequest: fc.constantFrom(undefined, 0, 1),
      isReplyDropped: fc.boolean(),
      editInFlight: fc.option(editArbitrary, { freq: 2 }),
    }),
  },
  fc.record({ type: fc.constant('crash'), writeCount: fc.nat(8) }),
  { weight: 3, arbitrary: fc.record({ type: fc.constant('archive'), writeCount: fc.nat(60) }) },
  fc.record({ type: fc.constant('restart') }),
  fc.record({ type: fc.constant('skew'), skewMs: skewArbitrary }),
);

const stepWithErasureArbitrary = fc.oneof(
  { weight: 10, arbitrary: stepArbitrary },
  fc.record({ type: fc.constant('erase') }),
);

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = typeof stepWithErasureArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The edits of one row. Each save has a unique journal text, and null stands for a deletion. */
class RowHistory {
  readonly id = randomUUID();
  private readonly lastEditByDevice = new Map<SimulatedDevice, string | null>();
  private readonly replacedJournals = new Set<string>();

  readJournal(device: SimulatedDevice): string | null {
    return device.services.records.get('mood_entry', this.id)?.data.journal ?? null;
  }

  applyEdit(device: SimulatedDevice, at: string | null): void {
    const visibleJournal = this.readJournal(device);
    if (visibleJournal !== null) this.replacedJournals.add(visibleJournal);
    const journal = at === null ? null : randomUUID();
    this.lastEditByDevice.set(device, journal);

    const { records } = device.services;
    if (at === null) records.remove('mood_entry', this.id);
    else records.save('mood_entry', this.id, createMoodEntry({ at, journal }));
  }

  /** The edits that no other edit followed. Only a concurrent edit may win over one of them. */
  listPossibleOutcomes(): (string | null)[] {
    if (this.lastEditByDevice.size === 0) return [null];
    return [...this.lastEditByDevice.values()].filter(
      (journal) => journal === null || !this.replacedJournals.has(journal),
    );
  }

  findLatestAcknowledgedJournal(devices: SimulatedDevice[]): string | null {
    const latestWrite = devices
      .flatMap(({ appliedChanges, login }) =>
        appliedChanges.map((change) => ({ change, order: change.updated_at + login.deviceId })),
      )
      .filter(({ change }) => change.id === this.id)
      .sort((left, right) => (left.order < right.order ? -1 : 1))
      .at(-1)?.change;
    return latestWrite?.entity === 'mood_entry' ? (latestWrite.data?.journal ?? null) : null;
  }
}

async function runStep(step: Step, device: SimulatedDevice, rows: RowHistory[]): Promise<void> {
  const applyEdit = (edit: Edit | null) => edit && rows[edit.rowIndex]!.applyEdit(device, edit.at);
  switch (step.type) {
    case 'edit':
      return void applyEdit(step.edit);
    case 'sync':
      return device.sync({ ...step, duringRequest: () => applyEdit(step.editInFlight) });
    case 'crash':
      return device.crashDuringSync(step.writeCount);
    case 'archive':
      return device.crashDuringArchiving(step.writeCount);
    case 'restart':
      return device.restart();
    case 'erase':
      return device.eraseOnServer('mood');
    case 'skew':
      device.clockSkewMs = step.skewMs;
  }
}

async function signInDevices(email: string) {
  const logins = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) logins.push(await signInDevice(email));
  return logins;
}

/** The first pass pushes every queue, and the second delivers the result to every device. */
async function syncAll(devices: SimulatedDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** Runs random steps on three devices, checks that they converge, and then calls `checkRow`. */
async function checkConvergence(
  email: string,
  stepSource: fc.Arbitrary<Step>,
  checkRow: (row: RowHistory, devices: SimulatedDevice[]) => void,
): Promise<void> {
  test.slow();
  const logins = await signInDevices(email);
  const skewsArbitrary = fc.array(skewArbitrary, {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  });
  const stepsArbitrary = fc.array(fc.tuple(deviceIndex, stepSource), {
    maxLength: 40,
    size: 'max',
  });

  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skews, steps) => {
    const devices = logins.map((login) => new SimulatedDevice(login));
    devices.forEach((device, index) => (device.clockSkewMs = skews[index]!));
    const rows = Array.from({ length: ROW_COUNT }, () => new RowHistory());

    for (const [index, step] of steps) {
      await runStep(step, devices[index]!, rows);
      // No write that the server applied before an erasure may outlast it.
      if (step.type === 'erase') devices.forEach(({ appliedChanges }) => appliedChanges.splice(0));
    }
    await syncAll(devices);

    const newDevice = new SimulatedDevice(logins[0]!);
    await newDevice.sync();
    const expectedRecords = newDevice.services.records.listAll('mood_entry');
    for (const { services } of devices) {
      const status = services.sync.status.getState();
      expect(status).toMatchObject({ phase: 'idle', queuedCount: 0, rejectedCount: 0 });
      expect(services.records.listAll('mood_entry')).toEqual(expectedRecords);
    }
    rows.forEach((row) => checkRow(row, devices));
  });

  await fc.assert(property, { seed: 20_260_310, numRuns: 40, endOnFailure: true });
}

test('three devices converge and lose no acknowledged write', async ({ email }) => {
  await checkConvergence(email, stepArbitrary, (row, devices) => {
    const journal = row.readJournal(devices[0]!);
    expect(journal).toBe(row.findLatestAcknowledgedJournal(devices));
    expect(row.listPossibleOutcomes()).toContain(journal);
  });
});

test('three devices converge on the writes that follow the last erasure', async ({ email }) => {
  await checkConvergence(email, stepWithErasureArbitrary, (row, devices) => {
    expect(row.readJournal(devices[0]!)).toBe(row.findLatestAcknowledgedJournal(devices));
  });
});

test('a phone that was offline for months cannot undo an erasure', async ({ email }) => {
  const online = new SimulatedDevice(await signInDevice(email));
  const offline = new SimulatedDevice(await signInDevice(email));
  const { records } = offline.services;
  const [editedId, deletedId, unchangedId] = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of [editedId, deletedId, unchangedId]) {
    records.save('mood_entry', id, createMoodEntry());
  }
  await syncAll([offline, online]);
  offline.clockSkewMs = -90 * millisecondsInDay;
  records.save('mood_entry', editedId, createMoodEntry({ score: 5 }));
  records.save('mood_entry', randomUUID(), createMoodEntry());
  records.remove('mood_entry', deletedId);

  await online.eraseOnServer('mood');
  await syncAll([offline, online]);

  expect(records.listAll('mood_entry')).toEqual([]);
  expect(online.services.records.listAll('mood_entry')).toEqual([]);
});

test('a deletion wins over an earlier offline edit that syncs later', async ({ email }) => {
  const first = new SimulatedDevice(await signInDevice(email));
  const second = new SimulatedDevice(await signInDevice(email));
  const id = randomUUID();
  first.services.records.save('mood_entry', id, createMoodEntry());
  await syncAll([first, second]);

  first.services.records.save('mood_entry', id, createMoodEntry({ score: 5 }));
  second.clockSkewMs = millisecondsInMinute;
  second.services.records.remove('mood_entry', id);
  await syncAll([second, first]);

  expect(first.services.records.get('mood_entry', id)).toBeNull();
  expect(second.services.records.get('mood_entry', id)).toBeNull();
});

test('a later edit wins over a row from a phone whose clock is a day ahead', async ({ email }) => {
  const ahead = new SimulatedDevice(await signInDevice(email));
  const accurate = new SimulatedDevice(await signInDevice(email));
  const id = randomUUID();
  ahead.clockSkewMs = millisecondsInDay;
  ahead.services.records.save('mood_entry', id, createMoodEntry({ score: 1 }));
  await syncAll([ahead, accurate]);
  expect(accurate.services.records.get('mood_entry', id)?.data.score).toBe(1);

  accurate.services.records.save('mood_entry', id, createMoodEntry({ score: 5 }));
  await syncAll([accurate, ahead]);

  expect(ahead.services.records.get('mood_entry', id)?.data.score).toBe(5);
});

test("discarding a rejected edit restores the server's version", async ({ email }) => {
  const device = new SimulatedDevice(await signInDevice(email));
  const { records } = device.services;
  const id = randomUUID();
  records.save('mood_entry', id, createMoodEntry({ score: 2 }));
  await device.sync();
  records.save('mood_entry', id, createMoodEntry({ score: 9 }));
  await device.sync();
  expect(records.get('mood_entry', id)?.rejection).toEqual({ code: 'invalid_data' });

  records.discardRejected('mood_entry', id);
  await device.sync();

  expect(records.get('mood_entry', id)).toMatchObject({ data: { score: 2 }, rejection: null });
});
