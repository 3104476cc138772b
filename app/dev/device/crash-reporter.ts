import type { CrashReporter } from '@/device/crash-reporter';

let isEnabled = false;

export const crashReporter: CrashReporter = {
  isConfigured: true,
  setEnabled(value) {
    isEnabled = value;
  },
  reportError(error) {
    if (isEnabled) console.error('Crash report:', error);
  },
};
