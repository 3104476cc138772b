import { createSummary } from '../../../test/chat-fixture';
import { createMoodRecord } from '../../../test/mood-record';
import { createSleepEntry } from '../../../test/sleep-entry';
import { createVitalReading } from '../../../test/vital-reading';
import { createRun } from '../../../test/workout';
import { describeSummary } from './describe-summary';
import {
  computeActivityFigures,
  computeMoodFigures,
  computeSleepFigures,
  computeVitalsFigures,
} from './summary';

test('mood figures average the days, and hold no journal text or tag', () => {
  const figures = computeMoodFigures([
    createMoodRecord('2027-01-09T08:00', { score: 1, journal: 'Private', tags: ['work'] }),
    createMoodRecord('2027-01-09T20:00', { score: 3 }),
    createMoodRecord('2027-01-10', { score: 5 }),
  ]);

  expect(figures).toEqual({
    entry_count: 3,
    average_score: 3.5,
    lowest_score: 1,
    highest_score: 5,
  });
});

test("a nap adds to its day's sleep, and is not a night", () => {
  const figures = computeSleepFigures([
    createSleepEntry('2027-01-08T23:00', '2027-01-09T05:00', { quality: 2 }),
    createSleepEntry('2027-01-09T14:00', '2027-01-09T15:00', { quality: 5 }),
    createSleepEntry('2027-01-09T23:00', '2027-01-10T07:00', { quality: 4 }),
  ]);

  expect(figures).toEqual({
    night_count: 2,
    average_minutes: 450,
    shortest_minutes: 420,
    longest_minutes: 480,
    average_quality: 3,
  });
});

test('vitals figures leave out camera estimates', () => {
  const figures = computeVitalsFigures([
    createVitalReading('hr', 60),
    createVitalReading('hr', 120, { source: 'camera' }),
  ]);

  expect(figures?.hr).toEqual({ reading_count: 1, average: 60, lowest: 60, highest: 60 });
});

test("activity figures hold no route, and leave out today's unfinished steps", () => {
  const steps = [
    { date: '2027-01-10', steps: 8000, is_partial: false },
    { date: '2027-01-11', steps: 100, is_partial: false },
  ];

  const figures = computeActivityFigures([{ id: 'run', data: createRun() }], steps, '2027-01-11');

  expect(figures).toEqual({
    workout_count: 1,
    workout_minutes: 5,
    distance_m: expect.closeTo(1000, -1),
    average_daily_steps: 8000,
  });
});

test('a topic without records has no figures', () => {
  expect([
    computeMoodFigures([]),
    computeSleepFigures([]),
    computeVitalsFigures([]),
    computeActivityFigures([], [], '2027-01-11'),
  ]).toEqual([null, null, null, null]);
});

test('a summary is worded in the units of the member who shared it', () => {
  const vitals = computeVitalsFigures([
    createVitalReading('weight', 70),
    createVitalReading('bp', 118, { value2: 76 }),
  ]);

  expect(describeSummary(createSummary({ units: 'imperial', vitals }))).toMatchObject([
    { topic: 'vitals', lines: [{ value: '154.3 lb' }, { value: '118/76 mmHg' }] },
  ]);
});

test.each([
  [2, '2 check-ins, 2 to 4'],
  [4, '2 check-ins'],
])('scores from %i to 4 are described as "%s"', (lowest_score, expectedDetail) => {
  const mood = { entry_count: 2, average_score: 3, lowest_score, highest_score: 4 };

  const [section] = describeSummary(createSummary({ mood }));

  expect(section.lines[0].detail).toBe(expectedDetail);
});
