import { useEffect, useState } from 'react';

import type { ScanOutcome, ScanProgress } from '@/device/pulse-camera';
import { estimateHeartRate } from '@/lib/heart-rate/estimate-heart-rate';
import { type LocalInstant, toLocalInstant } from '@/lib/time/local-time';
import { useDevice } from '@/stores/device';

export type ScanProblem =
  'denied' | 'blocked' | 'poor_signal' | Exclude<ScanOutcome['status'], 'completed'>;

export interface PulseEstimate {
  beatsPerMinute: number;
  instant: LocalInstant;
}

type ScanState =
  | { step: 'instructions' }
  | { step: 'scanning'; progress: ScanProgress }
  | { step: 'result'; estimate: PulseEstimate }
  | { step: 'problem'; problem: ScanProblem };

interface PulseScan {
  state: ScanState;
  startScan: () => Promise<void>;
  cancelScan: () => void;
  reportProgress: (progress: ScanProgress) => void;
  finishScan: (outcome: ScanOutcome) => void;
}

/** The steps of a camera measurement. It saves nothing. */
export function usePulseScan(): PulseScan {
  const { pulseCamera, appState, crashReporter, haptics } = useDevice();
  const [state, setState] = useState<ScanState>({ step: 'instructions' });
  const isBlocked = state.step === 'problem' && state.problem === 'blocked';

  useEffect(() => {
    if (!isBlocked) return;
    // The member may come back from the system settings with the permission granted.
    return appState.subscribe(() => {
      pulseCamera.getPermission().then(
        (permission) => permission === 'granted' && setState({ step: 'instructions' }),
        (error: unknown) => crashReporter.reportError(error),
      );
    });
  }, [isBlocked, appState, pulseCamera, crashReporter]);

  function showProblem(problem: ScanProblem) {
    haptics.play('warning');
    setState({ step: 'problem', problem });
  }

  function finishScan(outcome: ScanOutcome) {
    if (outcome.status === 'failed') crashReporter.reportError(outcome.error);
    if (outcome.status !== 'completed') return showProblem(outcome.status);

    const heartRate = estimateHeartRate(outcome.samples);
    if (heartRate === null) return showProblem('poor_signal');
    haptics.play('success');
    setState({
      step: 'result',
      estimate: { beatsPerMinute: Math.round(heartRate), instant: toLocalInstant(new Date()) },
    });
  }

  async function startScan() {
    try {
      const permission = await pulseCamera.requestPermission();
      if (permission !== 'granted') {
        return showProblem(permission === 'blocked' ? 'blocked' : 'denied');
      }
      setState({ step: 'scanning', progress: { phase: 'preparing', fraction: 0 } });
    } catch (error) {
      finishScan({ status: 'failed', error });
    }
  }

  return {
    state,
    startScan,
    finishScan,
    cancelScan: () => setState({ step: 'instructions' }),
    reportProgress: (progress) =>
      setState((current) => (current.step === 'scanning' ? { ...current, progress } : current)),
  };
}
