import { act, renderHook } from '@testing-library/react-native';

import { DeviceContext } from '@/stores/device';

import { createTestDevice, type TestDevice } from '../../../../test/device';
import { usePulseScan } from './usePulseScan';

async function startScan(device: TestDevice) {
  const { result } = renderHook(usePulseScan, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  await act(() => result.current.startScan());
  return result;
}

test('does not scan when the permission is denied', async () => {
  const device = createTestDevice();
  device.pulseCamera.permissionAfterRequest = 'denied';

  const scan = await startScan(device);

  expect(scan.current.state).toEqual({ step: 'problem', problem: 'denied' });
});

test('offers the scan again after the permission was granted in the settings', async () => {
  const device = createTestDevice();
  device.pulseCamera.permissionAfterRequest = 'blocked';
  const scan = await startScan(device);

  device.pulseCamera.permission = 'granted';
  await act(async () => device.appState.setState('active'));

  expect(scan.current.state).toEqual({ step: 'instructions' });
});

test('shows and reports a permission request that fails', async () => {
  const device = createTestDevice();
  const error = new Error('No current activity');
  device.crashReporter.setEnabled(true);
  device.pulseCamera.requestPermission = () => Promise.reject(error);

  const scan = await startScan(device);

  expect(scan.current.state).toEqual({ step: 'problem', problem: 'failed' });
  expect(device.crashReporter.reportedErrors).toEqual([error]);
});

test('ignores progress that arrives after cancelling', async () => {
  const scan = await startScan(createTestDevice());

  act(() => scan.current.cancelScan());
  act(() => scan.current.reportProgress({ phase: 'recording', fraction: 0.5 }));

  expect(scan.current.state).toEqual({ step: 'instructions' });
});
