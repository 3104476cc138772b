import { createSleepEntry } from '../../../test/sleep-entry';
import { computeClockScale, computeNightSpans } from './night-spans';

test('bedtimes on both sides of midnight are adjacent', () => {
  const spans = computeNightSpans([
    createSleepEntry('2027-03-09T23:30', '2027-03-10T07:00'),
    createSleepEntry('2027-03-11T00:30', '2027-03-11T07:00'),
  ]);

  expect(spans).toMatchObject([
    { start: -30, end: 420 },
    { start: 30, end: 420 },
  ]);
});

test('the scale encloses the nights with ticks on whole hours', () => {
  const scale = computeClockScale([
    { start: -90, end: 400 },
    { start: 30, end: 450 },
  ]);

  expect(scale.ticks).toEqual([-120, 0, 120, 240, 360, 480]);
});
