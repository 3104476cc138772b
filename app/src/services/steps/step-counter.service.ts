import { millisecondsInMinute } from 'date-fns/constants';

import type { DeviceServices } from '@/device/services';
import { toCalendarDate } from '@/lib/time/calendar';
import { createStepLog, type StepAccount } from './step-log';
import { readHistory, readSources } from './step-sources';
import { STEP_STATUS, type StepStatus } from './step-state';

const POLL_INTERVAL_MS = 20_000;
// Bounds the syncs that walking causes while the app stays open.
const SAVE_INTERVAL_MS = 5 * millisecondsInMinute;
// A live report after a longer silence can hold steps of the previous day.
const MAX_MIDNIGHT_GAP_MS = millisecondsInMinute;

type StepDevice = Pick<DeviceServices, 'appState' | 'crashReporter' | 'steps'>;

const getToday = () => toCalendarDate(new Date());

/** Shows the system's permission prompts, and turns counting on. Call it only on request. */
export async function enableStepCounting(account: StepAccount, device: StepDevice): Promise<void> {
  const status = await readSources(device.steps, getToday(), (source) => source.requestAccess())
    .then((reading) => reading.status)
    .catch((error: unknown): StepStatus => {
      device.crashReporter.reportError(error);
      return 'failed';
    });
  account.values.set(STEP_STATUS, status);
}

export function disableStepCounting(account: StepAccount): void {
  createStepLog(account).saveUnsavedCount();
  account.values.remove(STEP_STATUS);
}

/** Keeps the counts current while counting is on. Returns the function that stops it. */
export function startStepCounter(account: StepAccount, device: StepDevice): () => void {
  const { values } = account;
  const log = createStepLog(account);
  let status: StepStatus | null = null;
  let refreshedDate: string | null = null;
  let isStopped = false;
  let stopLiveCount: (() => void) | undefined;

  const isCounting = () => !isStopped && status !== null;
  const isActive = () => device.appState.getState() === 'active';

  function setStatus(nextStatus: StepStatus | null): void {
    status = nextStatus;
    if (status === 'partial') {
      stopLiveCount ??= startLiveCount();
    } else {
      stopLiveCount?.();
      stopLiveCount = undefined;
    }
    if (status !== null && status !== values.get(STEP_STATUS)) values.set(STEP_STATUS, status);
  }

  function startLiveCount(): () => void {
    let previousReport = new Date();
    return device.steps.live.subscribe((stepCount) => {
      const report = new Date();
      const date = toCalendarDate(report);
      const isDateUnknown =
        date !== toCalendarDate(previousReport) &&
        report.getTime() - previousReport.getTime() > MAX_MIDNIGHT_GAP_MS;
      previousReport = report;
      if (isDateUnknown) return;
      runTask(() =>
        log.setUnsavedCount({ date, steps: log.getSteps(date) + stepCount, is_partial: true }),
      );
    });
  }

  async function refreshWeek(): Promise<void> {
    if (!isCounting() || !isActive()) return;
    const today = getToday();
    const reading = await readSources(device.steps, today, (source) => source.getAccess());
    if (!isCounting()) return;
    log.saveUnsavedCount();
    log.saveCounts(reading.counts);
    refreshedDate = today;
    setStatus(reading.status);
  }

  async function pollToday(): Promise<void> {
    const today = getToday();
    if (today !== refreshedDate) return refreshWeek();
    if (status !== 'complete' || !isActive()) return;
    const [count] = await readHistory(device.steps.history, [today]);
    if (count && isCounting()) log.setUnsavedCount(count);
  }

  function handleFailure(error: unknown): void {
    // Health Connect refuses a read that ends after the app has left the foreground.
    if (!isCounting() || !isActive()) return;
    refreshedDate = null;
    if (status === 'failed') return;
    device.crashReporter.reportError(error);
    setStatus('failed');
  }

  function runTask(task: () => void | Promise<void>): void {
    (async () => task())().catch(handleFailure).catch(device.crashReporter.reportError);
  }

  function applyStoredStatus(): void {
    const storedStatus = values.get(STEP_STATUS);
    if (storedStatus === status) return;
    // The live counter starts only after the refresh has confirmed its permission.
    setStatus(null);
    status = storedStatus;
    runTask(refreshWeek);
  }

  const timers = [
    setInterval(() => runTask(pollToday), POLL_INTERVAL_MS),
    setInterval(() => runTask(log.saveUnsavedCount), SAVE_INTERVAL_MS),
  ];
  const subscriptions = [
    values.subscribe(applyStoredStatus),
    device.appState.subscribe((state) => {
      if (state === 'active') runTask(refreshWeek);
      if (state === 'background') runTask(log.saveUnsavedCount);
    }),
  ];
  applyStoredStatus();

  return () => {
    isStopped = true;
    timers.forEach(clearInterval);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopLiveCount?.();
  };
}
