import { createRun, createTypedWorkout } from '../../../test/workout';
import { describeRecord } from './format';
import { listAllTimeRecordRuns, listLatestMonths } from './history';
import { listPersonalBests } from './personal-records';
import { sumByWeek, summarizeWorkoutMonth } from './totals';

/** Each run covers 1 km, and its id is its time in seconds. */
function createMonth(month: string, ...times: number[]) {
  const workouts = times.map((seconds) => ({ id: String(seconds), data: createRun({ seconds }) }));
  return { month, summary: summarizeWorkoutMonth(workouts) };
}

const MONTHS = [
  createMonth('2026-10', 330, 340, 320),
  createMonth('2026-11', 325, 320),
  createMonth('2026-12'),
  createMonth('2027-01', 321, 278),
];

it('finds the runs that beat every earlier month', () => {
  const recordRuns = listAllTimeRecordRuns(MONTHS);

  expect(recordRuns.map(({ workoutId }) => workoutId)).toEqual(['330', '320', '278']);
});

it('keeps the latest record as the personal best', () => {
  expect(listPersonalBests(listAllTimeRecordRuns(MONTHS))).toMatchObject([
    { label: '1 km', seconds: 278 },
  ]);
});

it('describes a first, a beaten and a standing record', () => {
  const recordRuns = listAllTimeRecordRuns(MONTHS);

  expect(recordRuns.map((run) => describeRecord(run, recordRuns))).toEqual([
    { title: 'Your first 1 km', subtitle: 'Run in 5:30' },
    { title: 'Your fastest 1 km at the time', subtitle: '5:20, 10 seconds quicker than before' },
    { title: 'Your fastest 1 km', subtitle: '4:38, 42 seconds quicker than before' },
  ]);
});

it('lists only as many months as hold the requested workouts', () => {
  expect(listLatestMonths(MONTHS, 3).map(({ month }) => month)).toEqual(['2027-01', '2026-11']);
});

it('sums weeks from Monday, by the local date of each workout', () => {
  const workouts = [
    createTypedWorkout({ type: 'run', distance_m: 4000, started_at: '2027-01-10T08:00:00.000Z' }),
    createTypedWorkout({
      type: 'ride',
      distance_m: 9000,
      started_at: '2027-01-10T23:30:00.000Z',
      utc_offset_minutes: 60,
    }),
  ].map((data, index) => ({ id: String(index), data }));

  expect(sumByWeek(workouts, '2027-01-12', 2)).toEqual([
    { fromDate: '2027-01-04', workoutCount: 1, minutes: 40, runMeters: 4000 },
    { fromDate: '2027-01-11', workoutCount: 1, minutes: 40, runMeters: 0 },
  ]);
});
