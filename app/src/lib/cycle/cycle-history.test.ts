import { buildCycleHistory } from './cycle-history';

test('the current cycle counts from the first day of the last period', () => {
  const { current } = buildCycleHistory(['2027-01-01', '2027-01-02'], [], '2027-01-10');

  expect(current).toMatchObject({ cycleDay: 10, periodEnd: '2027-01-02' });
});

test('there is no current cycle 100 days after the last period', () => {
  expect(buildCycleHistory(['2027-01-01'], [], '2027-04-11').current).toBeNull();
});

test('a period that the start of the history may have cut gives no cycle', () => {
  const { cycles } = buildCycleHistory(
    ['2025-01-10', '2025-02-03', '2025-03-03'],
    [],
    '2027-01-10',
  );

  expect(cycles).toEqual([{ start: '2025-02-03', end: '2025-02-03', length: 28 }]);
});
