import { isValidCoordinate, type Coordinate } from './geometry';

export const MAX_ACCURACY_METERS = 30;
const STRONG_ACCURACY_METERS = 10;
const FAIR_ACCURACY_METERS = 20;
const FIX_TIMEOUT_MS = 10_000;

/** One reading of the location provider. */
export interface Fix extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  /** Radius of uncertainty in metres. Unknown is null, negative on iOS and 0 on Android. */
  accuracy: number | null;
  /** Metres above sea level on iOS, and above the WGS 84 ellipsoid on Android. */
  alt?: number | null;
}

export interface UsableFix extends Fix {
  accuracy: number;
}

/** Fixes of strength `none` do not count towards the distance. */
export type GpsStrength = 'none' | 'weak' | 'fair' | 'strong';

export function isUsableFix(fix: Fix): fix is UsableFix {
  const { accuracy } = fix;
  const isAccurate = accuracy !== null && accuracy > 0 && accuracy <= MAX_ACCURACY_METERS;
  return isAccurate && Number.isFinite(fix.t) && isValidCoordinate(fix);
}

/** True when `to` is so much more accurate that it may correct `from` rather than move from it. */
export function isCorrection(from: UsableFix, to: UsableFix): boolean {
  return to.accuracy < from.accuracy / 2;
}

export function isFixExpired(fix: Fix, now: number): boolean {
  return now - fix.t > FIX_TIMEOUT_MS;
}

export function getGpsStrength(latestFix: Fix | null, now: number): GpsStrength {
  if (!latestFix || !isUsableFix(latestFix) || isFixExpired(latestFix, now)) return 'none';
  if (latestFix.accuracy <= STRONG_ACCURACY_METERS) return 'strong';
  return latestFix.accuracy <= FAIR_ACCURACY_METERS ? 'fair' : 'weak';
}

export function getSecondsBetween(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}
