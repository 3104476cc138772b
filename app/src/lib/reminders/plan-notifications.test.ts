/** @jest-environment ./test/time-zone-environment.js */
import { createMedication, createTimedHabit } from '../../../test/reminder-records';
import { toDoseLog } from '../medications/doses';
import { planNotifications } from './plan-notifications';
import { DEFAULT_REMINDER_SETTINGS } from './types';

const toInstant = (localTime: string) => new Date(localTime).getTime();

function createPlan({ now = '2027-01-11T07:00', ...sources }) {
  return planNotifications({
    now: toInstant(now),
    settings: DEFAULT_REMINDER_SETTINGS,
    quietHours: null,
    medications: [],
    doseLogs: [],
    habits: [],
    habitChecks: [],
    hasCheckedInToday: false,
    visits: [],
    ...sources,
  });
}

const listMedication = (times: string[], end?: string) => [
  { id: 'm', data: createMedication(times, end) },
];
const listHabit = (time: string, weekdays?: number[]) => [
  { id: 'h', data: createTimedHabit(time, weekdays) },
];
const listVisit = (localTime: string, slotLabel: string) => [
  { bookingId: 'b', slotStart: new Date(localTime).toISOString(), slotLabel },
];
const listFireTimes = (plan) => plan.map(({ trigger }) => new Date(trigger.fireAt).toISOString());

const TWELVE_TIMES = Array.from({ length: 12 }, (_, index) => `${10 + index}:30`);

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('reminders for the same minute become one', () => {
    const [first, second] = createPlan({
      medications: listMedication(['08:00']),
      habits: listHabit('08:00'),
    });

    expect(first).toMatchObject({
      category: 'dose_and_habit',
      targets: [{ id: 'm' }, { id: 'h' }],
    });
    expect(second.trigger.fireAt).toBe(toInstant('2027-01-12T08:00'));
  });

  test('nothing fires for what is already done', () => {
    const dose = { medicationId: 'm', date: '2027-01-11', time: '08:00' };

    const [first] = createPlan({
      settings: { ...DEFAULT_REMINDER_SETTINGS, checkin: true },
      medications: listMedication(['08:00']),
      doseLogs: [{ id: 'm:2027-01-11:08:00', data: toDoseLog(dose, 'taken') }],
      habits: listHabit('09:00'),
      habitChecks: [{ id: 'h:2027-01-11' }],
      hasCheckedInToday: true,
    });

    expect(first.trigger.fireAt).toBe(toInstant('2027-01-12T08:00'));
  });

  test('a habit is reminded on its weekdays only', () => {
    const [first] = createPlan({ habits: listHabit('09:00', [3]) });

    expect(first.trigger.fireAt).toBe(toInstant('2027-01-13T09:00'));
  });

  test('only the visit reminder fires in quiet hours that cross midnight', () => {
    const plan = createPlan({
      quietHours: { start: '17:00', end: '07:30' },
      medications: listMedication(['07:15', '23:00']),
      visits: listVisit('2027-01-14T10:00', '10:00–10:30'),
    });

    expect(plan).toMatchObject([
      { trigger: { fireAt: toInstant('2027-01-13T18:00') }, body: 'Your slot is 10:00–10:30.' },
    ]);
  });

  test('a kind that is switched off does not fire', () => {
    const settings = { ...DEFAULT_REMINDER_SETTINGS, medication: false };

    expect(createPlan({ settings, medications: listMedication(['08:00']) })).toEqual([]);
  });

  test('with 12 doses a day, every dose repeats daily and the visit is still planned', () => {
    const plan = createPlan({
      medications: listMedication(TWELVE_TIMES),
      visits: listVisit('2027-01-21T09:00', '9:00–9:30'),
    });

    expect(plan.map(({ trigger }) => trigger)).toEqual([
      { type: 'date', fireAt: toInstant('2027-01-20T18:00') },
      ...TWELVE_TIMES.map((time) => ({ type: 'daily', time })),
    ]);
  });

  test('a busy schedule that starts tomorrow asks for no dose today', () => {
    const data = { ...createMedication(TWELVE_TIMES), start: '2027-01-12' };

    const [first] = createPlan({ medications: [{ id: 'm', data }] });

    expect(first.trigger).toEqual({ type: 'date', fireAt: toInstant('2027-01-12T10:30') });
  });

  test('a course that ends this week gets no repeating trigger', () => {
    const plan = createPlan({ medications: listMedication(TWELVE_TIMES, '2027-01-16') });

    expect(plan.map(({ trigger }) => trigger.type)).toEqual(Array(60).fill('date'));
  });

  test('the last dated reminder asks to open the app when more would follow', () => {
    const plan = createPlan({ medications: listMedication(['08:00', '12:00', '20:00']) });

    expect(plan.map(({ body }) => body.includes('Open Dayleaf'))).toEqual([
      ...Array(59).fill(false),
      true,
    ]);
  });

  test('the last reminder of a course asks for nothing', () => {
    const plan = createPlan({ medications: listMedication(['08:00'], '2027-01-12') });

    expect(plan.at(-1).body).toBe('One dose is due.');
  });

  test('by default no notification holds a name', () => {
    const plan = createPlan({ medications: listMedication(['08:00']), habits: listHabit('09:00') });

    expect(JSON.stringify(plan)).not.toMatch(/Sertraline|Stretch/);
  });

  test('by default a visit reminder states its slot and no test name', () => {
    const plan = createPlan({ visits: listVisit('2027-01-14T10:00', '10:00–10:30') });

    expect(plan).toMatchObject([
      { title: 'Sample collection tomorrow', body: 'Your slot is 10:00–10:30.' },
    ]);
  });

  test('names appear after the member opts in', () => {
    const settings = { ...DEFAULT_REMINDER_SETTINGS, shows_names: true };

    expect(createPlan({ settings, medications: listMedication(['08:00']) })[0].body).toBe(
      'Sertraline.',
    );
  });
});

describe('across a DST change in Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('a 02:30 dose on the night that skips it fires once, at 03:30', () => {
    const plan = createPlan({
      now: '2027-03-28T00:00',
      medications: listMedication(['02:30'], '2027-03-28'),
    });

    expect(listFireTimes(plan)).toEqual(['2027-03-28T01:30:00.000Z']);
  });

  test('a 02:30 dose on the night that repeats it fires once, at the first', () => {
    const plan = createPlan({
      now: '2027-10-31T00:00',
      medications: listMedication(['02:30'], '2027-10-31'),
    });

    expect(listFireTimes(plan)).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  test('an 08:00 dose follows the wall clock', () => {
    const plan = createPlan({
      now: '2027-03-27T00:00',
      medications: listMedication(['08:00'], '2027-03-28'),
    });

    expect(listFireTimes(plan)).toEqual(['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z']);
  });
});
