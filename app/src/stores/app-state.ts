import { useSyncExternalStore } from 'react';
import { useDevice } from './device';

export function useIsAppActive(): boolean {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, () => appState.getState() === 'active');
}

const subscribeToNothing = () => () => undefined;

/**
 * Reads a store that also changes in the background, without rendering there. Android queues the
 * view updates of a background app, and applies all of them in the first frame after its return.
 */
export function useForegroundStore<Value>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Value,
): Value {
  const { appState } = useDevice();
  const isInBackground = useSyncExternalStore(
    appState.subscribe,
    () => appState.getState() === 'background',
  );
  return useSyncExternalStore(isInBackground ? subscribeToNothing : subscribe, getSnapshot);
}
