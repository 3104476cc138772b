import { useSyncExternalStore } from 'react';
import type { ValueKey, ValueStore } from '@/services/storage/value-store';
import { useAccountServices, useServices } from './services';

export function useAccountValueStore(): ValueStore<'account'> {
  return useAccountServices().values;
}

export function useDeviceValueStore(): ValueStore<'device'> {
  return useServices().deviceValues;
}

export function useAccountValue<Value>(key: ValueKey<'account', Value>): Value | null {
  const store = useAccountValueStore();
  return useSyncExternalStore(store.subscribe, () => store.get(key));
}
