import { createRoute } from '../../../test/route-factory';
import { findNewRecords, getBestEfforts } from './best-efforts';
import { getCumulativeTotals } from './route';

/** Returns the efforts of a northward route; each waypoint is [metres, seconds]. */
function findEfforts(segments) {
  const waypoints = segments.map((segment) => segment.map((waypoint) => [0, ...waypoint]));
  const route = createRoute(...waypoints);
  return getBestEfforts(route, getCumulativeTotals(route));
}

it('finds a fastest kilometre that starts between splits', () => {
  const bestEfforts = findEfforts([
    [
      [0, 0],
      [500, 180],
      [1500, 420],
      [2000, 600],
    ],
  ]);

  expect(bestEfforts).toEqual({ one_km: 240 });
});

it('finds a fastest kilometre that starts between route points', () => {
  expect(
    findEfforts([
      [
        [0, 0],
        [1000, 300],
        [1500, 400],
      ],
    ]),
  ).toEqual({ one_km: 250 });
});

it('covers every distance up to the half marathon', () => {
  const bestEfforts = findEfforts([
    [
      [0, 0],
      [22_000, 6600],
    ],
  ]);

  expect(bestEfforts).toEqual({ one_km: 300, five_km: 1500, ten_km: 3000, half_marathon: 6329 });
});

it('counts a run that is displayed as 1.00 km', () => {
  expect(
    findEfforts([
      [
        [0, 0],
        [999, 300],
      ],
    ]),
  ).toEqual({ one_km: 300 });
});

it('includes a pause in the time', () => {
  const bestEfforts = findEfforts([
    [
      [0, 0],
      [500, 100],
    ],
    [
      [500, 400],
      [1000, 500],
    ],
  ]);

  expect(bestEfforts).toEqual({ one_km: 500 });
});

it('omits an effort that no runner could make', () => {
  expect(
    findEfforts([
      [
        [0, 0],
        [2000, 200],
      ],
    ]),
  ).toEqual({});
});

it('marks faster and first efforts as records, and not ties', () => {
  const earlierEfforts = [
    { one_km: 250, five_km: 1600 },
    { one_km: 240, ten_km: null },
  ];

  const records = findNewRecords({ one_km: 240, five_km: 1500, ten_km: 3300 }, earlierEfforts);

  expect(records).toEqual(['five_km', 'ten_km']);
});
