/** Sends error classes and stack traces only. It is off until `setEnabled(true)`. */
export interface CrashReporter {
  /** False in a build without an API key, which never sends anything. */
  isConfigured: boolean;
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
