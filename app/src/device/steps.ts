/** `denied` includes a permission that was never requested. */
export type StepAccess = 'granted' | 'denied' | 'unavailable';

export interface StepSource {
  /** Never shows a prompt. */
  getAccess(): Promise<StepAccess>;
  requestAccess(): Promise<StepAccess>;
}

/** Totals that the system keeps, also while the app is closed. They cover the last seven days. */
export interface StepHistory extends StepSource {
  /** Resolves to null when nothing counted steps in the period. Call it in the foreground only. */
  readCount(start: Date, end: Date): Promise<number | null>;
}

/** A sensor that counts only while the app is running. */
export interface LiveStepCounter extends StepSource {
  /** Reports the steps taken since the previous report. */
  subscribe(listener: (stepCount: number) => void): () => void;
}

export interface Steps {
  history: StepHistory;
  /** The fallback for a phone whose `history` has no steps. */
  live: LiveStepCounter;
  /** Opens the system settings in which a denied access can be granted. */
  openSettings(): Promise<void>;
}
