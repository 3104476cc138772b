import fc from 'fast-check';

import { createFix } from '../../../test/run-simulator';
import { buildTrack } from './distance';
import { summarizeRoute } from './summary';
import { getRoute } from './track';

const stepMeters = fc.oneof(
  fc.integer({ min: -6, max: 6 }),
  fc.constant(0),
  fc.integer({ min: -90, max: 90 }),
);
const step = fc.record({
  x: stepMeters,
  y: stepMeters,
  seconds: fc.constantFrom(0.2, 0.5, 1, 1, 1, 2, 7, 40),
  accuracy: fc.integer({ min: -1, max: 35 }),
});
const route = fc.array(step, { maxLength: 150, size: 'max' }).map((steps) => {
  let [x, y, seconds] = [0, 0, 0];
  const fixes = steps.map((next) =>
    createFix((x += next.x), (y += next.y), (seconds += next.seconds), next.accuracy),
  );
  return getRoute(buildTrack([fixes.slice(0, 100), fixes.slice(100)]));
});
const OPTIONS = { seed: 5, numRuns: 200 };

describe('for erratic fixes', () => {
  it('route times never decrease', () => {
    fc.assert(
      fc.property(route, (points) => {
        const times = points.map(({ t }) => t);

        expect(times).toEqual([...times].sort((first, second) => first - second));
      }),
      OPTIONS,
    );
  });

  it('the splits sum to the distance', () => {
    fc.assert(
      fc.property(route, (points) => {
        const { splits, distanceMeters } = summarizeRoute(points, 'metric');
        fc.pre(splits.length > 0);

        expect(splits.reduce((sum, split) => sum + split.distanceMeters, 0)).toBeCloseTo(
          distanceMeters,
        );
      }),
      OPTIONS,
    );
  });
});
