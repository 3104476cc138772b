import { useSyncExternalStore } from 'react';
import { useDevice } from './device';

export function useIsAppActive(): boolean {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.subscribe, () => appState.getState() === 'active');
}
