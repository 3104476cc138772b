import { createRun, createTypedWorkout } from '../../../test/workout';
import type { ParsedGpx } from '../gpx/parse-gpx';
import { buildGpxWorkout, createTimingFormSchema, findSavedCopy } from './gpx-workout';

const START_TIME = Date.parse('2027-01-10T08:00:00Z');
const OPTIONS = { units: 'metric', currentTime: Date.parse('2027-01-11T12:00:00Z') } as const;

function createGpx(startTime: number | null, overrides: Partial<ParsedGpx> = {}): ParsedGpx {
  const points = [0, 1].map((index) => ({
    lat: 52 + index * 0.01,
    lng: 13,
    t: startTime === null ? null : startTime + index * 300_000,
  }));
  return { segments: [points], name: null, type: null, workoutId: null, ...overrides };
}

it('imports a file of unknown type as a run', () => {
  expect(buildGpxWorkout(createGpx(START_TIME), OPTIONS).data).toMatchObject({
    type: 'run',
    minutes: 5,
    route_summary: { best_efforts: { one_km: 270 } },
  });
});

it('refuses an activity that ends in the future', () => {
  const gpx = createGpx(OPTIONS.currentTime - 60_000);

  expect(() => buildGpxWorkout(gpx, OPTIONS)).toThrow(/dated in the future/);
});

it('refuses an activity that lasts for years', () => {
  const segments = [Date.parse('2020-01-01'), START_TIME].flatMap(
    (time) => createGpx(time).segments,
  );

  expect(() => buildGpxWorkout(createGpx(null, { segments }), OPTIONS)).toThrow(/plausible/);
});

it('sets no record from typed times', () => {
  const timing = { startTime: START_TIME, durationSeconds: 240 };

  const { data } = buildGpxWorkout(createGpx(null), { ...OPTIONS, timing });

  expect(data.route_summary?.best_efforts).toEqual({});
});

it('shortens a long name without splitting a character', () => {
  const gpx = createGpx(START_TIME, { name: `${'x'.repeat(99)}\u{1D400}` });

  expect(buildGpxWorkout(gpx, OPTIONS).data.name).toBe('x'.repeat(99));
});

it('takes a simultaneous route for a copy, but not a typed workout', () => {
  const imported = buildGpxWorkout(createGpx(START_TIME), OPTIONS);
  const workouts = [
    { id: 'typed', data: createTypedWorkout({ type: 'run', minutes: 5 }) },
    { id: 'recorded', data: createRun() },
  ];

  expect(findSavedCopy(imported, workouts)?.id).toBe('recorded');
});

it('rejects typed times that end in the future', () => {
  const start = { at: '2027-01-11T11:45:00.000Z', utc_offset_minutes: 0 };

  const result = createTimingFormSchema(() => OPTIONS.currentTime).safeParse({
    start,
    minutes: '30',
  });

  expect(result.error?.issues[0]?.path).toEqual(['start']);
});
