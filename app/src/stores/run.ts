import { useStore } from 'zustand';
import type { RunSnapshot } from '@/services/run/active-run';
import type { RunRecorder } from '@/services/run/run-recorder';
import { useServices } from './services';

export type { RunSnapshot };

export function useRunRecorder(): RunRecorder {
  return useServices().runRecorder;
}

/** Returns the run in progress, and renders again for each batch of fixes. */
export function useActiveRun(): RunSnapshot | null {
  return useStore(useRunRecorder().state, (state) => state.run);
}
