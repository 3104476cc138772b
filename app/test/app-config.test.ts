import config from '../app.config';

const getPluginOptions = (name) => config.plugins.find((plugin) => plugin[0] === name)[1];

it('keeps the store and the keychain out of Android backups', () => {
  expect(config.android.allowBackup).toBe(false);
  expect(getPluginOptions('expo-secure-store').configureAndroidBackup).toBe(true);
});

it('refuses cleartext HTTP on both platforms', () => {
  expect(getPluginOptions('expo-build-properties').android.usesCleartextTraffic).toBe(false);
  expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('describes Face ID, without which iOS asks only for the passcode', () => {
  expect(getPluginOptions('expo-local-authentication').faceIDPermission).toContain('Face ID');
});
