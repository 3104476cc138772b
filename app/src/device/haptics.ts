export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Never throws: a device without a haptic engine does nothing. */
  play(effect: HapticEffect): void;
}
