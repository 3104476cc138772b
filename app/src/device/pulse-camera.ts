import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PulseSample } from '@/lib/heart-rate/frames';

export const SCAN_DURATION_SECONDS = 30;

/** `denied` can be requested again. `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface ScanProgress {
  phase: 'preparing' | 'recording' | 'analyzing';
  /** The completed share of this phase, from 0 to 1. */
  fraction: number;
}

export type ScanOutcome =
  | { status: 'completed'; samples: PulseSample[] }
  /** The covered lens saw no light: the phone has no torch, or the torch stayed off. */
  | { status: 'no_torch' }
  /** A call, another app or a move to the background ended the recording early. */
  | { status: 'interrupted' }
  | { status: 'failed'; error: unknown };

export interface PulseScannerProps {
  style?: StyleProp<ViewStyle>;
  onProgress(progress: ScanProgress): void;
  /** Called once, and never after unmounting. */
  onFinish(outcome: ScanOutcome): void;
}

export interface PulseCamera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /**
   * Shows the camera's picture and runs one scan. Mounting starts it, unmounting cancels it, and a
   * new `key` starts another. Needs a granted permission. No recording is kept.
   */
  Scanner: ComponentType<PulseScannerProps>;
}
