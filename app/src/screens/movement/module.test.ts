import { eraseModule } from '@/services/account-data/erase-module';
import { createTestDevice } from '../../../test/device';
import { startServices } from '../../../test/start-services';
import { storeSession } from '../../../test/stored-session';
import { movementModule } from './module';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('discards the run in progress when the module is erased', async () => {
  const device = createTestDevice();
  await storeSession(device);
  const app = await startServices(device);
  app.server.setHandler('POST /account/erase', () => ({ erased_count: 0 }));
  await app.runRecorder.start();

  await eraseModule(app, device.files, movementModule);

  expect(app.runRecorder.state.getState().run).toBeNull();
  app.stop();
});
