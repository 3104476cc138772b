export const PHASE_LABELS = { in: 'In', hold: 'Hold', out: 'Out' };
