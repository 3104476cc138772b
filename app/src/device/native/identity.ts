import { nativeApplicationVersion } from 'expo-application';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { Identity } from '../identity';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const identity: Identity = {
  // The name that the owner gave the device often contains their own, so the model is used.
  deviceName: modelName || (platform === 'ios' ? 'iPhone' : 'Android phone'),
  platform,
  appVersion: nativeApplicationVersion ?? 'unknown',
};
