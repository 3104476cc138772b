import { useForegroundStore } from '@/stores/app-state';

const TICK_MS = 200;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_MS);
  return () => clearInterval(interval);
}

/** Derives a value from the time in epoch milliseconds, and renders again when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (now: number) => Value,
): Value {
  return useForegroundStore(subscribeToTicks, () => getValue(Date.now()));
}
