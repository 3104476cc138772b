import { getWallClockInstant } from '../time/local-time';
import { computeAdherence, getEditEffectiveDate, listDoses, toDoseLog } from './doses';
import { editMedication, getSchedule, getUpcomingStart } from './schedule';

const iron = {
  name: 'Iron',
  dose: '14 mg',
  times: ['08:00'],
  start: '2027-01-01',
  end: null,
  created_at: '2026-12-30T00:00:00.000Z',
  past_schedules: [],
};

function createLog(date: string, time: string, status) {
  return {
    id: `iron:${date}:${time}`,
    data: toDoseLog({ medicationId: 'iron', date, time }, status),
  };
}

function listIronDoses(
  nowTime: string,
  { medication = iron, logs = [], fromDate = '2027-01-10' } = {},
) {
  const now = getWallClockInstant('2027-01-10', nowTime);
  return listDoses({
    medications: [{ id: 'iron', data: medication }],
    logs,
    fromDate,
    toDate: '2027-01-10',
    now,
  });
}

test.each([
  ['07:59', 'upcoming'],
  ['09:00', 'due'],
  ['09:59', 'due'],
  ['10:00', 'missed'],
])('at %s an 08:00 dose is %s', (time, status) => {
  expect(listIronDoses(time)).toMatchObject([{ status }]);
});

test('a dose that another phone logged is not missed', () => {
  const logs = [createLog('2027-01-10', '08:00', 'taken')];

  expect(listIronDoses('23:00', { logs })).toMatchObject([{ status: 'taken' }]);
});

test('a dose from before the medication was added is not missed', () => {
  const createdAt = new Date(getWallClockInstant('2027-01-10', '15:00')).toISOString();

  expect(listIronDoses('15:01', { medication: { ...iron, created_at: createdAt } })).toEqual([]);
});

test('a logged dose stays listed when its time is no longer scheduled', () => {
  const logs = [createLog('2027-01-10', '06:00', 'taken')];

  expect(listIronDoses('07:00', { logs }).map(({ time }) => time)).toEqual(['06:00', '08:00']);
});

test('adherence leaves out a dose that is still due', () => {
  const logs = [
    createLog('2027-01-07', '08:00', 'taken'),
    createLog('2027-01-08', '08:00', 'skipped'),
  ];

  const adherence = computeAdherence(listIronDoses('09:00', { logs, fromDate: '2027-01-07' }));

  expect(adherence).toEqual({ taken: 1, skipped: 1, missed: 1, percent: 33 });
});

test('a new schedule leaves earlier days alone', () => {
  const edited = editMedication(iron, { ...iron, dose: '28 mg', times: ['20:00'] }, '2027-01-10');

  expect(getSchedule(edited, '2027-01-09')).toMatchObject({ dose: '14 mg', times: ['08:00'] });
  expect(getSchedule(edited, '2027-01-10')).toMatchObject({ dose: '28 mg', times: ['20:00'] });
});

test('a second edit on one day keeps the original past', () => {
  const first = editMedication(iron, { ...iron, times: ['20:00'] }, '2027-01-10');

  const second = editMedication(first, { ...iron, times: ['21:00'] }, '2027-01-10');

  expect(second.past_schedules).toEqual([{ dose: '14 mg', times: ['08:00'], until: '2027-01-10' }]);
});

test('restarting a finished course adds no doses to the break', () => {
  const restarted = editMedication({ ...iron, end: '2027-01-03' }, iron, '2027-01-10');

  const doses = listIronDoses('07:00', { medication: restarted, fromDate: '2027-01-03' });

  expect(doses.map(({ date }) => date)).toEqual(['2027-01-03', '2027-01-10']);
});

test('a second course with a new first day keeps the first course', () => {
  const edit = { ...iron, dose: '28 mg', start: '2027-01-09' };
  const medication = editMedication({ ...iron, end: '2027-01-03' }, edit, '2027-01-10');

  const doses = listIronDoses('07:00', { medication, fromDate: '2027-01-03' });

  expect(doses.map(({ date, dose }) => `${date} ${dose}`)).toEqual([
    '2027-01-03 14 mg',
    '2027-01-09 28 mg',
    '2027-01-10 28 mg',
  ]);
});

test('a second course keeps its future first day through a further edit', () => {
  const edit = { ...iron, start: '2027-01-20' };
  const restarted = editMedication({ ...iron, end: '2027-01-03' }, edit, '2027-01-10');

  const edited = editMedication(restarted, { ...restarted, times: ['09:00'] }, '2027-01-10');

  expect(getUpcomingStart(edited, '2027-01-10')).toBe('2027-01-20');
});

test('an edit from today replaces one that was to apply from tomorrow', () => {
  const first = editMedication(iron, { ...iron, times: ['20:00'] }, '2027-01-11');

  const second = editMedication(first, { ...iron, times: ['21:00'] }, '2027-01-10');

  expect(getSchedule(second, '2027-01-09').times).toEqual(['08:00']);
  expect(getSchedule(second, '2027-01-10').times).toEqual(['21:00']);
});

describe('new times at 15:00 for a 20:00 dose', () => {
  const medication = { ...iron, times: ['20:00'] };
  const now = getWallClockInstant('2027-01-10', '15:00');

  test('apply today when they are still ahead', () => {
    const doses = listIronDoses('15:00', { medication });

    expect(getEditEffectiveDate(doses, ['21:00'], now)).toBe('2027-01-10');
  });

  test("apply tomorrow when they would turn tonight's dose into a missed one", () => {
    const doses = listIronDoses('15:00', { medication });

    expect(getEditEffectiveDate(doses, ['08:00'], now)).toBe('2027-01-11');
  });

  test("apply tomorrow when today's dose is marked", () => {
    const logs = [createLog('2027-01-10', '20:00', 'taken')];
    const doses = listIronDoses('15:00', { medication, logs });

    expect(getEditEffectiveDate(doses, ['21:00'], now)).toBe('2027-01-11');
  });
});
