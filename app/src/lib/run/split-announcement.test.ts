import { createRoute } from '../../../test/route-factory';
import { getSplitAnnouncement } from './split-announcement';

const route = createRoute([
  [0, 0, 0],
  [0, 1000, 300],
  [0, 2000, 575],
  [0, 12_000, 3601],
  [0, 12_100, 3630],
]);

it.each([
  [1, '1 kilometre in 5 minutes.'],
  [2, '2 kilometres in 9 minutes 35 seconds. Last kilometre: 4 minutes 35 seconds.'],
  [12, '12 kilometres in 1 hour 1 second. Last kilometre: 5 minutes 3 seconds.'],
])('announces kilometre %d', (splitCount, expected) => {
  expect(getSplitAnnouncement(route, splitCount, 'metric')).toBe(expected);
});
