import { createRoute } from '../../../test/route-factory';
import { START_TIME } from '../../../test/run-simulator';
import { trimRoute } from './route';

const route = createRoute(
  [
    [0, 0, 0, 10],
    [0, 500, 100, 20],
  ],
  [
    [0, 700, 200],
    [0, 1200, 300],
  ],
);
const getTime = (seconds) => START_TIME + seconds * 1000;

describe('trimRoute', () => {
  it('ends at an interpolated point', () => {
    expect(trimRoute(route, { endTime: getTime(50) })).toEqual(
      createRoute([
        [0, 0, 0, 10],
        [0, 250, 50, 15],
      ]),
    );
  });

  it('starts at an interpolated point and keeps the pause', () => {
    expect(trimRoute(route, { startTime: getTime(50) })).toEqual(
      createRoute(
        [
          [0, 250, 50, 15],
          [0, 500, 100, 20],
        ],
        [
          [0, 700, 200],
          [0, 1200, 300],
        ],
      ),
    );
  });

  it('adds no point inside a pause', () => {
    expect(trimRoute(route, { startTime: getTime(150) })).toEqual(
      createRoute([
        [0, 700, 200],
        [0, 1200, 300],
      ]),
    );
  });

  it('keeps the whole route without bounds', () => {
    expect(trimRoute(route, {})).toEqual(route);
  });

  it('is empty when the end precedes the start', () => {
    expect(trimRoute(route, { startTime: getTime(60), endTime: getTime(40) })).toEqual([]);
  });
});
