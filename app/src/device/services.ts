import type { ComponentType } from 'react';
import type { AppState } from './app-state';
import type { Authenticator } from './authenticator';
import type { Clipboard } from './clipboard';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Identity } from './identity';
import type { KeepAwake } from './keep-awake';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Location } from './location';
import type { MapViewProps } from './map';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PulseCamera } from './pulse-camera';
import type { Random } from './random';
import type { SecureStore } from './secure-store';
import type { Speech } from './speech';
import type { Steps } from './steps';
import type { DeviceStorage } from './storage';
import type { SwitcherCover } from './switcher-cover';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface DeviceServices {
  appState: AppState;
  authenticator: Authenticator;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
  haptics: Haptics;
  identity: Identity;
  keepAwake: KeepAwake;
  links: Links;
  locale: Locale;
  location: Location;
  MapView: ComponentType<MapViewProps>;
  network: Network;
  notifications: Notifications;
  pulseCamera: PulseCamera;
  random: Random;
  secureStore: SecureStore;
  speech: Speech;
  steps: Steps;
  storage: DeviceStorage;
  switcherCover: SwitcherCover;
}
