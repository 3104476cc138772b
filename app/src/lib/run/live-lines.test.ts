import { createStraightRun } from '../../../test/run-simulator';
import { getPathLength } from '../../../test/path-length';
import { EMPTY_LIVE_LINES, extendLiveLines } from './live-lines';

const points = createStraightRun({ meters: 2500, seconds: 250 });

const getDrawnMeters = ({ lines, pendingLines }) =>
  [...lines, ...pendingLines].reduce((sum, line) => sum + getPathLength(line), 0);

it('draws the whole route without a gap between blocks', () => {
  const liveLines = extendLiveLines(EMPTY_LIVE_LINES, points.slice(0, 240), points.slice(240));

  expect(getDrawnMeters(liveLines)).toBeCloseTo(2500, 0);
});

it.each([50, 100, 220])('draws no line across a pause before point %d', (pauseIndex) => {
  const route = points.map((point, index) => ({ ...point, segment_start: index === pauseIndex }));

  expect(getDrawnMeters(extendLiveLines(EMPTY_LIVE_LINES, route, []))).toBeCloseTo(2490, 0);
});

it('keeps the finished lines when a point is added', () => {
  const previous = extendLiveLines(EMPTY_LIVE_LINES, points.slice(0, 240), []);

  const next = extendLiveLines(previous, points.slice(0, 241), []);

  expect(next.lines).toBe(previous.lines);
  expect(next.pendingLines.flat()).toHaveLength(42);
});
