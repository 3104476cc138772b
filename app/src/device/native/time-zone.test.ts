import { millisecondsInDay } from 'date-fns/constants';
import { appState } from './app-state';
import { watchTimeZone } from './time-zone';

jest.mock('./app-state', () => ({ appState: { subscribe: jest.fn() } }));

const CACHE_SIZE = 32;
const PERIOD_MS = 19 * millisecondsInDay;

/** Models Hermes's LocalTimeOffsetCache, which reads the system's offset only on a miss. */
function simulateOffsetCache(system) {
  let cachedOffset = system.offset;
  let cachedPeriods = [];
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    const period = Math.floor(this.getTime() / PERIOD_MS);
    if (!cachedPeriods.includes(period)) cachedOffset = system.offset;
    cachedPeriods = [period, ...cachedPeriods.filter((other) => other !== period)];
    cachedPeriods.splice(CACHE_SIZE);
    return cachedOffset;
  });
}

afterEach(() => jest.restoreAllMocks());

it('reads the new UTC offset on the first foreground after travel', () => {
  const system = { offset: 300 };
  simulateOffsetCache(system);
  watchTimeZone();
  const [reportState] = appState.subscribe.mock.lastCall;
  reportState('active');
  new Date().getTimezoneOffset();

  system.offset = -540;
  reportState('active');

  expect(new Date().getTimezoneOffset()).toBe(-540);
});
