import type { RowTable } from './row-table';

// Leaves the start-up, or the redraw after a change, undisturbed.
const START_DELAY_MS = 2000;
const STEP_DELAY_MS = 16;

export interface Archiver {
  /** Moves one entity's rows of one month. When none is left, shrinks the file and returns false. */
  runStep(): boolean;
  /** Runs one step per frame, after a delay, and again after each change. */
  start(): void;
  stop(): void;
}

interface ArchiverOptions {
  tables: readonly RowTable[];
  shrinkMainFile: () => void;
  reportError: (error: unknown) => void;
}

/** Keeps synced rows out of the main file, which every launch decrypts whole. */
export function createArchiver(options: ArchiverOptions): Archiver {
  const { tables, shrinkMainFile, reportError } = options;
  let subscriptions: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runStep(): boolean {
    const hasMovedRows = tables.some((table) => table.archiveNextMonth());
    if (!hasMovedRows) shrinkMainFile();
    return hasMovedRows;
  }

  function runScheduledStep(): void {
    timer = undefined;
    try {
      if (runStep()) scheduleStep(STEP_DELAY_MS);
    } catch (error) {
      // The rows stay in the main file, and the next change or launch retries.
      reportError(error);
    }
  }

  function scheduleStep(delayMs: number): void {
    timer ??= setTimeout(runScheduledStep, delayMs);
  }

  return {
    runStep,
    start() {
      subscriptions = tables.map((table) =>
        table.changes.subscribe(() => scheduleStep(START_DELAY_MS)),
      );
      scheduleStep(START_DELAY_MS);
    },
    stop() {
      clearTimeout(timer);
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
