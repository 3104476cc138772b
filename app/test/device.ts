import type { AuthenticationResult } from '@/device/authenticator';
import type { DeviceServices } from '@/device/services';
import { OutlineMap } from '@/device/map-drawing/OutlineMap';
import { createEmitter } from '@/lib/events/emitter';
import { TestDateTimePicker } from './date-time-picker';
import { createTestKeepAwake } from './keep-awake';
import { createMemoryDevice } from './memory-device';
import { createTestPulseCamera } from './pulse-camera';
import { createTestSteps } from './steps';

function createTestLinks() {
  return {
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribe: createEmitter<string>().subscribe,
    openUrl: jest.fn(async (_url: string) => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}

/** In-memory DeviceServices, with controls such as `network.setConnected` and `appState.setState`. */
export function createTestDevice<Overrides extends Partial<DeviceServices> = object>(
  overrides?: Overrides,
) {
  const device = {
    ...createMemoryDevice(),
    authenticator: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async (): Promise<AuthenticationResult> => 'success'),
    },
    checkout: {
      returnUrl: 'dayleaf://payment',
      openPage: jest.fn(async (_url: string) => undefined),
    },
    clipboard: { copyText: jest.fn(async (_text: string) => undefined) },
    DateTimePicker: TestDateTimePicker,
    haptics: { play: jest.fn() },
    keepAwake: createTestKeepAwake(),
    links: createTestLinks(),
    locale: {
      uses24HourClock: () => true,
      getDefaultUnits: () => 'metric' as const,
      getTimeZone: () => 'UTC',
    },
    MapView: OutlineMap,
    PdfView: () => null,
    pulseCamera: createTestPulseCamera(),
    steps: createTestSteps(),
    switcherCover: { blocksScreenshots: false, setEnabled: jest.fn(async () => undefined) },
  } satisfies DeviceServices;
  return Object.assign(device, overrides);
}

export type TestDevice = ReturnType<typeof createTestDevice<object>>;
