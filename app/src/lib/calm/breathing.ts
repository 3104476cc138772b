export type BreathingPatternId = 'box' | 'four_seven_eight' | 'coherent';

export interface BreathingPhase {
  action: 'in' | 'hold' | 'out';
  seconds: number;
}

export interface BreathingPattern {
  name: string;
  purpose: string;
  phases: BreathingPhase[];
}

export const BREATHING_PATTERNS: Record<BreathingPatternId, BreathingPattern> = {
  box: {
    name: 'Box breathing',
    purpose: 'Steady yourself and refocus',
    phases: [
      { action: 'in', seconds: 4 },
      { action: 'hold', seconds: 4 },
      { action: 'out', seconds: 4 },
      { action: 'hold', seconds: 4 },
    ],
  },
  four_seven_eight: {
    name: '4-7-8 breathing',
    purpose: 'Wind down before sleep',
    phases: [
      { action: 'in', seconds: 4 },
      { action: 'hold', seconds: 7 },
      { action: 'out', seconds: 8 },
    ],
  },
  coherent: {
    name: 'Coherent breathing',
    purpose: 'Find a slow, even rhythm',
    phases: [
      { action: 'in', seconds: 5 },
      { action: 'out', seconds: 5 },
    ],
  },
};

export interface BreathingPosition {
  phaseIndex: number;
  action: BreathingPhase['action'];
  secondsLeftInPhase: number;
  /** From 0 (breathed out) to 1 (breathed in). */
  fullness: number;
}

export function getCycleSeconds({ phases }: BreathingPattern): number {
  return phases.reduce((sum, phase) => sum + phase.seconds, 0);
}

/** Rounds `minutes` to whole cycles, so that a session never ends in mid-breath. */
export function getBreathingSeconds(pattern: BreathingPattern, minutes: number): number {
  const cycleSeconds = getCycleSeconds(pattern);
  return Math.round((minutes * 60) / cycleSeconds) * cycleSeconds;
}

export function getBreathingPosition(
  pattern: BreathingPattern,
  elapsedSeconds: number,
): BreathingPosition {
  let offset = elapsedSeconds % getCycleSeconds(pattern);
  let startFullness = 0;
  for (const [phaseIndex, { action, seconds }] of pattern.phases.entries()) {
    const endFullness = { in: 1, hold: startFullness, out: 0 }[action];
    if (offset < seconds) {
      const easedProgress = (1 - Math.cos((Math.PI * offset) / seconds)) / 2;
      const fullness = startFullness + (endFullness - startFullness) * easedProgress;
      return { phaseIndex, action, secondsLeftInPhase: seconds - offset, fullness };
    }
    offset -= seconds;
    startFullness = endFullness;
  }
  throw new RangeError(`elapsedSeconds must be finite, got ${elapsedSeconds}`);
}
