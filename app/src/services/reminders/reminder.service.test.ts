/** @jest-environment ./test/time-zone-environment.js */
import { toDoseLog } from '@/lib/medications/doses';
import { createTestDevice } from '../../../test/device';
import { createMedication, createTimedHabit } from '../../../test/reminder-records';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import { applyReminderResponse } from './reminder-response';
import { UPCOMING_VISITS } from './reminder-sources';

const toInstant = (localTime: string) => new Date(localTime).getTime();
const waitForReconciliation = () => jest.advanceTimersByTimeAsync(1000);

async function startSignedIn() {
  const device = createTestDevice();
  jest.spyOn(device.notifications, 'requestPermission');
  jest.spyOn(device.notifications, 'schedule');
  device.network.setConnected(false);
  await storeSession(device, undefined, ({ records }) =>
    records.save('profile', 'profile', { name: 'Member', modules: ['medications', 'habits'] }),
  );
  const services = await startServices(device);
  const listFireTimes = () =>
    [...device.notifications.scheduled.values()].map(({ trigger }) => trigger.fireAt);
  return { ...services, device, listFireTimes };
}

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    jest.useFakeTimers({ now: toInstant('2027-01-11T07:00') });
  });
  afterEach(() => jest.useRealTimers());

  test('asks for permission only when the first reminder is set', async () => {
    const { device, records } = await startSignedIn();
    await waitForReconciliation();
    expect(device.notifications.requestPermission).not.toHaveBeenCalled();

    records.save('medication', 'm', createMedication(['08:00']));
    await waitForReconciliation();

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a moved booking has one reminder, on the evening before its new slot', async () => {
    const { device, values } = await startSignedIn();
    const createVisit = (localTime: string, slotLabel: string) => ({
      bookingId: 'b',
      slotStart: new Date(localTime).toISOString(),
      slotLabel,
    });
    values.set(UPCOMING_VISITS, [createVisit('2027-01-12T09:00', '9:00–9:30')]);
    await waitForReconciliation();

    values.set(UPCOMING_VISITS, [createVisit('2027-01-14T10:00', '10:00–10:30')]);
    await waitForReconciliation();

    expect([...device.notifications.scheduled.values()]).toMatchObject([
      { trigger: { fireAt: toInstant('2027-01-13T18:00') }, body: 'Your slot is 10:00–10:30.' },
    ]);
  });

  test('a start after a force-stop schedules again what the system still lists', async () => {
    const { device, records, stop } = await startSignedIn();
    records.save('medication', 'm', createMedication(['08:00'], '2027-01-12'));
    await waitForReconciliation();
    stop();
    device.notifications.schedule.mockClear();
    jest.setSystemTime(toInstant('2027-01-11T09:00'));

    await startServices(device);
    await waitForReconciliation();

    expect(device.notifications.schedule.mock.calls).toMatchObject([
      [{ trigger: { fireAt: toInstant('2027-01-12T08:00') } }],
    ]);
  });

  test('a dose marked before a westward flight over the date line has no reminder', async () => {
    const { records, listFireTimes } = await startSignedIn();
    const dose = { medicationId: 'm', date: '2027-01-12', time: '08:00' };
    records.save('medication', 'm', createMedication(['08:00'], '2027-01-12'));

    records.save('dose_log', 'm:2027-01-12:08:00', toDoseLog(dose, 'taken'));
    await waitForReconciliation();

    expect(listFireTimes()).toEqual([toInstant('2027-01-11T08:00')]);
  });

  test('signing out removes every reminder', async () => {
    const { records, session, listFireTimes } = await startSignedIn();
    records.save('medication', 'm', createMedication(['08:00'], '2027-01-11'));
    await waitForReconciliation();
    expect(listFireTimes()).toEqual([toInstant('2027-01-11T08:00')]);

    await session.signOut();
    await waitForReconciliation();

    expect(listFireTimes()).toEqual([]);
  });

  test("Done after midnight checks the reminder's own day", async () => {
    const { device, records } = await startSignedIn();
    records.save('habit', 'h', createTimedHabit('22:00'));
    await waitForReconciliation();
    const [{ data }] = device.notifications.scheduled.values();
    jest.setSystemTime(toInstant('2027-01-12T00:10'));

    applyReminderResponse(records, {
      action: 'done',
      data,
      deliveredAt: toInstant('2027-01-11T22:00'),
    });

    expect(records.listAll('habit_check')).toMatchObject([{ data: { date: '2027-01-11' } }]);
  });

  test('a repeating reminder that arrives after midnight marks the previous day', async () => {
    const { records } = await startSignedIn();
    records.save('medication', 'm', createMedication(['23:50']));
    const data = { targets: [{ kind: 'medication', id: 'm', date: null, time: '23:50' }] };

    applyReminderResponse(records, {
      action: 'taken',
      data,
      deliveredAt: toInstant('2027-01-12T00:05'),
    });

    expect(records.listAll('dose_log')).toMatchObject([{ id: 'm:2027-01-11:23:50' }]);
  });

  test('Skip on an old notification does not undo a taken dose', async () => {
    const { records } = await startSignedIn();
    records.save('medication', 'm', createMedication(['08:00']));
    const data = { targets: [{ kind: 'medication', id: 'm', date: '2027-01-11', time: '08:00' }] };
    applyReminderResponse(records, { action: 'taken', data, deliveredAt: 0 });

    applyReminderResponse(records, { action: 'skipped', data, deliveredAt: 0 });

    expect(records.listAll('dose_log')).toMatchObject([{ data: { status: 'taken' } }]);
  });
});
