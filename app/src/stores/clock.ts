import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/lib/time/calendar';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Calls `listener` at the start of each minute, and when the app returns to the foreground. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delay = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      listener();
      scheduleTick();
    }, delay);
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns today's yyyy-MM-dd date, and renders again at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}

/** Returns the start of the current minute in epoch milliseconds, and renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
}
