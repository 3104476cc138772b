import { useEffect } from 'react';
import { useDevice } from '@/stores/device';

/** Keeps the display on while the component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { keepAwake } = useDevice();
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [isEnabled, keepAwake]);
}
