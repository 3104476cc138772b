import { z } from 'zod';
import type { CrashReporter } from '@/device/crash-reporter';
import { defineDeviceValue, type ValueStore } from './storage/value-store';

export const CRASH_REPORTS_ENABLED = defineDeviceValue('crash-reports-enabled', z.boolean());

export function areCrashReportsEnabled(deviceValues: ValueStore<'device'>): boolean {
  return deviceValues.get(CRASH_REPORTS_ENABLED) ?? true;
}

/** Keeps `crashReporter` in step with the member's setting. Returns the function that stops it. */
export function followCrashReportSetting(
  crashReporter: CrashReporter,
  deviceValues: ValueStore<'device'>,
): () => void {
  const applySetting = () => crashReporter.setEnabled(areCrashReportsEnabled(deviceValues));
  applySetting();
  return deviceValues.subscribe(applySetting);
}
