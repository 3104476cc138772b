import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useKeepAwake } from '@/components/hooks/useKeepAwake';
import { useRecordActions } from '@/components/hooks/useRecordActions';
import type { BreathingPatternId } from '@/lib/calm/breathing';
import {
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  type Stopwatch,
} from '@/lib/calm/stopwatch';
import { toLocalInstant } from '@/lib/time/local-time';
import { useDevice } from '@/stores/device';
import { useRecord } from '@/stores/records';

export interface SessionTimer {
  elapsedSeconds: number;
  remainingSeconds: number;
  /** The time spent, rounded. Nothing is saved while it is 0. */
  minutes: number;
  /** False when the device refused to store `minutes`. */
  isSaved: boolean;
  status: 'running' | 'paused' | 'finished';
  togglePause: () => void;
  finish: () => void;
}

/**
 * Runs a breathing session, or a focus session when `pattern` is null. The record is saved at every
 * further minute, so leaving the screen or a killed app loses nothing.
 */
export function useSessionTimer(
  pattern: BreathingPatternId | null,
  durationSeconds: number,
): SessionTimer {
  const { random, haptics } = useDevice();
  const { saveRecord } = useRecordActions();
  const [start] = useState(() => ({ id: random.createUuid(), date: new Date() }));
  const savedMinutes = useRecord('session', start.id)?.data.minutes ?? 0;
  const [now, setNow] = useState(start.date.getTime());
  const [stopwatch, setStopwatch] = useState<Stopwatch>({ completedMs: 0, runningSince: now });
  const [hasEndedEarly, setHasEndedEarly] = useState(false);

  const elapsedMs = getElapsedMs(stopwatch, now);
  const elapsedSeconds = Math.min(durationSeconds, Math.floor(elapsedMs / millisecondsInSecond));
  const minutes = Math.round(elapsedSeconds / secondsInMinute);
  const isFinished = hasEndedEarly || elapsedSeconds === durationSeconds;
  const isRunning = !isFinished && stopwatch.runningSince !== null;
  useKeepAwake(isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(
      () => setNow(Date.now()),
      millisecondsInSecond - (elapsedMs % millisecondsInSecond),
    );
    return () => clearTimeout(timer);
  }, [isRunning, elapsedMs, now]);

  const saveSession = useEffectEvent((spentMinutes: number) => {
    const { at, utc_offset_minutes } = toLocalInstant(start.date);
    const kind = pattern ? 'breath' : 'focus';
    saveRecord('session', start.id, {
      kind,
      pattern,
      minutes: spentMinutes,
      started_at: at,
      utc_offset_minutes,
    });
  });
  // Before the paint, so that the last frame never shows the session as unsaved.
  useLayoutEffect(() => {
    if (minutes > 0) saveSession(minutes);
  }, [minutes]);

  useEffect(() => {
    if (isFinished) haptics.play('success');
  }, [isFinished, haptics]);

  function changeStopwatch(change: typeof pauseStopwatch) {
    const time = Date.now();
    setNow(time);
    setStopwatch(change(stopwatch, time));
  }

  const activeStatus = isRunning ? 'running' : 'paused';
  return {
    elapsedSeconds,
    remainingSeconds: durationSeconds - elapsedSeconds,
    minutes,
    isSaved: savedMinutes === minutes,
    status: isFinished ? 'finished' : activeStatus,
    togglePause: () => changeStopwatch(isRunning ? pauseStopwatch : resumeStopwatch),
    finish: () => setHasEndedEarly(true),
  };
}
