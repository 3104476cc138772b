import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { DeviceServices } from '@/device/services';
import { parseConfig } from '@/services/config';
import { appState } from './device/app-state';
import { authenticator } from './device/authenticator';
import { checkout } from './device/checkout';
import { clipboard } from './device/clipboard';
import { crashReporter } from './device/crash-reporter';
import { DateTimePicker } from './device/date-time-picker';
import { files } from './device/files';
import { haptics } from './device/haptics';
import { identity } from './device/identity';
import { keepAwake } from './device/keep-awake';
import { links } from './device/links';
import { locale } from './device/locale';
import { location } from './device/location';
import { MapView } from './device/map';
import { network } from './device/network';
import { notifications } from './device/notifications';
import { PdfView } from './device/pdf-view';
import { pulseCamera } from './device/pulse-camera';
import { random } from './device/random';
import { secureStore } from './device/secure-store';
import { sockets } from './device/sockets';
import { speech } from './device/speech';
import { steps } from './device/steps';
import { storage } from './device/storage';
import { switcherCover } from './device/switcher-cover';
import './double-click';
import './font-scale';
import './preview.css';
import './text-input-state';

const device: DeviceServices = {
  appState,
  authenticator,
  checkout,
  clipboard,
  crashReporter,
  DateTimePicker,
  files,
  haptics,
  identity,
  keepAwake,
  links,
  locale,
  location,
  MapView,
  network,
  notifications,
  PdfView,
  pulseCamera,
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
    helpLineName: 'Support line',
    // A number that is reserved for fiction.
    helpLinePhone: '+1 202 555 0142',
  },
  { allowsCleartext: true },
);

registerRootComponent(() => <App device={device} config={config} />);
