import { createRoute } from '../../../test/route-factory';
import { createRun, createTypedWorkout } from '../../../test/workout';
import { listWorkoutFigures } from './format';
import { sampleAltitudes, sampleSpeeds, trimToOffsets } from './route-profiles';
import { buildRouteWorkout, replaceRoute } from './workout';
import { getWorkoutTitle } from './workout-types';

const DETAILS = { type: 'run', utcOffsetMinutes: 60 } as const;
const ROUTE_WITH_STOP = createRoute([
  [0, 0, 0, 10],
  [0, 1000, 300, 30],
  [0, 1003, 600, 30],
]);

it('derives the figures of a workout from its route', () => {
  expect(buildRouteWorkout(ROUTE_WITH_STOP, DETAILS)).toMatchObject({
    minutes: 5,
    distance_m: expect.closeTo(1003, 1),
    started_at: '2027-01-10T08:00:00.000Z',
    route_summary: { moving_seconds: 300, elapsed_seconds: 600, best_efforts: { one_km: 300 } },
  });
});

it('counts a route of a few seconds as one minute', () => {
  expect(createRun({ meters: 20, seconds: 8 }).minutes).toBe(1);
});

it('refuses a route without a step', () => {
  expect(() => buildRouteWorkout(ROUTE_WITH_STOP.slice(0, 1), DETAILS)).toThrow(RangeError);
});

it.each([{ type: 'ride' as const }, { hasEstimatedTimes: true }])(
  'stores no best effort with %j',
  (options) => {
    expect(createRun(options).route_summary?.best_efforts).toEqual({});
  },
);

it('keeps the details of a trimmed workout and derives its figures again', () => {
  const workout = buildRouteWorkout(ROUTE_WITH_STOP, { ...DETAILS, name: 'Loop', kcal: 80 });

  const trimmed = replaceRoute(workout, trimToOffsets(ROUTE_WITH_STOP, 150, 300));

  expect(trimmed).toMatchObject({
    name: 'Loop',
    kcal: 80,
    distance_m: expect.closeTo(500, 1),
    started_at: '2027-01-10T08:02:30.000Z',
    route_summary: { elapsed_seconds: 150 },
  });
});

it('shows a stop in the speed over time', () => {
  expect(sampleSpeeds(ROUTE_WITH_STOP, 2)).toEqual([expect.closeTo(3.33), expect.closeTo(0.01)]);
});

it('interpolates altitude over distance', () => {
  expect(sampleAltitudes(ROUTE_WITH_STOP, [250, 500])).toEqual([
    expect.closeTo(15),
    expect.closeTo(20),
  ]);
});

it.each([
  [createRun(), 'Morning run'],
  [createRun({ utcOffsetMinutes: 600, type: 'ride' }), 'Evening ride'],
  [createRun({ name: 'Parkland' }), 'Parkland'],
  [createTypedWorkout(), 'Strength'],
])('titles workout %#', (workout, expected) => {
  expect(getWorkoutTitle(workout)).toBe(expected);
});

it.each([
  [createRun(), 'metric', ['1.00 km', '5:00 /km']],
  [createRun(), 'imperial', ['0.62 mi', '8:03 /mi']],
  [createRun({ type: 'ride', seconds: 150 }), 'metric', ['1.00 km', '24.0 km/h']],
  [createTypedWorkout({ kcal: 260 }), 'metric', ['40 min', '260 kcal']],
] as const)('lists the figures of workout %#', (workout, units, expected) => {
  expect(listWorkoutFigures(workout, units)).toEqual(expected);
});
