import type { Offset } from '../src/lib/run/geometry';
import { createRandom } from './random';

export const START_TIME = Date.UTC(2027, 0, 10, 8);
const ORIGIN = { lat: 52, lng: 13 };
const METERS_PER_DEGREE = 111_195.08;
const TRACK_STRAIGHT_METERS = 84.39;
const TRACK_BEND_METERS = 200 - TRACK_STRAIGHT_METERS;
const STEPS_PER_SECOND = 10;

export interface SimulatedFix {
  lat: number;
  lng: number;
  t: number;
  accuracy: number;
}

export interface RunScenario {
  seed: number;
  course: 'streets' | 'track' | 'trail' | 'shuttle';
  distanceMeters: number;
  /** Metres per second; the runner varies by 10% around it. */
  speed: number;
  /** Standard deviation of the position error on each axis. */
  noiseMeters: number;
  correlationSeconds: number;
  /** `smooth` is twice-filtered noise, as from a provider that filters its own output. */
  noiseModel: 'markov' | 'smooth';
  /** Mean reported accuracy; each fix varies by 20% around it. */
  accuracy: number;
  intervalSeconds: number;
  /** Probability that a fix starts a 60-160 m spike. Half of the spikes report good accuracy. */
  spikeProbability: number;
  maxSpikeFixCount: number;
}

const DEFAULT_SCENARIO: RunScenario = {
  seed: 1,
  course: 'streets',
  distanceMeters: 5000,
  speed: 3,
  noiseMeters: 2,
  correlationSeconds: 30,
  noiseModel: 'markov',
  accuracy: 8,
  intervalSeconds: 1,
  spikeProbability: 0.005,
  maxSpikeFixCount: 1,
};

/** Returns a fix `x` metres east and `y` metres north of the origin, `seconds` into the run. */
export function createFix(x: number, y: number, seconds: number, accuracy = 5): SimulatedFix {
  const lat = ORIGIN.lat + y / METERS_PER_DEGREE;
  const lng = ORIGIN.lng + x / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat, lng, t: START_TIME + seconds * 1000, accuracy };
}

/** Returns exact 1 Hz fixes that cover `meters` northwards in `seconds`. */
export function createStraightRun({
  meters = 1000,
  seconds = 300,
  startMeters = 0,
  startSeconds = 0,
  accuracy = 5,
} = {}): SimulatedFix[] {
  return Array.from({ length: seconds + 1 }, (_, second) =>
    createFix(0, startMeters + (meters * second) / seconds, startSeconds + second, accuracy),
  );
}

/** Returns seeded uniform and normal variates. */
function createVariates(seed: number) {
  // The multiplication spreads consecutive seeds over the generator's states.
  const random = createRandom(Math.imul(seed, 0x9e3779b1));
  const getUniform = (min = 0, max = 1) => min + random() * (max - min);
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(getUniform(0, 2 * Math.PI));
  return { getUniform, getNormal };
}

type Random = ReturnType<typeof createVariates>;

interface Leg {
  meters: number;
  /** Radians per metre. */
  curvature: number;
  /** Radians turned at the end of the leg. */
  turn: number;
  stopSeconds: number;
}

function createLeg(course: RunScenario['course'], legIndex: number, { getUniform }: Random): Leg {
  const straight = { curvature: 0, turn: 0, stopSeconds: 0 };
  switch (course) {
    case 'streets':
      return {
        ...straight,
        meters: getUniform(80, 400),
        turn: (Math.floor(getUniform(-1, 2)) * Math.PI) / 2,
        stopSeconds: getUniform() < 0.25 ? getUniform(10, 60) : 0,
      };
    case 'track':
      return legIndex % 2 === 0
        ? { ...straight, meters: TRACK_STRAIGHT_METERS }
        : { ...straight, meters: TRACK_BEND_METERS, curvature: Math.PI / TRACK_BEND_METERS };
    case 'trail':
      return { ...straight, meters: getUniform(20, 80), curvature: getUniform(-0.04, 0.04) };
    case 'shuttle':
      return { ...straight, meters: 250, turn: Math.PI };
  }
}

/** Returns the true position at each tenth of a second. */
function simulatePath({ course, distanceMeters, speed }: RunScenario, random: Random): Offset[] {
  let position = { x: 0, y: 0 };
  let heading = random.getUniform(0, 2 * Math.PI);
  const path = [position];
  for (let legIndex = 0, remainingMeters = distanceMeters; remainingMeters > 0; legIndex++) {
    const leg = createLeg(course, legIndex, random);
    const meters = Math.min(leg.meters, remainingMeters);
    const stepCount = Math.ceil(
      (meters / (speed * random.getUniform(0.9, 1.1))) * STEPS_PER_SECOND,
    );
    const stepMeters = meters / stepCount;
    for (let step = 0; step < stepCount; step++) {
      heading += leg.curvature * stepMeters;
      position = {
        x: position.x + stepMeters * Math.cos(heading),
        y: position.y + stepMeters * Math.sin(heading),
      };
      path.push(position);
    }
    for (let step = 0; step < leg.stopSeconds * STEPS_PER_SECOND; step++) path.push(position);
    heading += leg.turn;
    remainingMeters -= meters;
  }
  return path;
}

/** Returns a function that yields the next error on one axis, in metres. */
export function createNoise(overrides: Partial<RunScenario>): () => number {
  const { seed, noiseMeters, correlationSeconds, intervalSeconds, noiseModel } = {
    ...DEFAULT_SCENARIO,
    ...overrides,
  };
  const { getNormal } = createVariates(seed);
  const correlation = Math.exp(-intervalSeconds / correlationSeconds);
  const smoothingWeight = noiseModel === 'smooth' ? 0.25 : 1;
  let error = noiseMeters * getNormal();
  let smoothedError = error;
  return () => {
    error = correlation * error + Math.sqrt(1 - correlation ** 2) * noiseMeters * getNormal();
    smoothedError += (error - smoothedError) * smoothingWeight;
    return smoothedError;
  };
}

/** Returns the fixes of a seeded run whose true length is `distanceMeters`. */
export function simulateRun(overrides: Partial<RunScenario> = {}): SimulatedFix[] {
  const scenario = { ...DEFAULT_SCENARIO, ...overrides };
  const random = createVariates(scenario.seed);
  const path = simulatePath(scenario, random);
  const getErrorX = createNoise({ ...scenario, seed: scenario.seed + 1e6 });
  const getErrorY = createNoise({ ...scenario, seed: scenario.seed + 2e6 });
  const stepsPerFix = scenario.intervalSeconds * STEPS_PER_SECOND;
  let spike = { x: 0, y: 0, isReported: false, endIndex: 0 };

  return Array.from({ length: Math.ceil((path.length - 1) / stepsPerFix) + 1 }, (_, index) => {
    if (random.getUniform() < scenario.spikeProbability) {
      const meters = random.getUniform(60, 160);
      const angle = random.getUniform(0, 2 * Math.PI);
      spike = {
        x: meters * Math.cos(angle),
        y: meters * Math.sin(angle),
        isReported: random.getUniform() < 0.5,
        endIndex: index + random.getUniform(0, scenario.maxSpikeFixCount),
      };
    }
    const position = path[Math.min(path.length - 1, index * stepsPerFix)] ?? { x: 0, y: 0 };
    const jump = index < spike.endIndex ? spike : { x: 0, y: 0, isReported: false };
    return createFix(
      position.x + getErrorX() + jump.x,
      position.y + getErrorY() + jump.y,
      index * scenario.intervalSeconds,
      jump.isReported ? 65 : scenario.accuracy * random.getUniform(0.8, 1.2),
    );
  });
}
