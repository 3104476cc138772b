import { getSecondsBetween, isCorrection, type UsableFix } from '../fix';
import { getDistance, getOffset, interpolateNumber } from '../geometry';

/** Metres per second; above any sprint. */
const MAX_SPEED = 12.5;
/** A step is expected at up to `SPEED_FACTOR` times the recent speed plus `SPEED_MARGIN`. */
const SPEED_FACTOR = 1.3;
const SPEED_MARGIN = 2;
const SPEED_SMOOTHING_WEIGHT = 0.2;
/** Metres allowed for the position error of the two ends of a step. */
const MIN_ERROR_METERS = 15;
const MAX_ERROR_METERS = 30;
const CONFIRMATION_FIX_COUNT = 3;
const CONFIRMATION_SECONDS = 8;
const STALE_GAP_SECONDS = 15;
const MAX_FIRST_GAP_SECONDS = 300;

/** Moving averages in metres per second. Noise raises `speed`, but cancels in the components. */
interface Motion {
  speed: number;
  eastSpeed: number;
  northSpeed: number;
}

/** Withholds fixes that are stale or jump away, until later fixes confirm or refute them. */
export interface OutlierGate {
  /** The segment's first fixes, withheld until their intervals show whether one is stale. */
  initialFixes: readonly UsableFix[];
  lastAccepted: UsableFix | null;
  /** Null before the first step. */
  motion: Motion | null;
  /** Consecutive fixes that agree with each other but not with `lastAccepted`. */
  candidates: readonly UsableFix[];
}

export interface AcceptedFix {
  fix: UsableFix;
  /** True when no runner could have reached `fix` from the previous accepted fix. */
  isAfterJump: boolean;
}

export function createOutlierGate(): OutlierGate {
  return { initialFixes: [], lastAccepted: null, motion: null, candidates: [] };
}

function isReachable(from: UsableFix, to: UsableFix, speed: number): boolean {
  const errorMeters = Math.min(
    MAX_ERROR_METERS,
    Math.max(MIN_ERROR_METERS, from.accuracy + to.accuracy),
  );
  return getDistance(from, to) <= speed * getSecondsBetween(from, to) + errorMeters;
}

function updateMotion(motion: Motion | null, from: UsableFix, to: UsableFix): Motion {
  const seconds = getSecondsBetween(from, to);
  const { x, y } = getOffset(from, to);
  const smoothSpeed = (previous: number | undefined, meters: number) =>
    interpolateNumber(previous ?? meters / seconds, meters / seconds, SPEED_SMOOTHING_WEIGHT);
  return {
    speed: smoothSpeed(motion?.speed, Math.hypot(x, y)),
    eastSpeed: smoothSpeed(motion?.eastSpeed, x),
    northSpeed: smoothSpeed(motion?.northSpeed, y),
  };
}

function acceptFix(gate: OutlierGate, fix: UsableFix): AcceptedFix {
  const previous = gate.lastAccepted;
  gate.lastAccepted = fix;
  gate.candidates = [];
  if (!previous) return { fix, isAfterJump: false };
  if (!isReachable(previous, fix, MAX_SPEED)) return { fix, isAfterJump: true };
  if (isCorrection(previous, fix)) return { fix, isAfterJump: false };
  gate.motion = updateMotion(gate.motion, previous, fix);
  // The error allowance of single steps would let a vehicle pass; its sustained velocity does not.
  return {
    fix,
    isAfterJump: Math.hypot(gate.motion.eastSpeed, gate.motion.northSpeed) > MAX_SPEED,
  };
}

function acceptCandidates(gate: OutlierGate): AcceptedFix[] {
  return gate.candidates.map((candidate) => acceptFix(gate, candidate));
}

function checkJump(gate: OutlierGate, fix: UsableFix): AcceptedFix[] {
  const { lastAccepted, candidates } = gate;
  if (!lastAccepted) return [acceptFix(gate, fix)];

  const lastCandidate = candidates.at(-1);
  const followsCandidates =
    lastCandidate !== undefined && isReachable(lastCandidate, fix, MAX_SPEED);
  const isCloserToCandidates =
    followsCandidates && getDistance(lastCandidate, fix) < getDistance(lastAccepted, fix);
  const expectedSpeed = Math.min(
    MAX_SPEED,
    (gate.motion?.speed ?? MAX_SPEED) * SPEED_FACTOR + SPEED_MARGIN,
  );
  if (!isCloserToCandidates && isReachable(lastAccepted, fix, expectedSpeed)) {
    return [acceptFix(gate, fix)];
  }

  gate.candidates = followsCandidates ? [...candidates, fix] : [fix];
  const isConfirmed =
    gate.candidates.length >= CONFIRMATION_FIX_COUNT &&
    getSecondsBetween(gate.candidates[0] ?? fix, fix) >= CONFIRMATION_SECONDS;
  return isConfirmed ? acceptCandidates(gate) : [];
}

/** A cached first fix shows as a gap that is much longer than the interval that follows it. */
function isFirstFixStale([first, second, third]: readonly UsableFix[]): boolean {
  if (!first || !second) return false;
  const gapSeconds = getSecondsBetween(first, second);
  if (!third) return gapSeconds > MAX_FIRST_GAP_SECONDS;
  return gapSeconds > STALE_GAP_SECONDS && gapSeconds > 2 * getSecondsBetween(second, third);
}

function releaseInitialFixes(gate: OutlierGate): AcceptedFix[] {
  const fixes = gate.initialFixes;
  gate.initialFixes = [];
  return fixes.flatMap((fix) => checkJump(gate, fix));
}

/** Returns the fixes that `fix` releases. Fixes must arrive in strictly increasing time order. */
export function passOutlierGate(gate: OutlierGate, fix: UsableFix): AcceptedFix[] {
  if (gate.lastAccepted) return checkJump(gate, fix);
  const fixes = [...gate.initialFixes, fix];
  gate.initialFixes = isFirstFixStale(fixes) ? fixes.slice(1) : fixes;
  return gate.initialFixes.length < CONFIRMATION_FIX_COUNT ? [] : releaseInitialFixes(gate);
}

/** Returns the withheld fixes that count if the segment ends now. */
export function flushOutlierGate(gate: OutlierGate): AcceptedFix[] {
  const accepted = releaseInitialFixes(gate);
  const { lastAccepted, candidates } = gate;
  const [firstCandidate] = candidates;
  if (!lastAccepted || !firstCandidate) return accepted;
  const isCredible = candidates.length > 1 || isReachable(lastAccepted, firstCandidate, MAX_SPEED);
  return isCredible ? [...accepted, ...acceptCandidates(gate)] : accepted;
}
