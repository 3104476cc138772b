import type { Location, LocationAccess } from '@/device/location';
import type { Fix } from '@/lib/run/fix';
import { interpolateNumber } from '@/lib/run/geometry';
import { BLOCK_METERS, getGridCoordinate } from './street-grid';

/** A LocationAccess. It starts as `undetermined`. */
const ACCESS_KEY = 'dev.location.access';
/** The LocationAccess that the permission prompt yields; `granted` by default. */
const ANSWER_KEY = 'dev.location.answer';
/** The runner's speed in metres per second; 0 stands still. */
const SPEED_KEY = 'dev.location.speed';
/** In metres; above 30 no fix counts. */
const ACCURACY_KEY = 'dev.location.accuracy';
/** The runner's progress along the loop, which outlives a reload. */
const METERS_KEY = 'dev.location.meters';

const FIX_INTERVAL_MS = 1000;
const DEFAULT_SPEED = 3;
const DEFAULT_ACCURACY_METERS = 5;

/** Columns and rows of the street grid. */
const LOOP_CORNERS = [
  [0, 0],
  [0, 2],
  [2, 2],
  [2, 4],
  [4, 4],
  [4, 1],
  [3, 1],
  [3, -1],
  [1, -1],
  [1, 0],
  [0, 0],
] as const;

const LOOP_LEGS = LOOP_CORNERS.slice(1).map((to, index) => {
  const from = LOOP_CORNERS[index] ?? to;
  return { from, to, meters: BLOCK_METERS * Math.hypot(to[0] - from[0], to[1] - from[1]) };
});
const LOOP_METERS = LOOP_LEGS.reduce((sum, { meters }) => sum + meters, 0);

const readNumber = (key: string, fallback: number) => Number(localStorage.getItem(key) ?? fallback);
const getAccess = () => (localStorage.getItem(ACCESS_KEY) ?? 'undetermined') as LocationAccess;

function createFix(t: number): Fix {
  const accuracy = readNumber(ACCURACY_KEY, DEFAULT_ACCURACY_METERS);
  let remainingMeters = readNumber(METERS_KEY, 0) % LOOP_METERS;
  for (const { from, to, meters } of LOOP_LEGS) {
    if (remainingMeters <= meters) {
      const column = interpolateNumber(from[0], to[0], remainingMeters / meters);
      const row = interpolateNumber(from[1], to[1], remainingMeters / meters);
      return { ...getGridCoordinate(column, row), t, accuracy, alt: 34 + 4 * row };
    }
    remainingMeters -= meters;
  }
  throw new RangeError(`${METERS_KEY} must be a number`);
}

let receiveFixes: ((fixes: Fix[]) => Promise<void>) | undefined;
let updateInterval: ReturnType<typeof setInterval> | undefined;

/** Replays a loop through the stand-in map's streets. The runner moves only while updates run. */
export const location: Location = {
  getAccess: async () => getAccess(),
  async requestAccess() {
    localStorage.setItem(ACCESS_KEY, localStorage.getItem(ANSWER_KEY) ?? 'granted');
    return getAccess();
  },
  openServicesSettings: async () => console.info('A phone opens its location settings here.'),
  watchPosition(listener) {
    const interval = setInterval(() => listener(createFix(Date.now())), FIX_INTERVAL_MS);
    return () => clearInterval(interval);
  },
  defineTask(receiver) {
    receiveFixes = receiver;
  },
  async startUpdates() {
    if (getAccess() !== 'granted') throw new Error(`Location access is ${getAccess()}`);
    let fixTime = Date.now();
    // A batch holds every fix that is due, so a test can advance the clock by minutes at once.
    updateInterval ??= setInterval(() => {
      const fixes: Fix[] = [];
      for (; fixTime <= Date.now(); fixTime += FIX_INTERVAL_MS) {
        fixes.push(createFix(fixTime));
        const meters = readNumber(METERS_KEY, 0) + readNumber(SPEED_KEY, DEFAULT_SPEED);
        localStorage.setItem(METERS_KEY, String(meters));
      }
      void receiveFixes?.(fixes);
    }, FIX_INTERVAL_MS);
  },
  async stopUpdates() {
    clearInterval(updateInterval);
    updateInterval = undefined;
  },
};
