/** `failed` includes cancellation. `unavailable` means that the phone has no passcode. */
export type AuthenticationResult = 'success' | 'failed' | 'unavailable';

/** Checks the phone's owner by biometrics, with the passcode as the fallback. */
export interface Authenticator {
  /** False when the phone has no passcode. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
