import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

// The native modules that jest-expo does not mock. It does mock Expo Go's, which a build lacks.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-network/build/ExpoNetwork', () => ({
  addListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async () => null,
}));
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));
jest.mock('expo-video/build/NativeVideoModule', () => ({ VideoPlayer: class {} }));
jest.mock('react-native-blob-util', () => ({}));
// Under Jest the library reports that every instance exists.
jest.mock('react-native-mmkv', () => ({
  ...jest.requireActual('react-native-mmkv'),
  existsMMKV: () => false,
}));
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const { get } = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return { get, getEnforcing: (name) => get(name) ?? {} };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// React Native transforms its components on first use, which is slow without Jest's cache.
jest.setTimeout(60_000);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
require('../index');

it('reaches the sign-in screen on a first launch', async () => {
  jest.useFakeTimers();
  const [, getRootComponent] = registerComponent.mock.lastCall;

  render(createElement(getRootComponent()));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});
