import { createRoute } from '../../../test/route-factory';
import { createNoise } from '../../../test/run-simulator';
import { summarizeRoute } from './summary';

/** Summarises a northward route; each waypoint is [metres, seconds, altitude]. */
function summarizeSegments(segments, units = 'metric') {
  const waypoints = segments.map((segment) => segment.map((waypoint) => [0, ...waypoint]));
  return summarizeRoute(createRoute(...waypoints), units);
}

const roundSplits = (splits) =>
  splits.map(({ distanceMeters, pace, isPartial }) => [
    Math.round(distanceMeters),
    Math.round(pace),
    isPartial,
  ]);

it('summarises an empty route as zero', () => {
  expect(summarizeRoute([], 'metric')).toEqual({
    distanceMeters: 0,
    movingSeconds: 0,
    elapsedSeconds: 0,
    averagePace: null,
    elevationGainMeters: null,
    splits: [],
    paceSeries: [],
  });
});

describe('splits', () => {
  it('has one per kilometre and a partial remainder', () => {
    const { splits } = summarizeSegments([
      [
        [0, 0],
        [1500, 450],
        [2500, 690],
      ],
    ]);

    expect(roundSplits(splits)).toEqual([
      [1000, 300, false],
      [1000, 270, false],
      [500, 240, true],
    ]);
  });

  it('has one per mile in imperial units', () => {
    const { splits } = summarizeSegments(
      [
        [
          [0, 0],
          [2000, 600],
        ],
      ],
      'imperial',
    );

    expect(roundSplits(splits)).toEqual([
      [1609, 300, false],
      [391, 300, true],
    ]);
  });

  it.each([999, 1001])('treats %d m as one whole split', (meters) => {
    expect(
      summarizeSegments([
        [
          [0, 0],
          [meters, 300],
        ],
      ]).splits,
    ).toMatchObject([{ isPartial: false }]);
  });

  it('leaves out a pause', () => {
    const { splits } = summarizeSegments([
      [
        [0, 0],
        [500, 150],
      ],
      [
        [700, 400],
        [1200, 550],
      ],
    ]);

    expect(roundSplits(splits)).toEqual([[1000, 300, false]]);
  });
});

describe('pace series', () => {
  it('follows the pace along the route', () => {
    const { paceSeries } = summarizeSegments([
      [
        [0, 0],
        [210, 63],
        [420, 105],
      ],
    ]);

    expect(paceSeries.map(({ pace }) => Math.round(pace))).toEqual([300, 300, 200, 200]);
  });

  it('has 60 samples for a marathon', () => {
    expect(
      summarizeSegments([
        [
          [0, 0],
          [42_195, 14_400],
        ],
      ]).paceSeries,
    ).toHaveLength(60);
  });
});

describe('elevation gain', () => {
  const createProfile = (getAltitude) =>
    Array.from({ length: 251 }, (_, index) => [index * 20, index * 6, getAltitude(index * 20)]);

  it('sums the climbs of two 50 m hills', () => {
    const profile = createProfile((meters) => 25 - 25 * Math.cos((meters / 2500) * 2 * Math.PI));

    expect(summarizeSegments([profile]).elevationGainMeters).toBeCloseTo(100, -1);
  });

  it('ignores altitude noise on flat ground', () => {
    const profile = createProfile(createNoise({ noiseMeters: 2, intervalSeconds: 6 }));

    expect(summarizeSegments([profile]).elevationGainMeters).toBe(0);
  });

  it('ignores a climb during a pause', () => {
    const summary = summarizeSegments([
      [
        [0, 0, 10],
        [500, 150, 10],
      ],
      [
        [900, 600, 90],
        [1400, 750, 90],
      ],
    ]);

    expect(summary.elevationGainMeters).toBe(0);
  });

  it('skips points without altitude', () => {
    const summary = summarizeSegments([
      [
        [0, 0, 500],
        [500, 150],
        [1000, 300, 520],
      ],
    ]);

    expect(summary.elevationGainMeters).toBeCloseTo(20, 1);
  });
});
