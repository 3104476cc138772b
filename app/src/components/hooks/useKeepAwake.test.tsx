import { renderHook } from '@testing-library/react-native';

import { DeviceContext } from '@/stores/device';

import { createTestDevice } from '../../../test/device';
import { useKeepAwake } from './useKeepAwake';

function renderKeepAwake() {
  const device = createTestDevice();
  const hook = renderHook(useKeepAwake, {
    initialProps: true,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  return { ...hook, keepAwake: device.keepAwake };
}

test('holds a lock while mounted', () => {
  expect(renderKeepAwake().keepAwake.activeLockCount).toBe(1);
});

test('releases the lock when disabled', () => {
  const { rerender, keepAwake } = renderKeepAwake();

  rerender(false);

  expect(keepAwake.activeLockCount).toBe(0);
});

test('releases the lock on unmount', () => {
  const { unmount, keepAwake } = renderKeepAwake();

  unmount();

  expect(keepAwake.activeLockCount).toBe(0);
});
