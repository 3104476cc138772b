import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { SwitcherCover } from '../switcher-cover';

const MAX_BLUR_INTENSITY = 1;

const iosCover: SwitcherCover = {
  blocksScreenshots: false,
  setEnabled: (isEnabled) =>
    isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync(),
};

const androidCover: SwitcherCover = {
  blocksScreenshots: true,
  setEnabled: (isEnabled) => (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};

export const switcherCover = Platform.OS === 'ios' ? iosCover : androidCover;
