import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import {
  type CameraPermission,
  type PulseCamera,
  type PulseScannerProps,
  SCAN_DURATION_SECONDS,
  type ScanOutcome,
  type ScanProgress,
} from '@/device/pulse-camera';
import { createPulseSamples, PULSE_FREE_SIGNALS } from '../../test/pulse-signals';

const SCENARIO_KEY = 'dev.pulseCamera.scenario';
const SPEED_KEY = 'dev.pulseCamera.speed';
const TICK_MS = 100;
const PHASES: { phase: ScanProgress['phase']; durationMs: number }[] = [
  { phase: 'preparing', durationMs: 2000 },
  { phase: 'recording', durationMs: SCAN_DURATION_SECONDS * 1000 },
  { phase: 'analyzing', durationMs: 3000 },
];

let isRequested = false;

function getPermission(): CameraPermission {
  if (!isRequested) return 'undetermined';
  return localStorage.getItem(SCENARIO_KEY) === 'denied' ? 'blocked' : 'granted';
}

function createOutcome(): ScanOutcome {
  const scenario = localStorage.getItem(SCENARIO_KEY);
  if (scenario === 'no_torch' || scenario === 'interrupted') return { status: scenario };
  if (scenario === 'failed') return { status: 'failed', error: new Error('Simulated failure') };
  const samples =
    scenario === 'poor_signal' ? PULSE_FREE_SIGNALS.movement({}) : createPulseSamples(68);
  return { status: 'completed', samples };
}

/** Returns null once every phase is over. */
function getProgress(elapsedMs: number): ScanProgress | null {
  let remainingMs = elapsedMs;
  for (const { phase, durationMs } of PHASES) {
    if (remainingMs < durationMs) return { phase, fraction: remainingMs / durationMs };
    remainingMs -= durationMs;
  }
  return null;
}

function Scanner({ style, onProgress, onFinish }: PulseScannerProps) {
  const handleProgress = useEffectEvent(onProgress);
  const handleOutcome = useEffectEvent(onFinish);

  useEffect(() => {
    let elapsedMs = 0;
    const interval = setInterval(() => {
      // Read at each tick, so that a speed of 0 can hold a scan for a screenshot.
      elapsedMs += TICK_MS * Number(localStorage.getItem(SPEED_KEY) ?? 1);
      const progress = getProgress(elapsedMs);
      if (progress) return handleProgress(progress);
      clearInterval(interval);
      handleOutcome(createOutcome());
    }, TICK_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <View style={style} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient id="fingertip-glow" cx="50%" cy="54%" r="85%">
            <Stop offset="0" stopColor="#F5402A" />
            <Stop offset="0.4" stopColor="#E3281F" />
            <Stop offset="0.75" stopColor="#B5121A" />
            <Stop offset="1" stopColor="#5E060E" />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill="url(#fingertip-glow)" />
      </Svg>
    </View>
  );
}

export const pulseCamera: PulseCamera = {
  getPermission: async () => getPermission(),
  async requestPermission() {
    isRequested = true;
    return getPermission();
  },
  Scanner,
};
