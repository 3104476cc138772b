import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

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

describe('the generated native projects', () => {
  let manifest;
  let resources;
  let strings;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', PRIVACY_POLICY_URL: 'https://example.com/privacy' },
    });
    const { android, ios } = JSON.parse(output)._internal.modResults;
    manifest = android.manifest.manifest;
    resources = android;
    strings = android.strings.resources.string;
    infoPlist = ios.infoPlist;
  });

  const getName = (element) => element.$['android:name'];
  const filterByAction = (elements, actionName) =>
    elements.filter((element) =>
      element['intent-filter'].some(({ action }) => action.map(getName).includes(actionName)),
    );

  it('open only the rationale from Health Connect up to Android 13', () => {
    const activities = filterByAction(
      manifest.application[0].activity,
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    );

    expect(activities.map(getName)).toEqual(['.PermissionsRationaleActivity']);
  });

  it('open only the rationale from Health Connect from Android 14', () => {
    const aliases = filterByAction(
      manifest.application[0]['activity-alias'],
      'android.intent.action.VIEW_PERMISSION_USAGE',
    );

    expect(aliases).toMatchObject([
      { $: { 'android:targetActivity': '.PermissionsRationaleActivity' } },
    ]);
  });

  it('define every string that the rationale reads', () => {
    const sourcePath = path.join(__dirname, '../plugins/PermissionsRationaleActivity.kt');
    const usedNames = readFileSync(sourcePath, 'utf8').match(/(?<=\(R\.string\.)\w+/g);

    expect(strings.map(({ $ }) => $.name)).toEqual(expect.arrayContaining(usedNames));
  });

  it('link the rationale to PRIVACY_POLICY_URL', () => {
    expect(strings.find(({ $ }) => $.name === 'privacy_policy_url')._).toBe(
      'https://example.com/privacy',
    );
  });

  it('run in the background on iOS only for a run and its spoken splits', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('request only the Android permissions that a feature uses', () => {
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(requested.map(getName).sort()).toEqual(
      [
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        'health.READ_STEPS',
      ].map((name) => `android.permission.${name}`),
    );
  });

  it("give Android's own controls the accent colours of global.css", () => {
    const css = readFileSync(path.join(__dirname, '../global.css'), 'utf8');
    const themeColors = [resources.colors, resources.colorsNight].map((file) =>
      file.resources.color.find(({ $ }) => $.name === 'colorAccent')._.toLowerCase(),
    );

    expect(themeColors).toEqual(css.match(/(?<= --accent: )#\w+/g));
  });
});
