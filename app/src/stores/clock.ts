import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDate } from '@/lib/time/calendar';

/** Calls `listener` at the start of each minute, and when the app returns to the foreground. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    const delay = millisecondsInMinute - (Date.now() % millisecondsInMinute);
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

/** Returns the hour of the day, from 0 to 23, and renders again each hour. */
export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}

/** Returns the start of the current minute in epoch milliseconds, and renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute,
  );
}
