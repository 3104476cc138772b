import {
  createFix,
  createNoise,
  createStraightRun,
  simulateRun,
  START_TIME,
} from '../../../test/run-simulator';
import { computeRunDistance } from './distance';

const shiftEast = (fix) => ({ ...fix, lng: fix.lng + 0.0015 });

describe('computeRunDistance', () => {
  it('is zero without a step', () => {
    expect(computeRunDistance([[], [createFix(0, 0, 0)]])).toBe(0);
  });

  it.each([3, 5, 25, 30])('counts a whole kilometre at accuracy %d m', (accuracy) => {
    expect(computeRunDistance([createStraightRun({ accuracy })])).toBeCloseTo(1000, 1);
  });

  it.each([30.1, 0, -1, null, NaN])('ignores fixes with accuracy %s', (accuracy) => {
    expect(computeRunDistance([createStraightRun({ accuracy })])).toBe(0);
  });

  it.each([{ lat: NaN }, { lat: 91 }, { lng: Infinity }, { t: NaN }])(
    'ignores a fix with %o',
    (fields) => {
      const fixes = createStraightRun();
      fixes[100] = { ...fixes[100], ...fields };

      expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
    },
  );

  it('ignores a fix at (0, 0) between two good fixes', () => {
    const fixes = [
      { lat: 52, lng: 13, t: START_TIME, accuracy: 5 },
      { lat: 0, lng: 0, t: START_TIME + 4000, accuracy: 5 },
      { lat: 52.0001, lng: 13, t: START_TIME + 8000, accuracy: 5 },
    ];

    expect(computeRunDistance([fixes])).toBeCloseTo(11.1, 1);
  });

  it('ignores a first fix that is 10 minutes old', () => {
    const fixes = [createFix(800, 0, -600, 20), ...createStraightRun()];

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('ignores a stale first fix that has only one successor', () => {
    expect(computeRunDistance([[createFix(800, 0, -600, 20), createFix(0, 0, 0)]])).toBe(0);
  });

  it.each([60, 800])('recovers from a first fix that is %d m off', (meters) => {
    const fixes = [createFix(meters, 0, -1), ...createStraightRun()];

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('does not count the correction of an inaccurate first fix', () => {
    const fixes = [createFix(25, 0, -1, 30), ...createStraightRun()];

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('ignores alternation between two points 3 m apart', () => {
    const fixes = Array.from({ length: 600 }, (_, second) =>
      createFix(0, (second % 2) * 3, second),
    );

    expect(computeRunDistance([fixes])).toBe(0);
  });

  it('ignores 10 minutes of drift while standing', () => {
    const getErrorX = createNoise({ seed: 1, noiseMeters: 4 });
    const getErrorY = createNoise({ seed: 2, noiseMeters: 4 });
    const fixes = Array.from({ length: 600 }, (_, second) =>
      createFix(getErrorX(), getErrorY(), second),
    );

    expect(computeRunDistance([fixes])).toBe(0);
  });

  it('ignores a 5-second spike that reports good accuracy', () => {
    const fixes = createStraightRun().map((fix, index) =>
      index >= 100 && index < 105 ? shiftEast(fix) : fix,
    );

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('ignores a spike in the last fix', () => {
    const fixes = [...createStraightRun(), createFix(100, 1000, 301)];

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('continues after a lasting jump without counting the jump', () => {
    const fixes = createStraightRun().map((fix, index) => (index >= 100 ? shiftEast(fix) : fix));

    expect(computeRunDistance([fixes])).toBeCloseTo(996.7, 1);
  });

  it('counts a tunnel as a straight line', () => {
    const fixes = createStraightRun().filter((_, index) => index < 100 || index > 220);

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('counts a tunnel that is entered after a wait', () => {
    const wait = createStraightRun({ meters: 0, seconds: 30 });
    const afterTunnel = createStraightRun({
      meters: 600,
      seconds: 180,
      startMeters: 400,
      startSeconds: 150,
    });

    expect(computeRunDistance([[...wait, ...afterTunnel]])).toBeCloseTo(1000, 1);
  });

  it('ignores travel at 90 km/h', () => {
    expect(computeRunDistance([createStraightRun({ meters: 2500, seconds: 100 })])).toBe(0);
  });

  it('counts a sprint from standing', () => {
    const wait = createStraightRun({ meters: 0, seconds: 30 });
    const sprint = createStraightRun({ meters: 100, seconds: 10, startSeconds: 31 });

    expect(computeRunDistance([[...wait, ...sprint]])).toBeCloseTo(100, 1);
  });

  it('counts fixes that are minutes apart', () => {
    const fixes = [createFix(0, 0, 0), createFix(0, 500, 150), createFix(500, 500, 300)];

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 0);
  });

  it('orders fixes by time and counts a repeated fix once', () => {
    const fixes = [...createStraightRun(), ...createStraightRun()].reverse();

    expect(computeRunDistance([fixes])).toBeCloseTo(1000, 1);
  });

  it('counts across the antimeridian', () => {
    const fixes = Array.from({ length: 301 }, (_, second) => {
      const lng = 179.996 + second * 0.00003;
      return { lat: 0, lng: lng > 180 ? lng - 360 : lng, t: second * 1000, accuracy: 5 };
    });

    expect(computeRunDistance([fixes])).toBeCloseTo(1000.8, 1);
  });
});

describe('mean error on simulated 5 km runs', () => {
  const getMeanErrorPercent = (scenario) => {
    const errors = [101, 102, 103, 104].map((seed) =>
      Math.abs(computeRunDistance([simulateRun({ ...scenario, seed })]) - 5000),
    );
    return (errors.reduce((sum, error) => sum + error) / errors.length / 5000) * 100;
  };

  it.each([
    ['streets', 0, 0.5],
    ['streets', 2, 1],
    ['streets', 4, 1],
    ['track', 0, 0.5],
    ['track', 2, 1],
    ['track', 4, 1],
  ])('on %s with %d m of noise is at most %d percent', (course, noiseMeters, maxPercent) => {
    expect(getMeanErrorPercent({ course, noiseMeters })).toBeLessThanOrEqual(maxPercent);
  });

  it.each([
    { course: 'trail' },
    { course: 'track', accuracy: 25 },
    { accuracy: 3, noiseMeters: 4 },
    { speed: 1.4 },
    { speed: 5.5 },
    { intervalSeconds: 5 },
    { noiseModel: 'smooth' },
    { maxSpikeFixCount: 5 },
  ])('with %o is at most 1 percent', (scenario) => {
    expect(getMeanErrorPercent(scenario)).toBeLessThanOrEqual(1);
  });
});
