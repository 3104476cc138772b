import { compareWithUsualSteps, getDailyStepCounts, listCompleteDays } from './step-counts';

const createCount = (day: number, steps: number, is_partial = false) => ({
  date: `2027-01-0${day}`,
  steps,
  is_partial,
});

it('takes the count of the phone that was carried', () => {
  const counts = getDailyStepCounts([createCount(1, 9000), createCount(1, 120)]);

  expect(counts.get('2027-01-01')?.steps).toBe(9000);
});

it('treats neither today nor a partial day as complete', () => {
  const counts = [createCount(1, 9000), createCount(2, 800, true), createCount(3, 500)];

  expect(listCompleteDays(getDailyStepCounts(counts), '2027-01-03')).toEqual([counts[0]]);
});

it('compares each day with the median of the member', () => {
  const days = [900, 100, 200, 300, 400, 500, 90_000].map((steps, index) =>
    createCount(index + 1, steps),
  );

  const aboveUsual = [...compareWithUsualSteps(days)].filter(([, isAbove]) => isAbove);

  expect(aboveUsual.map(([date]) => date)).toEqual(['2027-01-01', '2027-01-06', '2027-01-07']);
});

it('has no usual count before a week of days', () => {
  expect(compareWithUsualSteps([createCount(1, 100), createCount(2, 9000)]).size).toBe(0);
});
