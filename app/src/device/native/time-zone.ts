import { millisecondsInDay } from 'date-fns/constants';
import { appState } from './app-state';

// Hermes caches 32 periods, and extends one to cover any time within 19 days of it.
const PROBE_COUNT = 40;
const PROBE_INTERVAL_MS = 60 * millisecondsInDay;

/**
 * Hermes caches the UTC offsets of `Date`, and React Native never resets that cache. Hermes notices
 * a new time zone only on a cache miss, so this reads more periods than the cache holds.
 */
function refreshTimeZone(): void {
  for (let index = 1; index <= PROBE_COUNT; index += 1) {
    new Date(Date.now() + index * PROBE_INTERVAL_MS).getTimezoneOffset();
  }
}

/** Makes `Date` follow the phone's time zone on each foreground. Call it before other subscribers. */
export function watchTimeZone(): void {
  appState.subscribe((state) => {
    if (state === 'active') refreshTimeZone();
  });
}
