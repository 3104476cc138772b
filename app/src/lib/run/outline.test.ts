import { createRoute } from '../../../test/route-factory';
import { simulateRun } from '../../../test/run-simulator';
import { getDistanceToChord } from './geometry';
import { getMapLines, getThumbnailOutline } from './outline';

describe('getThumbnailOutline', () => {
  it('centres the shape with its proportions and north at the top', () => {
    const route = createRoute([
      [0, 0, 0],
      [0, 500, 150],
      [0, 1000, 300],
      [400, 1000, 420],
    ]);

    expect(getThumbnailOutline(route)).toEqual([
      [30, 100],
      [30, 0],
      [70, 0],
    ]);
  });

  it('reduces a winding route to between 20 and 40 points', () => {
    const outline = getThumbnailOutline(simulateRun({ course: 'trail', spikeProbability: 0 }));

    expect(outline.length).toBeGreaterThanOrEqual(20);
    expect(outline.length).toBeLessThanOrEqual(40);
  });

  it.each([12, 25, 105])('keeps the oval of %i laps of a track', (lapCount) => {
    const laps = simulateRun({
      course: 'track',
      distanceMeters: lapCount * 400,
      intervalSeconds: 4,
      spikeProbability: 0,
    });

    const outline = getThumbnailOutline(laps);

    // The infield is 73 m wide, which is over 40 units, so its centre is far from every chord.
    const chordDistances = outline.slice(1).map(([x, y], index) => {
      const [startX, startY] = outline[index];
      return getDistanceToChord(
        { x: 50 - startX, y: 50 - startY },
        { x: x - startX, y: y - startY },
      );
    });
    expect(Math.min(...chordDistances)).toBeGreaterThan(15);
  });

  it.each([
    [[]],
    [
      createRoute([
        [0, 0, 0],
        [0, 0, 60],
      ]),
    ],
  ])('is empty for a route without extent', (route) => {
    expect(getThumbnailOutline(route)).toEqual([]);
  });
});

describe('getMapLines', () => {
  it('returns one line per segment without collinear points', () => {
    const route = createRoute(
      [
        [0, 0, 0],
        [0, 50, 15],
        [0, 100, 30],
      ],
      [
        [0, 200, 60],
        [0, 300, 90],
      ],
    );

    expect(getMapLines(route)).toEqual([
      [
        { lat: 52, lng: 13 },
        { lat: 52.0008993, lng: 13 },
      ],
      [
        { lat: 52.0017986, lng: 13 },
        { lat: 52.002698, lng: 13 },
      ],
    ]);
  });

  it.each([
    [1000, 3],
    [100_000, 2],
  ])('draws a 10 m bend in a line of %i m with %i points', (meters, expectedPointCount) => {
    const route = createRoute([
      [0, 0, 0],
      [10, meters / 2, 1000],
      [0, meters, 2000],
    ]);

    expect(getMapLines(route)[0]).toHaveLength(expectedPointCount);
  });

  it('limits a long route to 2,000 points', () => {
    const [line] = getMapLines(simulateRun({ distanceMeters: 30_000, noiseMeters: 4 }));

    expect(line.length).toBeLessThanOrEqual(2000);
  });
});
