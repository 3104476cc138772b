import { createFix, START_TIME } from '../../../test/run-simulator';
import { findDuplicateWorkout } from './identity';
import { importGpx } from './import-gpx';

const TIMING = { startTime: START_TIME, durationSeconds: 600 };

/** Returns a parsed file that leads north; each point is [metres, seconds, other fields]. */
function createGpx(...segments) {
  const toPoint = ([meters, seconds, fields]) => {
    const { lat, lng, t } = createFix(0, meters, seconds);
    return { lat, lng, t: seconds === null ? null : t, ...fields };
  };
  return {
    segments: segments.map((points) => points.map(toPoint)),
    name: null,
    type: null,
    workoutId: null,
  };
}

const importMetric = (gpx, timing) => importGpx(gpx, 'metric', timing);
const getSeconds = ({ route }) => route.map(({ t }) => Math.round((t - START_TIME) / 1000));
const getMeters = ({ summary }) => Math.round(summary.distanceMeters);

describe('imported distance', () => {
  it.each([
    [
      'keeps a ride at 72 km/h',
      [
        [0, 0],
        [200, 10],
        [400, 20],
      ],
      400,
    ],
    [
      'keeps sparse points',
      [
        [0, 0],
        [2000, 1800],
        [2100, 1860],
      ],
      2100,
    ],
    [
      'keeps points that share a time',
      [
        [0, 0],
        [50, 10],
        [55, 10],
        [100, 20],
      ],
      100,
    ],
    [
      'ignores a spike',
      [
        [0, 0],
        [10, 3],
        [900, 4],
        [20, 6],
      ],
      20,
    ],
    [
      'ignores a bad first point',
      [
        [-900, 0],
        [0, 1],
        [20, 6],
      ],
      20,
    ],
    [
      'ignores a lasting jump',
      [
        [0, 0],
        [20, 6],
        [900, 7],
        [920, 13],
      ],
      40,
    ],
    [
      'ignores a point at (0, 0)',
      [
        [0, 0],
        [10, null, { lat: 0, lng: 0 }],
        [20, 6],
      ],
      20,
    ],
    [
      'ignores accuracy worse than 30 m',
      [
        [0, 0],
        [60, 3, { accuracy: 30.1 }],
        [20, 6, { accuracy: 30 }],
      ],
      20,
    ],
  ])('%s', (_, points, expected) => {
    expect(getMeters(importMetric(createGpx(points)))).toBe(expected);
  });

  it('counts nothing between segments', () => {
    expect(
      getMeters(
        importMetric(
          createGpx(
            [
              [0, 0],
              [100, 30],
            ],
            [
              [500, 300],
              [600, 330],
            ],
          ),
        ),
      ),
    ).toBe(200);
  });

  it('rejects a file without a track', () => {
    expect(() => importMetric({ ...createGpx([[0, 0]]), segments: [] })).toThrow(
      expect.objectContaining({ code: 'no_track' }),
    );
  });

  it('rejects a track without movement', () => {
    expect(() => importMetric(createGpx([[0, 0]]))).toThrow(
      expect.objectContaining({ code: 'no_track' }),
    );
  });
});

describe('imported times', () => {
  const untimedGpx = createGpx([
    [0, null],
    [500, null],
    [2000, null],
  ]);

  it.each([
    ['no times', untimedGpx],
    [
      'one repeated time',
      createGpx([
        [0, 0],
        [50, 0],
        [100, 0],
      ]),
    ],
    [
      'times in 1970',
      createGpx([
        [0, 0, { t: 0 }],
        [50, 0, { t: 15_000 }],
      ]),
    ],
  ])('asks for the date and duration of a file with %s', (_, gpx) => {
    expect(() => importMetric(gpx)).toThrow(expect.objectContaining({ code: 'timing_required' }));
  });

  it('spreads the given duration evenly over the distance', () => {
    expect(getSeconds(importMetric(untimedGpx, TIMING))).toEqual([0, 150, 600]);
  });

  it('marks a given duration as an estimate', () => {
    expect(importMetric(untimedGpx, TIMING).hasEstimatedTimes).toBe(true);
  });

  it('prefers the times of the file to a given duration', () => {
    const workout = importMetric(
      createGpx([
        [0, 0],
        [100, 30],
      ]),
      TIMING,
    );

    expect(workout).toMatchObject({ endTime: START_TIME + 30_000, hasEstimatedTimes: false });
  });

  it.each([
    ['a missing time', [0, 30, null, 90, 120]],
    ['missing first and last times', [null, 30, 60, 90, null]],
    ['a backward time', [0, 30, -5000, 90, 120]],
    ['a single time far ahead', [0, 5000, 60, 90, 120]],
    ['a clock that is set back', [0, 30, 60, -3510, -3480]],
  ])('estimates %s from the distance', (_, times) => {
    const gpx = createGpx(times.map((seconds, index) => [index * 100, seconds]));

    expect(getSeconds(importMetric(gpx))).toEqual([0, 30, 60, 90, 120]);
  });

  it('orders segments by time', () => {
    const gpx = createGpx(
      [
        [500, 300],
        [600, 330],
      ],
      [
        [0, 0],
        [100, 30],
      ],
    );

    expect(getSeconds(importMetric(gpx))).toEqual([0, 30, 300, 330]);
  });
});

it.each([
  ['trail_running', 'run'],
  ['9', 'run'],
  ['Walking', 'walk'],
  ['hiking', 'hike'],
  ['mountain biking', 'ride'],
  ['kayak', null],
])('reads the type %s as the activity %s', (type, expected) => {
  expect(
    importMetric({
      ...createGpx([
        [0, 0],
        [100, 30],
      ]),
      type,
    }).activity,
  ).toBe(expected);
});

describe('duplicates', () => {
  const gpx = createGpx([
    [0, 0],
    [1000, 300],
  ]);
  const workout = importMetric(gpx);

  it('gives a renamed copy of a file the same id', () => {
    expect(importMetric({ ...gpx, name: 'Copy' }).id).toBe(workout.id);
  });

  it('does not use an embedded id that is no UUID', () => {
    expect(importMetric({ ...gpx, workoutId: '../profile' }).id).toBe(workout.id);
  });

  it('recognises the same run from another app', () => {
    const otherRecording = importMetric(
      createGpx([
        [5, 4],
        [990, 296],
      ]),
    );

    expect(findDuplicateWorkout(otherRecording, [workout])).toBe(workout);
  });

  it('does not take the same course on another day for a duplicate', () => {
    const nextDay = importMetric(
      createGpx([
        [0, 86_400],
        [1000, 86_700],
      ]),
    );

    expect(findDuplicateWorkout(nextDay, [workout])).toBeUndefined();
  });
});
