import { act, renderHook } from '@testing-library/react-native';

import { DeviceContext } from '@/stores/device';
import { ServicesContext } from '@/stores/services';

import { createTestDevice } from '../../../../../test/device';
import { startServices } from '../../../../../test/start-services';
import { storeSession } from '../../../../../test/stored-session';
import { useBookingDocument } from './useBookingDocument';

let device;
let services;

const flushPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

function openReport() {
  return renderHook(() => useBookingDocument('/bookings/a/report', 'report.pdf'), {
    wrapper: ({ children }) => (
      <DeviceContext value={device}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </DeviceContext>
    ),
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  await storeSession(device);
  services = await startServices(device);
});
afterEach(() => {
  services.stop();
  jest.useRealTimers();
});

it('deletes the file when the viewer closes', async () => {
  const { unmount } = openReport();
  await flushPromises();
  expect(device.files.temporaryFileNames).toEqual(['report.pdf']);

  unmount();

  expect(device.files.temporaryFileNames).toEqual([]);
});

it('deletes a file whose download ends after the viewer has closed', async () => {
  openReport().unmount();

  await flushPromises();

  expect(device.files.temporaryFileNames).toEqual([]);
});

it('fails at once without a connection', async () => {
  device.network.setConnected(false);

  const { result } = openReport();
  await flushPromises();

  expect(result.current).toMatchObject({ status: 'failed', error: { code: 'offline' } });
});
