import { openSettings } from 'expo-linking';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { StepAccess, StepHistory, Steps, StepSource } from '../steps';

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;

async function resolvePedometerAccess(
  readPermission: () => Promise<{ granted: boolean }>,
): Promise<StepAccess> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  return (await readPermission()).granted ? 'granted' : 'denied';
}

async function resolveHealthConnectAccess(
  listPermissions: () => Promise<{ accessType: string; recordType: string }[]>,
): Promise<StepAccess> {
  const isInstalled = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (!isInstalled || !(await initialize())) return 'unavailable';
  const isGranted = (await listPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
  return isGranted ? 'granted' : 'denied';
}

const pedometer: StepSource = {
  getAccess: () => resolvePedometerAccess(Pedometer.getPermissionsAsync),
  requestAccess: () => resolvePedometerAccess(Pedometer.requestPermissionsAsync),
};

const healthConnect: StepHistory = {
  getAccess: () => resolveHealthConnectAccess(getGrantedPermissions),
  requestAccess: () => resolveHealthConnectAccess(() => requestPermission([READ_STEPS])),
  async readCount(start, end) {
    const { COUNT_TOTAL, dataOrigins } = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: start.toISOString(),
        endTime: end.toISOString(),
      },
    });
    // The library reports a missing total as 0.
    return COUNT_TOTAL === 0 && dataOrigins.length === 0 ? null : COUNT_TOTAL;
  },
};

const androidSteps: Steps = {
  history: healthConnect,
  live: {
    ...pedometer,
    subscribe(listener) {
      // The count is cumulative, and its first value is 1 although no step has been taken.
      let previousTotal = 1;
      const subscription = Pedometer.watchStepCount(({ steps: total }) => {
        if (total > previousTotal) listener(total - previousTotal);
        previousTotal = total;
      });
      return () => subscription.remove();
    },
  },
  async openSettings() {
    if ((await healthConnect.getAccess()) === 'denied') openHealthConnectSettings();
    else await openSettings();
  },
};

// The iOS pedometer keeps its own history, so it needs no fallback.
const iosSteps: Steps = {
  history: {
    ...pedometer,
    readCount: async (start, end) => (await Pedometer.getStepCountAsync(start, end)).steps,
  },
  live: {
    getAccess: async () => 'unavailable',
    requestAccess: async () => 'unavailable',
    subscribe: () => () => undefined,
  },
  openSettings,
};

export const steps = Platform.OS === 'ios' ? iosSteps : androidSteps;
