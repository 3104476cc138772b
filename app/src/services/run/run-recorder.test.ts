import { createRunFixture } from '../../../test/run-fixture';
import { createFix } from '../../../test/run-simulator';
import { formatDistance, formatPaceValue } from '@/lib/run/format';
import { getActiveMs } from '@/lib/run/recording';
import { splitSegments } from '@/lib/run/route';
import { StorageWriteError } from '../storage/errors';

let phone;
let app;

const getDistance = () => formatDistance(app.getRun().stats.distanceMeters, 'metric');
const getActiveSeconds = () => getActiveMs(app.getRun(), Date.now()) / 1000;
const listLogKeys = () => [...phone.getAccountEntries().keys()].filter((key) => /run\//.test(key));

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createRunFixture();
  app = await phone.launchApp();
});

afterEach(async () => {
  await phone.closeApp();
  jest.useRealTimers();
});

describe('starting', () => {
  it('starts location updates before the countdown ends', async () => {
    await app.recorder.start();

    expect(app.getRun().startTime).toBe(Date.now() + 3000);
    expect(phone.device.location.isUpdating).toBe(true);
  });

  it('keeps the run in progress when started again', async () => {
    await app.startRun();
    await phone.moveNorth(300, 100);

    await app.recorder.start();

    expect(getDistance()).toBe('0.30 km');
  });

  it('leaves no run when location updates cannot start', async () => {
    phone.device.location.access = 'blocked';

    await expect(app.recorder.start()).rejects.toThrow('blocked');

    expect(app.getRun()).toBeNull();
    expect(listLogKeys()).toEqual([]);
  });

  it('refuses to start when storage refuses writes', async () => {
    phone.device.storage.failWritesAfter(0);

    await expect(app.recorder.start()).rejects.toThrow(StorageWriteError);

    expect(phone.device.location.isUpdating).toBe(false);
  });
});

describe('pausing', () => {
  it('counts neither the distance nor the time of pauses', async () => {
    await app.startRun();
    await phone.moveNorth(500, 150);
    app.recorder.pause();
    await phone.moveNorth(200, 140);
    await app.recorder.resume();
    app.recorder.pause();
    await app.recorder.resume();
    await phone.moveNorth(500, 150);

    expect(getDistance()).toBe('1.00 km');
    expect(getActiveSeconds()).toBe(300);
    expect(formatPaceValue(app.getRun().stats.averagePace, 'metric')).toBe('5:00');
    const { route } = app.getRecords().getFullData('workout', app.recorder.save());
    expect(splitSegments(route)).toHaveLength(2);
  });

  it('stops location updates', async () => {
    await app.startRun();

    app.recorder.pause();

    expect(phone.device.location.isUpdating).toBe(false);
  });

  it('stays paused when location updates cannot start again', async () => {
    await app.startRun();
    app.recorder.pause();
    phone.device.location.access = 'services_off';

    await expect(app.recorder.resume()).rejects.toThrow('services_off');

    expect(app.getRun().status).toBe('paused');
  });

  it('interrupts a run that has recorded for over 24 hours', async () => {
    await app.startRun();
    await phone.moveNorth(300, 100);
    phone.waitSeconds(24 * 3600);

    await phone.moveNorth(0, 1);

    expect(app.getRun().status).toBe('interrupted');
    expect(phone.device.location.isUpdating).toBe(false);
  });
});

describe('stopping', () => {
  it('has stored the workout and its route when save returns', async () => {
    await app.startRun();
    await phone.moveNorth(1000, 300);

    const workout = app.getRecords().getFullData('workout', app.recorder.save());

    expect(workout).toMatchObject({ type: 'run', minutes: 5, distance_m: expect.closeTo(1000, 0) });
    expect(workout.route.length).toBeGreaterThan(2);
  });

  it.each(['save', 'discard'])('%s leaves no run, raw fix or location update', async (action) => {
    await app.startRun();
    await phone.moveNorth(300, 100);

    app.recorder[action]();

    expect(app.getRun()).toBeNull();
    expect(listLogKeys()).toEqual([]);
    expect(phone.device.location.isUpdating).toBe(false);
  });

  it('has no pace at zero distance', async () => {
    await app.startRun();

    await phone.moveNorth(0, 60);

    expect(app.getRun()).toMatchObject({ hasDistance: false, stats: { averagePace: null } });
  });

  it('saves only the duration at zero distance', async () => {
    await app.startRun();
    phone.waitSeconds(1200);

    const workout = app.getRecords().getFullData('workout', app.recorder.save());

    expect(workout).toMatchObject({ minutes: 20, distance_m: null, route: null });
  });

  it('keeps the run when the workout cannot be written', async () => {
    await app.startRun();
    await phone.moveNorth(300, 100);
    phone.device.storage.failWritesAfter(0);

    expect(() => app.recorder.save()).toThrow(StorageWriteError);

    expect(getDistance()).toBe('0.30 km');
  });
});

describe('storing fixes', () => {
  it('writes as much for a batch after an hour as in the first minute', async () => {
    const countWrittenCharacters = async () => {
      const write = jest.spyOn(phone.getAccountEntries(), 'set');
      await phone.moveNorth(180, 59);
      const characterCount = write.mock.calls.map(([, value]) => value).join('').length;
      write.mockRestore();
      return characterCount;
    };
    await app.startRun();
    const firstCount = await countWrittenCharacters();
    await phone.moveNorth(10_800, 3599);

    expect((await countWrittenCharacters()) / firstCount).toBeCloseTo(1, 1);
  });

  it('stores a valid fix that arrives with an invalid one', async () => {
    await app.startRun();
    await phone.moveNorth(300, 100);
    await phone.device.location.deliverFixes([{ ...createFix(0, 0, 104), lat: NaN }]);
    await phone.killProcess();

    app = await phone.launchApp();

    expect(getDistance()).toBe('0.30 km');
  });

  it('reports a failing write and keeps recording', async () => {
    await app.startRun();
    phone.device.storage.failWritesAfter(0);

    await phone.moveNorth(300, 100);

    expect(app.getRun().hasWriteFailure).toBe(true);
    expect(getDistance()).toBe('0.30 km');
  });
});

describe('spoken splits', () => {
  const saveSettings = (isOn) =>
    app.getRecords().save('movement_settings', 'movement_settings', {
      step_goal: 8000,
      auto_pause: false,
      spoken_splits: isOn,
    });

  it('speaks each kilometre once', async () => {
    saveSettings(true);
    await app.startRun();

    await phone.moveNorth(2200, 660);

    expect(phone.device.speech.spokenTexts).toEqual([
      expect.stringMatching(/^1 kilometre in 5 minutes/),
      expect.stringMatching(/^2 kilometres in 10 minutes/),
    ]);
  });

  it('speaks miles in imperial units', async () => {
    saveSettings(true);
    app.getRecords().save('profile', 'profile', { units: 'imperial' });
    await app.startRun();

    await phone.moveNorth(1700, 510);

    expect(phone.device.speech.spokenTexts).toEqual(['1 mile in 8 minutes 3 seconds.']);
  });

  it('does not speak a split from before it was turned on', async () => {
    saveSettings(false);
    await app.startRun();
    await phone.moveNorth(1100, 330);

    saveSettings(true);
    await phone.moveNorth(100, 30);

    expect(phone.device.speech.spokenTexts).toEqual([]);
  });
});
