import { getElapsedMs, pauseStopwatch, resumeStopwatch } from './stopwatch';

const started = { completedMs: 0, runningSince: 1000 };

test('leaves a pause out of the elapsed time', () => {
  const resumed = resumeStopwatch(pauseStopwatch(started, 11_000), 71_000);

  expect(getElapsedMs(resumed, 76_000)).toBe(15_000);
});

test('does not run backwards when the clock is set back', () => {
  expect(getElapsedMs(started, 0)).toBe(0);
});
