import { isFixExpired } from '@/lib/run/fix';
import { formatDistanceValue, formatPaceValue } from '@/lib/run/format';
import { getActiveMs } from '@/lib/run/recording';
import { formatTimerDuration } from '@/lib/time/format';
import { useProfile } from '@/stores/profile';
import type { RunSnapshot } from '@/stores/run';

import { useMovementSettings } from '../../hooks/useMovementSettings';
import { useClockValue } from './useClockValue';

/** A segment starts as stationary, which is no stop until it has lasted this long. */
const MIN_STOP_MS = 10_000;

/** The figures of a run in progress, in the member's units. A pace is null when there is none. */
export interface RunReadout {
  status: RunSnapshot['status'] | 'auto-paused';
  distance: string;
  time: string;
  averagePace: string | null;
  currentPace: string | null;
}

export function useRunReadout(run: RunSnapshot): RunReadout {
  const { units } = useProfile();
  const hasAutoPause = useMovementSettings().auto_pause;
  const { position, isStationary, distanceMeters, movingSeconds } = run.stats;
  const activeSeconds = useClockValue((now) => Math.floor(getActiveMs(run, now) / 1000));
  const hasSignal = useClockValue((now) => position !== null && !isFixExpired(position, now));
  const segmentMs = activeSeconds * 1000 - run.finishedMs;
  const isAutoPaused = hasAutoPause && hasSignal && isStationary && segmentMs >= MIN_STOP_MS;
  // Without any GPS, as on a treadmill, auto-pause would hold the clock at zero.
  const showsMovingTime = hasAutoPause && (hasSignal || run.hasDistance);
  return {
    status: isAutoPaused ? 'auto-paused' : run.status,
    distance: formatDistanceValue(distanceMeters, units),
    time: formatTimerDuration(showsMovingTime ? movingSeconds : activeSeconds),
    averagePace: formatPaceValue(run.stats.averagePace, units),
    currentPace: formatPaceValue(hasSignal ? run.stats.currentPace : null, units),
  };
}
