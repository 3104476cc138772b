import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.dayleaf';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const LIGHT_BACKGROUND = '#F3F5F2';
const DARK_BACKGROUND = '#070908';
const LIGHT_ACCENT = '#0A7550';
const DARK_ACCENT = '#43D69B';
const LOCATION_PURPOSE =
  'Dayleaf uses your location to map a run and measure its distance and pace, and at no other time.';

// expo-notifications depends on ShortcutBadger, which declares these to set a launcher badge count.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// The host of the server's PUBLIC_URL. Both platforms verify app links over HTTPS only.
const publicUrl = process.env.PUBLIC_URL ?? process.env.EXPO_PUBLIC_API_URL;
const linkHosts = publicUrl?.startsWith('https://') ? [new URL(publicUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Dayleaf',
  slug: 'dayleaf',
  version: '1.2.0',
  scheme: 'dayleaf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      // Spoken splits with the screen locked. The expo-location plugin adds the `location` mode.
      UIBackgroundModes: ['audio'],
      // Local networking lets a development build reach `npm run dev -- --lan` over HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    // Without it, Android has no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // expo-task-manager schedules persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
    permissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, expo-notifications always uses inexact alarms.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_STEPS',
    ],
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers its callback at start-up.
    blockedPermissions: [
      // expo-network declares it to read the IP address. NetInfo checks for it before each use.
      'android.permission.ACCESS_WIFI_STATE',
      // react-native-blob-util declares it for downloads, which expo-file-system makes instead.
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      // expo-screen-capture declares it for screenshot detection, which the app does not use.
      'android.permission.READ_MEDIA_IMAGES',
      // Files come from the system picker and go to the share sheet, which need no permission.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Heart-rate scans are muted.
      'android.permission.RECORD_AUDIO',
      // Expo's template declares it for development overlays.
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-application's install referrer library declares it, for advertising attribution.
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...BADGE_PERMISSIONS,
    ],
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/sign-in' }],
    })),
  },
  plugins: [
    // The debug manifest overrides usesCleartextTraffic, so development builds still reach Metro.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Dayleaf uses the camera to estimate your heart rate from your fingertip. The recording stays on your phone and is deleted after each scan.',
        // iOS needs the text because expo-camera can apply `mode` before `mute`.
        microphonePermission:
          'Dayleaf records no sound. Heart-rate scans work without the microphone.',
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // Never requested, but the App Store requires a text for each API that expo-location links.
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Dayleaf uses Face ID to unlock the app when you turn on the app lock.' },
    ],
    ['expo-notifications', { icon: './assets/adaptive-icon-foreground.png', color: LIGHT_ACCENT }],
    ['expo-secure-store', { configureAndroidBackup: true }],
    [
      'expo-sensors',
      { motionPermission: 'Dayleaf reads your step count to show it against your daily goal.' },
    ],
    ['./plugins/with-health-rationale.ts', { privacyPolicyUrl: process.env.PRIVACY_POLICY_URL }],
    ['./plugins/with-accent-color.ts', { light: LIGHT_ACCENT, dark: DARK_ACCENT }],
    './plugins/without-background-fetch.ts',
    '@config-plugins/react-native-pdf',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
