import type { RouteTotals } from './route';
import { DISTANCE_TOLERANCE_METERS } from './units';

/** Returns seconds per kilometre, or null without a distance or a moving time. */
export function getPace({ distanceMeters, movingSeconds }: RouteTotals): number | null {
  if (distanceMeters < DISTANCE_TOLERANCE_METERS || movingSeconds <= 0) return null;
  return (movingSeconds / distanceMeters) * 1000;
}
