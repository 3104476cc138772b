import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { appState } from '@/device/native/app-state';
import { authenticator } from '@/device/native/authenticator';
import { checkout } from '@/device/native/checkout';
import { clipboard } from '@/device/native/clipboard';
import { createCrashReporter } from '@/device/native/crash-reporter';
import { DateTimePicker } from '@/device/native/date-time-picker';
import { files } from '@/device/native/files';
import { haptics } from '@/device/native/haptics';
import { identity } from '@/device/native/identity';
import { keepAwake } from '@/device/native/keep-awake';
import { links } from '@/device/native/links';
import { locale } from '@/device/native/locale';
import { location } from '@/device/native/location';
import { selectMapView } from '@/device/native/map';
import { network } from '@/device/native/network';
import { notifications } from '@/device/native/notifications';
import { PdfView } from '@/device/native/pdf-view';
import { createPulseCamera } from '@/device/native/pulse-camera';
import { random } from '@/device/native/random';
import { secureStore } from '@/device/native/secure-store';
import { sockets } from '@/device/native/sockets';
import { speech } from '@/device/native/speech';
import { steps } from '@/device/native/steps';
import { storage } from '@/device/native/storage';
import { switcherCover } from '@/device/native/switcher-cover';
import { watchTimeZone } from '@/device/native/time-zone';
import type { DeviceServices } from '@/device/services';
import { parseConfig } from '@/services/config';
import { ensureRunRecorder } from '@/services/run/run-recorder';

const device: DeviceServices = {
  appState,
  authenticator,
  checkout,
  clipboard,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  DateTimePicker,
  files,
  haptics,
  identity,
  keepAwake,
  links,
  locale,
  location,
  MapView: selectMapView(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  network,
  notifications,
  PdfView,
  pulseCamera: createPulseCamera(),
  random,
  secureStore,
  sockets,
  speech,
  steps,
  storage,
  switcherCover,
};

const config = parseConfig(
  {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    helpLineName: process.env.EXPO_PUBLIC_HELP_LINE_NAME,
    helpLinePhone: process.env.EXPO_PUBLIC_HELP_LINE_PHONE,
  },
  { allowsCleartext: __DEV__ },
);

watchTimeZone();

// The system can start the app for a batch of fixes alone, and then renders nothing.
ensureRunRecorder(device);

// App hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { device, config }));
