import { createRoute } from '../../../test/route-factory';
import { createFix } from '../../../test/run-simulator';
import { getPathLength } from '../../../test/path-length';
import { getDistance } from '../run/geometry';
import { exportGpx } from './export-gpx';
import { importGpx } from './import-gpx';
import { parseGpx } from './parse-gpx';

const HOME = createFix(0, 0, 0);

/** Returns waypoints every 7 m on the meridian through HOME. */
function createLeg(fromMeters, toMeters, startSeconds = 0) {
  const direction = Math.sign(toMeters - fromMeters);
  return Array.from({ length: Math.abs(toMeters - fromMeters) / 7 + 1 }, (_, index) => [
    0,
    fromMeters + direction * index * 7,
    startSeconds + index * 2,
    30,
  ]);
}

function createWorkout(fields) {
  const route = createRoute(createLeg(0, 1001));
  return {
    id: '3f2b8c1e-7a4d-4e6f-9b0a-1c2d3e4f5a6b',
    name: 'Morning run',
    type: 'running',
    route,
    ...fields,
  };
}

/** Returns each exported segment as the distances of its ends from HOME. */
function getExportedRanges(route) {
  return parseGpx(exportGpx(createWorkout({ route }))).segments.map((segment) =>
    [segment[0], segment.at(-1)].map((point) => Math.round(getDistance(HOME, point))),
  );
}

describe('exportGpx', () => {
  it('hides the first and last 200 m by default', () => {
    expect(getExportedRanges(createRoute(createLeg(0, 1001)))).toEqual([[203, 798]]);
  });

  it('hides a pass by the start in the middle of the run', () => {
    const route = createRoute([...createLeg(0, 700), ...createLeg(700, -1001, 200)]);

    expect(getExportedRanges(route)).toEqual([
      [203, 203],
      [203, 798],
    ]);
  });

  it('hides a pause and a resumption near the start', () => {
    const route = createRoute(
      [...createLeg(0, 700), ...createLeg(700, 0, 200)],
      createLeg(0, 1400, 900),
    );

    expect(getExportedRanges(route)).toEqual([
      [203, 203],
      [203, 1197],
    ]);
  });

  it('counts the first 200 m across a pause', () => {
    const route = createRoute(createLeg(0, 70), createLeg(700, 1400, 600));

    expect(getExportedRanges(route)).toEqual([[833, 1197]]);
  });

  it('returns null when the whole route is hidden', () => {
    expect(exportGpx(createWorkout({ route: createRoute(createLeg(0, 350)) }))).toBeNull();
  });

  it('exports the whole distance on request', () => {
    const [segment] = parseGpx(exportGpx(createWorkout(), { hidesEnds: false })).segments;

    expect(getPathLength(segment)).toBeCloseTo(1001, 1);
  });

  it('round-trips times, altitudes and pauses', () => {
    const route = createRoute(
      [
        [0, 0, 0, 12.5],
        [10, 50, 15.25],
      ],
      [
        [0, 200, 90, 0],
        [0, 250, 105, -2],
      ],
    );

    const text = exportGpx(createWorkout({ route }), { hidesEnds: false });

    expect(importGpx(parseGpx(text), 'metric').route).toEqual(route);
  });

  it('gives a re-import of the shortened route the id of the workout', () => {
    const workout = createWorkout();

    expect(importGpx(parseGpx(exportGpx(workout)), 'metric').id).toBe(workout.id);
  });

  it('escapes the name', () => {
    const name = '</name><!ENTITY> "Tom" &amp; Zoë ]]> 🏃';

    expect(parseGpx(exportGpx(createWorkout({ name }))).name).toBe(name);
  });

  it('removes characters that XML forbids', () => {
    expect(exportGpx(createWorkout({ name: 'a\u0000b\uD800c' }))).toContain('<name>abc</name>');
  });
});
