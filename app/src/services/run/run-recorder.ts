import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { Location } from '@/device/location';
import type { DeviceServices } from '@/device/services';
import type { Fix } from '@/lib/run/fix';
import { getUtcOffsetMinutes } from '@/lib/time/local-time';
import type { AccountServices } from '../session/account-services';
import { accessAccountValues } from '../session/account-storage';
import type { Session } from '../session/local-session';
import type { ValueStore } from '../storage/value-store';
import { ActiveRun, type RunSnapshot } from './active-run';
import { createRunLog, readRunEvents, readRunStart, removeRunLog } from './run-log';
import { announceNewSplit } from './spoken-splits';

export const COUNTDOWN_MS = 3000;
/** A process that the system restarts for a batch continues the run after a gap of at most this. */
const MAX_RESTART_GAP_MS = 5 * millisecondsInMinute;
/** Ends the location updates of a run that was forgotten. */
const MAX_SEGMENT_MS = millisecondsInDay;

type RunAccount = Pick<AccountServices, 'records' | 'values'>;

export type RunDevice = Pick<
  DeviceServices,
  'appState' | 'crashReporter' | 'location' | 'random' | 'secureStore' | 'speech' | 'storage'
>;

/**
 * Records the run in progress. It lives as long as the process, because fixes also arrive without a
 * React tree or a valid session. Location updates run exactly while the status is `recording`.
 */
export class RunRecorder {
  readonly state = createStore<{ run: RunSnapshot | null }>(() => ({ run: null }));
  private run: ActiveRun | null = null;
  private account: RunAccount | null = null;

  constructor(
    private readonly device: RunDevice,
    private readonly getDeviceTime: () => number = () => Date.now(),
  ) {
    device.location.defineTask((fixes) => this.receiveFixes(fixes));
  }

  /** Recovers the account's run at sign-in, and abandons it when the account leaves the device. */
  handleSessionChange(session: Session, account: RunAccount): void {
    if (session.status === 'signed-in') {
      if (account !== this.account) this.attachAccount(account);
      return;
    }
    this.detachAccount();
    if (session.status === 'signed-out' && session.reason !== 'expired') this.clearRun();
  }

  /** Recording continues, and opens the account's store for each batch. */
  detachAccount(): void {
    this.account = null;
  }

  /**
   * Starts a run after the countdown. Updates start at once, because the member may lock the phone
   * during it, and neither platform starts them in the background.
   */
  async start(): Promise<void> {
    if (this.run) return;
    const startTime = this.getDeviceTime() + COUNTDOWN_MS;
    const utcOffsetMinutes = getUtcOffsetMinutes(new Date(startTime));
    const start = { workoutId: this.device.random.createUuid(), startTime, utcOffsetMinutes };
    createRunLog(this.getAccount().values, start);
    this.run = new ActiveRun(start);
    this.commit();
    try {
      await this.device.location.startUpdates();
    } catch (error) {
      this.discard();
      throw error;
    }
  }

  pause(): void {
    if (!this.run?.isRecording) return;
    this.run.addEvent({ type: 'pause', t: this.getDeviceTime() });
    this.commit();
    this.stopUpdates();
  }

  /** Rejects, and leaves the run paused, when location updates cannot start. */
  async resume(): Promise<void> {
    if (!this.run || this.run.isRecording) return;
    this.run.addEvent({ type: 'resume', t: this.getDeviceTime() });
    this.commit();
    try {
      await this.device.location.startUpdates();
    } catch (error) {
      this.pause();
      throw error;
    }
  }

  /** Returns the workout's id, or null without a run. A failed write throws and keeps the run. */
  save(): string | null {
    const { run } = this;
    if (!run) return null;
    this.pause();
    const { records, values } = this.getAccount();
    records.save('workout', run.start.workoutId, run.buildWorkout(this.getDeviceTime()));
    this.removeFinishedLog(values);
    this.clearRun();
    return run.start.workoutId;
  }

  discard(): void {
    this.pause();
    removeRunLog(this.getAccount().values);
    this.clearRun();
  }

  private getAccount(): RunAccount {
    if (!this.account) throw new Error('RunRecorder requires a signed-in account');
    return this.account;
  }

  private attachAccount(account: RunAccount): void {
    const { records, values } = account;
    this.account = account;
    const start = readRunStart(values);
    if (!start || records.get('workout', start.workoutId)) {
      this.removeFinishedLog(values);
      this.clearRun();
      return;
    }
    this.loadRun(values);
    this.commit();
    // Starting again restores the foreground service of a process that Android restarted.
    if (this.run?.isRecording) this.device.location.startUpdates().catch(this.reportError);
    else this.stopUpdates();
  }

  /** Makes `run` the run of the log. One that another process was recording is interrupted. */
  private loadRun(values: ValueStore<'account'>): void {
    const start = readRunStart(values);
    if (start?.workoutId === this.run?.start.workoutId) return;
    this.run = start && new ActiveRun(start, readRunEvents(values));
    if (this.run?.isRecording) this.run.interrupt();
  }

  private async receiveFixes(fixes: Fix[]): Promise<void> {
    if (!this.account && !this.run) await this.accessLog(() => this.continueAfterRestart());
    const { run } = this;
    if (!run?.isRecording) return this.stopUpdates();

    const now = this.getDeviceTime();
    const previousMeters = run.maxDistanceMeters;
    if (now - run.recording.segmentStartTime > MAX_SEGMENT_MS) {
      run.interrupt();
      this.stopUpdates();
    } else {
      run.addFixes(fixes, now);
    }
    if (!this.account) await this.accessLog((values) => this.run?.flush(values));
    this.commit();
    if (this.account) {
      announceNewSplit(this.device.speech, this.account.records, run, previousMeters);
    }
  }

  /** In the foreground the member is asked instead. */
  private continueAfterRestart(): void {
    if (this.account || this.run?.recording.status !== 'interrupted') return;
    const now = this.getDeviceTime();
    const isRecent = now - this.run.recording.lastEventTime <= MAX_RESTART_GAP_MS;
    if (isRecent && this.device.appState.getState() === 'background') {
      this.run.addEvent({ type: 'resume', t: now });
    }
  }

  /** Opens the account's store without a session. If that fails, the run stays in memory. */
  private async accessLog(task: (values: ValueStore<'account'>) => void): Promise<void> {
    try {
      const hasAccount = await accessAccountValues(this.device, (values) => {
        this.loadRun(values);
        task(values);
      });
      if (!hasAccount) this.clearRun();
    } catch (error) {
      this.reportError(error);
    }
  }

  /** After a failure, the next launch or start removes the log. */
  private removeFinishedLog(values: ValueStore<'account'>): void {
    try {
      removeRunLog(values);
    } catch (error) {
      this.reportError(error);
    }
  }

  private commit(): void {
    if (this.account) this.run?.flush(this.account.values);
    this.state.setState({ run: this.run?.createSnapshot(this.getDeviceTime()) ?? null });
  }

  private clearRun(): void {
    this.run = null;
    this.commit();
    this.stopUpdates();
  }

  private stopUpdates(): void {
    this.device.location.stopUpdates().catch(this.reportError);
  }

  private readonly reportError = (error: unknown) => this.device.crashReporter.reportError(error);
}

const recorders = new WeakMap<Location, RunRecorder>();

/** Returns the process's one recorder. The first call defines the location task. */
export function ensureRunRecorder(device: RunDevice): RunRecorder {
  const recorder = recorders.get(device.location) ?? new RunRecorder(device);
  recorders.set(device.location, recorder);
  return recorder;
}
