import { createFix, createStraightRun, simulateRun, START_TIME } from '../../../test/run-simulator';
import { buildTrack } from './distance';
import { formatDistance, formatPaceValue } from './format';
import { splitSegments } from './route';
import { summarizeRoute } from './summary';
import { addFixes, createTrack, endSegment, getLiveStats, getRoute, startSegment } from './track';

const getTime = (seconds) => START_TIME + seconds * 1000;

function recordTrack(fixes) {
  const track = createTrack();
  startSegment(track, START_TIME);
  addFixes(track, fixes);
  return track;
}

const runThenWait = [
  ...createStraightRun({ meters: 500, seconds: 150 }),
  ...createStraightRun({ meters: 0, seconds: 59, startMeters: 500, startSeconds: 151 }),
];

describe('track', () => {
  it('counts nothing across pauses', () => {
    const track = recordTrack(createStraightRun({ meters: 500, seconds: 150 }));
    endSegment(track);
    addFixes(
      track,
      createStraightRun({ meters: 200, seconds: 140, startMeters: 500, startSeconds: 151 }),
    );
    startSegment(track, getTime(295));
    endSegment(track);
    startSegment(track, getTime(300));
    addFixes(
      track,
      createStraightRun({ meters: 500, seconds: 150, startMeters: 700, startSeconds: 300 }),
    );

    const { distanceMeters, averagePace } = getLiveStats(track, getTime(450));

    expect(formatDistance(distanceMeters, 'metric')).toBe('1.00 km');
    expect(formatPaceValue(averagePace, 'metric')).toBe('5:00');
    expect(splitSegments(getRoute(track))).toHaveLength(2);
  });

  it('ignores a cached fix from before the start', () => {
    const track = recordTrack([createFix(30, 0, -10), ...createStraightRun()]);

    expect(getLiveStats(track, getTime(300)).distanceMeters).toBeCloseTo(1000, 1);
  });

  it('has no pace and no route at zero distance', () => {
    const track = recordTrack(createStraightRun({ meters: 0, seconds: 30 }));

    expect(getLiveStats(track, getTime(30))).toMatchObject({
      distanceMeters: 0,
      averagePace: null,
      currentPace: null,
    });
    expect(getRoute(track)).toEqual([]);
  });

  it('gives the stored route exactly the live totals after every fix', () => {
    const track = recordTrack([]);
    for (const fix of simulateRun({
      distanceMeters: 1200,
      noiseMeters: 4,
      spikeProbability: 0.03,
      maxSpikeFixCount: 12,
    })) {
      addFixes(track, [fix]);
      const { distanceMeters, movingSeconds } = getLiveStats(track, fix.t);

      const storedRoute = JSON.parse(JSON.stringify(getRoute(track)));

      expect(summarizeRoute(storedRoute, 'metric')).toMatchObject({
        distanceMeters,
        movingSeconds,
      });
    }
  });

  it('rebuilds the same route from the stored fixes', () => {
    const fixes = simulateRun({ distanceMeters: 3200 });
    const track = recordTrack([]);
    for (const fix of fixes) {
      addFixes(track, [fix]);
      getLiveStats(track, fix.t);
    }

    expect(getRoute(buildTrack([fixes]))).toEqual(getRoute(track));
  });

  it('keeps the filter state bounded on a long run', () => {
    const track = recordTrack(simulateRun({ distanceMeters: 20_000, noiseMeters: 4 }));

    expect(JSON.stringify(track.filter).length).toBeLessThan(25_000);
  });

  it('stores altitude where a fix has one', () => {
    const track = recordTrack(createStraightRun().map((fix) => ({ ...fix, alt: 34.56 })));

    expect(getRoute(track)[0]).toEqual({ lat: 52, lng: 13, t: START_TIME, alt: 34.6 });
  });

  it('leaves a wait out of the moving time but not the elapsed time', () => {
    const lastPart = createStraightRun({
      meters: 500,
      seconds: 150,
      startMeters: 500,
      startSeconds: 210,
    });

    const summary = summarizeRoute(getRoute(recordTrack([...runThenWait, ...lastPart])), 'metric');

    expect(summary.movingSeconds).toBeCloseTo(300, 0);
    expect(summary.elapsedSeconds).toBe(360);
  });
});

describe('current pace', () => {
  it('follows a change of speed', () => {
    const faster = createStraightRun({
      meters: 200,
      seconds: 48,
      startMeters: 1000,
      startSeconds: 300,
    });

    const { currentPace } = getLiveStats(
      recordTrack([...createStraightRun(), ...faster]),
      getTime(348),
    );

    expect(currentPace).toBeCloseTo(240, 0);
  });

  it('is null when the signal is lost', () => {
    expect(getLiveStats(recordTrack(createStraightRun()), getTime(311)).currentPace).toBeNull();
  });

  it('is null while standing', () => {
    expect(getLiveStats(recordTrack(runThenWait), getTime(210)).currentPace).toBeNull();
  });
});

describe('auto-pause', () => {
  it('detects 10 seconds of standing', () => {
    expect(getLiveStats(recordTrack(runThenWait.slice(0, 161)), getTime(160)).isStationary).toBe(
      true,
    );
  });

  it('ends 3 seconds after running resumes', () => {
    const restart = createStraightRun({
      meters: 10,
      seconds: 3,
      startMeters: 500,
      startSeconds: 210,
    });

    expect(getLiveStats(recordTrack([...runThenWait, ...restart]), getTime(213)).isStationary).toBe(
      false,
    );
  });

  it('does not take a slow walk for a stop', () => {
    const track = recordTrack(createStraightRun({ meters: 80, seconds: 100 }));

    expect(getLiveStats(track, getTime(100)).isStationary).toBe(false);
  });
});
