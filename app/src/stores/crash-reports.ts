import { useSyncExternalStore } from 'react';
import { areCrashReportsEnabled, CRASH_REPORTS_ENABLED } from '@/services/crash-reports';
import { useDeviceValueStore } from './values';

export function useCrashReportSetting() {
  const store = useDeviceValueStore();
  const isEnabled = useSyncExternalStore(store.subscribe, () => areCrashReportsEnabled(store));
  return { isEnabled, setEnabled: (value: boolean) => store.set(CRASH_REPORTS_ENABLED, value) };
}
