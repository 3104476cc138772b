/** @jest-environment ./test/time-zone-environment.js */
import { shiftDate } from '../time/calendar';
import { getCycleStatus } from './cycle-status';
import { findPeriods, listFlowDates } from './periods';
import { predictCycle } from './predict-cycle';
import { getGestationalAge } from './pregnancy';

function createStarts(lengths: number[]) {
  return lengths.reduce(
    (starts, length) => [...starts, shiftDate(starts.at(-1), length)],
    ['2026-01-01'],
  );
}

test('predicts nothing without a period', () => {
  expect(predictCycle([])).toBeNull();
});

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('one dry day does not start a new period', () => {
    expect(predictCycle(['2027-01-29', '2027-01-01', '2027-01-02', '2027-01-04'])).toMatchObject({
      nextStart: '2027-02-26',
      fertileStart: '2027-02-07',
      fertileEnd: '2027-02-13',
    });
  });

  test('a day with only a symptom starts no period', () => {
    const days = [
      { data: { date: '2027-01-01', flow: 'medium', symptoms: [] } },
      { data: { date: '2027-01-15', flow: null, symptoms: ['headache'] } },
      { data: { date: '2027-01-29', flow: 'medium', symptoms: [] } },
    ];

    expect(findPeriods(listFlowDates(days)).map(({ start }) => start)).toEqual([
      '2027-01-01',
      '2027-01-29',
    ]);
  });

  test('uses 28 days until two cycles are complete', () => {
    expect(predictCycle(['2027-01-01', '2027-02-02']).nextStart).toBe('2027-03-02');
  });

  test('a gap over 99 days is no cycle', () => {
    const starts = ['2026-01-01', '2026-01-29', '2026-02-26', '2027-01-10'];

    expect(predictCycle(starts).nextStart).toBe('2027-02-07');
  });

  test('long cycles count', () => {
    expect(predictCycle(createStarts([50, 52])).cycleLength).toBe(51);
  });
});

test('bleeding a week after a start does not start a new period', () => {
  expect(predictCycle(['2027-01-01', '2027-01-02', '2027-01-08']).nextStart).toBe('2027-01-29');
});

test('averages only the last six cycles and rounds the mean', () => {
  expect(predictCycle(createStarts([60, 28, 28, 28, 29, 29, 29])).cycleLength).toBe(29);
});

test('a gap that spans a pregnancy is no cycle', () => {
  const pregnancy = { due_date: '2026-12-07', ended_on: '2026-04-20' };

  expect(predictCycle(createStarts([30, 30, 85]), [pregnancy]).cycleLength).toBe(30);
});

test.each([null, '2026-04-20'])(
  'predicts nothing until a period follows a pregnancy (end %s)',
  (endedOn) => {
    expect(
      predictCycle(createStarts([30, 30]), [{ due_date: '2026-12-07', ended_on: endedOn }]),
    ).toBeNull();
  },
);

test.each([
  ['2027-01-28', 'Period in about 1 day'],
  ['2027-01-29', 'Period expected today'],
  ['2027-02-01', 'Period 3 days late'],
])('on %s the status is "%s"', (today, summary) => {
  expect(getCycleStatus(predictCycle(['2027-01-01']), today).summary).toBe(summary);
});

test('a pregnancy is 40 weeks on its due date', () => {
  expect(getGestationalAge('2027-06-01', '2027-06-01')).toEqual({
    weeks: 40,
    days: 0,
    daysToGo: 0,
  });
});

test('a pregnancy is 19 weeks and 5 days with 142 days to go', () => {
  expect(getGestationalAge('2027-06-01', '2027-01-10')).toEqual({
    weeks: 19,
    days: 5,
    daysToGo: 142,
  });
});
