import type { RunSnapshot } from '@/services/run/active-run';
import type { RunRecorder } from '@/services/run/run-recorder';
import { useForegroundStore } from './app-state';
import { useServices } from './services';

export type { RunSnapshot };

export function useRunRecorder(): RunRecorder {
  return useServices().runRecorder;
}

/** Returns the run in progress, and renders again for each batch of fixes in the foreground. */
export function useActiveRun(): RunSnapshot | null {
  const { state } = useRunRecorder();
  return useForegroundStore(state.subscribe, () => state.getState().run);
}
