import { Platform } from 'react-native';
import { switcherCover } from './switcher-cover';

const mockCalls = [];
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async () => mockCalls.push('blur on'),
  disableAppSwitcherProtectionAsync: async () => mockCalls.push('blur off'),
  preventScreenCaptureAsync: async () => mockCalls.push('secure flag on'),
  allowScreenCaptureAsync: async () => mockCalls.push('secure flag off'),
}));

const EXPECTED_CALLS = {
  ios: ['blur on', 'blur off'],
  android: ['secure flag on', 'secure flag off'],
};

it("uses the platform's own protection", async () => {
  await switcherCover.setEnabled(true);
  await switcherCover.setEnabled(false);

  expect(mockCalls).toEqual(EXPECTED_CALLS[Platform.OS]);
});
