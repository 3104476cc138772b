export type Units = 'metric' | 'imperial';

/** Metres in a kilometre or a mile. */
export const METERS_PER_DISTANCE_UNIT: Record<Units, number> = { metric: 1000, imperial: 1609.344 };

/** Distances are displayed to 0.01 km, so a shorter difference is not visible. */
export const DISTANCE_TOLERANCE_METERS = 5;
