import { createStore } from 'zustand/vanilla';
import type { AppStateName } from '@/device/app-state';
import type { AuthenticationResult } from '@/device/authenticator';
import type { DeviceServices } from '@/device/services';
import type { SessionService } from '../session/session.service';
import { isCoverEnabled, LOCK_TIMEOUT_MS } from './settings';

// Android's passcode prompt is another activity, so its result can precede the `active` event.
const PROMPT_RETURN_TIMEOUT_MS = 2000;

/** `covered` hides the content while the app is not active, and ends without authentication. */
export type LockStatus = 'open' | 'covered' | 'locked';

export type AppLockDevice = Pick<
  DeviceServices,
  'appState' | 'authenticator' | 'crashReporter' | 'switcherCover'
>;

/** Returns a function that reports whether `timeoutMs` has elapsed since this call. */
function startTimeout(timeoutMs: number): () => boolean {
  const startTime = Date.now();
  const monotonicStartTime = performance.now();
  return () => {
    // The wall clock can be set back, and the monotonic clock can pause while the phone sleeps.
    const elapsedMs = Date.now() - startTime;
    const monotonicElapsedMs = performance.now() - monotonicStartTime;
    return elapsedMs < 0 || Math.max(elapsedMs, monotonicElapsedMs) >= timeoutMs;
  };
}

/** Decides when the signed-in account's screens are hidden. Sync continues in every status. */
export class AppLockService {
  readonly status = createStore<LockStatus>(() => 'open');
  /** Set from a move to the background until the return. */
  private hasTimedOut: (() => boolean) | null = null;
  private isAuthenticating = false;
  private shouldPromptWhenActive = false;
  private deferredCallbacks: (() => void)[] = [];

  constructor(
    private readonly device: AppLockDevice,
    private readonly sessionState: SessionService['state'],
  ) {}

  /** Call before the session is restored. Returns the function that stops the service. */
  start(): () => void {
    const subscriptions = [
      this.device.appState.subscribe((state) => this.handleAppState(state)),
      this.sessionState.subscribe((state, previousState) => {
        if (state.accountServices !== previousState.accountServices) this.resetForSession();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Shows the system prompt. A phone without a passcode unlocks at once. Never rejects. */
  async unlock(): Promise<void> {
    if ((await this.authenticate('Unlock Dayleaf')) !== 'failed') this.setStatus('open');
  }

  /** Shows the system prompt, unless one is open already. Never rejects. */
  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isAuthenticating) return 'failed';
    this.isAuthenticating = true;
    try {
      const result = await this.device.authenticator.authenticate(promptMessage);
      if (result === 'success') this.restartTimeout(PROMPT_RETURN_TIMEOUT_MS);
      return result;
    } catch (error) {
      this.device.crashReporter.reportError(error);
      return 'failed';
    } finally {
      this.isAuthenticating = false;
    }
  }

  /** For anything that the system would draw above the lock. Sign-out drops a waiting `callback`. */
  runWhenOpen(callback: () => void): void {
    if (this.status.getState() === 'open') callback();
    else this.deferredCallbacks.push(callback);
  }

  private get values() {
    return this.sessionState.getState().accountServices.values;
  }

  private resetForSession(): void {
    this.deferredCallbacks = [];
    this.hasTimedOut = null;
    this.shouldPromptWhenActive = true;
    this.setStatus(this.values.get(LOCK_TIMEOUT_MS) === null ? 'open' : 'locked');
    if (this.device.appState.getState() === 'active') this.promptIfLocked();
  }

  private handleAppState(state: AppStateName): void {
    if (this.sessionState.getState().session.status !== 'signed-in') return;
    const isLocked = this.status.getState() === 'locked';
    if (state === 'active') {
      this.setStatus(isLocked || this.hasTimedOut?.() ? 'locked' : 'open');
      this.hasTimedOut = null;
      this.promptIfLocked();
      return;
    }
    if (!isLocked && isCoverEnabled(this.values, this.device.switcherCover)) {
      this.setStatus('covered');
    }
    // `inactive` starts no timeout, because the system prompt itself causes it on iOS.
    if (state === 'background' && this.hasTimedOut === null) {
      this.restartTimeout();
      // Prompting on the return from a cancelled prompt would loop.
      this.shouldPromptWhenActive = !this.isAuthenticating;
    }
  }

  private restartTimeout(minTimeoutMs = 0): void {
    const timeoutMs = this.values.get(LOCK_TIMEOUT_MS);
    const isRunning = timeoutMs !== null && this.device.appState.getState() === 'background';
    this.hasTimedOut = isRunning ? startTimeout(Math.max(timeoutMs, minTimeoutMs)) : null;
  }

  private promptIfLocked(): void {
    if (this.shouldPromptWhenActive && this.status.getState() === 'locked') void this.unlock();
    this.shouldPromptWhenActive = false;
  }

  private setStatus(status: LockStatus): void {
    this.status.setState(status, true);
    if (status === 'open') this.deferredCallbacks.splice(0).forEach((callback) => callback());
  }
}
