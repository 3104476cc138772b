/** Holds timestamps, not a tick count, so it stays right while the app is suspended. */
export interface Stopwatch {
  completedMs: number;
  /** Epoch milliseconds; null while paused. */
  runningSince: number | null;
}

export function getElapsedMs({ completedMs, runningSince }: Stopwatch, now: number): number {
  return completedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));
}

export function pauseStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { completedMs: getElapsedMs(stopwatch, now), runningSince: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return { completedMs: getElapsedMs(stopwatch, now), runningSince: now };
}
