import { millisecondsInHour } from 'date-fns/constants';

import type { StepAccess, Steps } from '@/device/steps';

const SCENARIO_KEY = 'dev.steps';
const LIVE_INTERVAL_MS = 1000;
const STEPS_BY_WEEKDAY = [11_420, 7180, 9360, 5240, 8870, 6690, 12_950];

/** The access of the history and of the live counter, by the value of SCENARIO_KEY in localStorage. */
const SCENARIOS: Record<string, [history: StepAccess, live: StepAccess]> = {
  partial: ['unavailable', 'granted'],
  denied: ['denied', 'denied'],
  unavailable: ['unavailable', 'unavailable'],
};

function getScenario(): [history: StepAccess, live: StepAccess] {
  return SCENARIOS[localStorage.getItem(SCENARIO_KEY) ?? ''] ?? ['granted', 'unavailable'];
}

function createSource(index: 0 | 1) {
  const getAccess = async () => getScenario()[index];
  return { getAccess, requestAccess: getAccess };
}

export const steps: Steps = {
  history: {
    ...createSource(0),
    async readCount(start) {
      const hours = (Date.now() - start.getTime()) / millisecondsInHour;
      const dayFraction = Math.min(1, 0.05 + hours / 24);
      return Math.round((STEPS_BY_WEEKDAY[start.getDay()] ?? 0) * dayFraction);
    },
  },
  live: {
    ...createSource(1),
    subscribe(listener) {
      const timer = setInterval(() => listener(2), LIVE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  },
  openSettings: async () => localStorage.removeItem(SCENARIO_KEY),
};
