import { createFix } from '../../../test/run-simulator';
import { getBoundingRegion } from './map-region';

test('the region holds the route with a margin', () => {
  const region = getBoundingRegion([createFix(0, 0, 0), createFix(1000, -500, 300)]);

  expect(region.widthMeters).toBeCloseTo(1300, 0);
  expect(region.heightMeters).toBeCloseTo(650, 0);
});

test('a single point gets a region of 200 m', () => {
  expect(getBoundingRegion([{ lat: 52, lng: 13 }])).toEqual({
    center: { lat: 52, lng: 13 },
    widthMeters: 200,
    heightMeters: 200,
  });
});

test('a route across the antimeridian is centred on the route', () => {
  const { center } = getBoundingRegion([
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.97 },
  ]);

  expect(center.lng).toBeCloseTo(-179.99);
});
