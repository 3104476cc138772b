import { createServices } from '@/services/services';
import { createMemoryLocation } from './location';
import { createMemoryDevice } from './memory-device';
import { createFix, START_TIME } from './run-simulator';
import { API_URL, createAccount, createScriptedApi } from './scripted-api';
import { storeSession } from './stored-session';

/** A signed-in phone whose app can be launched, closed and killed. Needs Jest's fake timers. */
export async function createRunFixture() {
  jest.setSystemTime(START_TIME);
  const device = createMemoryDevice();
  const server = createScriptedApi();
  await storeSession(device, createAccount());
  let stopServices: (() => void) | undefined;
  let northMeters = 0;

  const flushPromises = () => jest.advanceTimersByTimeAsync(0);
  const waitSeconds = (seconds: number) => jest.setSystemTime(Date.now() + seconds * 1000);
  const deliverFix = () =>
    device.location.deliverFixes([createFix(0, northMeters, (Date.now() - START_TIME) / 1000)]);

  async function launchApp() {
    const services = createServices({ device, config: { apiUrl: API_URL }, fetch: server.fetch });
    stopServices = services.start();
    await flushPromises();
    const getRecords = () => services.session.state.getState().accountServices.records;
    return {
      session: services.session,
      recorder: services.runRecorder,
      getRun: () => services.runRecorder.state.getState().run,
      getRecords,
      listWorkouts: () => getRecords().listAll('workout'),
      async startRun() {
        await services.runRecorder.start();
        waitSeconds(3);
      },
    };
  }

  /** Unmounts the app while its process lives on, as when Android's task is swiped away. */
  async function closeApp() {
    stopServices?.();
    await flushPromises();
  }

  return {
    device,
    server,
    launchApp,
    closeApp,
    flushPromises,
    waitSeconds,
    /** Only storage and the system's location registration survive. */
    async killProcess() {
      await closeApp();
      device.location = Object.assign(createMemoryLocation(), {
        isUpdating: device.location.isUpdating,
      });
    },
    /** Moves north at a steady speed, with a fix at the start and after each second. */
    async moveNorth(meters: number, seconds: number) {
      await deliverFix();
      for (let second = 0; second < seconds; second += 1) {
        waitSeconds(1);
        northMeters += meters / seconds;
        await deliverFix();
      }
    },
    getAccountEntries: () => device.storage.instances.get('account')?.entries ?? new Map(),
  };
}
