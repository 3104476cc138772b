import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createSerialQueue } from '@/lib/events/serial-queue';
import type { Fix } from '@/lib/run/fix';
import type { Location, LocationAccess } from '../location';

const TASK_NAME = 'run-location';

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: ExpoLocation.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: ExpoLocation.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  // iOS would pause at a long stop, and resume only when the app is opened.
  pausesUpdatesAutomatically: false,
  // The service lets Android deliver fixes in the background with while-in-use permission.
  foregroundService: {
    notificationTitle: 'Recording your run',
    notificationBody: 'Open Dayleaf to pause or stop.',
    killServiceOnDestroy: false,
  },
};

function toFix({ coords, timestamp }: ExpoLocation.LocationObject): Fix {
  // Without an altitude, iOS reports a negative accuracy and Android reports 0 or none.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracy: coords.accuracy,
    alt: hasAltitude ? coords.altitude : null,
  };
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports every app as denied while location is off.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'services_off';
  const { status, canAskAgain, ios, android } = await ExpoLocation.getForegroundPermissionsAsync();
  if (status === ExpoLocation.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === ExpoLocation.PermissionStatus.DENIED) return canAskAgain ? 'denied' : 'blocked';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Runs starts and stops one at a time, so that a slow stop cannot end a later start. */
const runTransition = createSerialQueue();

export const location: Location = {
  getAccess,
  async requestAccess() {
    await ExpoLocation.requestForegroundPermissionsAsync();
    return getAccess();
  },
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  watchPosition(listener) {
    // A watch that cannot start yields no fix, which the caller shows as a missing signal.
    const subscription = ExpoLocation.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toFix(position)),
    ).catch(() => null);
    return () => void subscription.then((watch) => watch?.remove());
  },
  defineTask(receiveFixes) {
    defineTask<{ locations: ExpoLocation.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
      // iOS reports a temporary loss of signal as an error without data.
      if (data?.locations) await receiveFixes(data.locations.map(toFix));
    });
  },
  startUpdates: () =>
    runTransition(async () => {
      // With location off, Android reports success and then never delivers a fix.
      const access = await getAccess();
      if (access !== 'granted') throw new Error(`Location access must be granted, got ${access}`);
      await ExpoLocation.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
    }),
  stopUpdates: () =>
    runTransition(async () => {
      // Stopping a task that is not registered rejects.
      if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
      }
    }),
};
