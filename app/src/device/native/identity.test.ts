import { Platform } from 'react-native';
import { identity } from './identity';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.0' }));
jest.mock('expo-device', () => ({ modelName: 'Model 9', deviceName: "Owner's phone" }));

it("names the device by its model, not by its owner's label", () => {
  expect(identity).toEqual({ deviceName: 'Model 9', platform: Platform.OS, appVersion: '1.2.0' });
});
