import { createVitalReading } from '../../../test/vital-reading';
import { averageByContext, averageByInterval, summarizeReadings } from './statistics';

function createWeight(date: string, kilograms: number) {
  return createVitalReading('weight', kilograms, { at: `${date}T12:00:00.000Z` });
}

test('averages each day, and leaves a day without a reading empty', () => {
  const readings = [
    createWeight('2027-01-10', 70),
    createWeight('2027-01-10', 71),
    createWeight('2027-01-12', 69),
  ];

  const intervals = averageByInterval(
    readings,
    { intervalCount: 3, daysPerInterval: 1 },
    '2027-01-12',
  );

  expect(intervals.map(({ average }) => average?.value1)).toEqual([70.5, undefined, 69]);
});

test('the last week of a period ends on its last date', () => {
  const readings = [createWeight('2027-01-07', 70), createWeight('2027-01-08', 68)];

  const intervals = averageByInterval(
    readings,
    { intervalCount: 2, daysPerInterval: 7 },
    '2027-01-14',
  );

  expect(intervals).toMatchObject([
    { date: '2027-01-01', average: { value1: 70 } },
    { date: '2027-01-08', average: { value1: 68 } },
  ]);
});

test('summarises the extremes and the change from the first reading to the last', () => {
  const readings = [70, 72, 68, 69].map((kilograms) => createVitalReading('weight', kilograms));

  expect(summarizeReadings(readings)).toMatchObject({
    lowest: { value1: 68 },
    highest: { value1: 72 },
    change: -1,
  });
});

test('averages both blood pressures', () => {
  const readings = [
    createVitalReading('bp', 120, { value2: 80 }),
    createVitalReading('bp', 110, { value2: 70 }),
  ];

  expect(summarizeReadings(readings)?.average).toMatchObject({ value1: 115, value2: 75 });
});

test('marks an average that includes a camera estimate', () => {
  const readings = [
    createVitalReading('hr', 60),
    createVitalReading('hr', 70, { source: 'camera' }),
  ];

  expect(summarizeReadings(readings)?.average.hasEstimate).toBe(true);
});

test('averages only the contexts that have a reading', () => {
  const readings = [
    createVitalReading('glucose', 5, { context: 'fasting' }),
    createVitalReading('glucose', 6, { context: 'fasting' }),
    createVitalReading('glucose', 9),
  ];

  expect(averageByContext(readings, ['fasting', 'after_meal'])).toMatchObject([
    { context: 'fasting', average: { value1: 5.5 } },
  ]);
});
