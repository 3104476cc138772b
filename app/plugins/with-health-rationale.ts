import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'PermissionsRationaleActivity';

const RATIONALE_PARAGRAPHS = [
  'Dayleaf reads your daily step count from Health Connect, and nothing else. It shows your steps against your goal, in your trends and beside your moods. It writes nothing to Health Connect.',
  'The daily totals are saved to your account on our server, so that they reach your other phones. They are never sold or used for advertising, and no employer can see them. A health professional sees them only in a summary that you send.',
  'To stop, turn off Count steps in Movement or remove the permission in Health Connect. To export or erase your steps, open You, then Privacy.',
];

const RATIONALE_ACTIVITY = {
  $: { 'android:name': `.${ACTIVITY_NAME}`, 'android:exported': 'true' as const },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

// Android 14 and later opens the rationale through this alias.
const RATIONALE_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

interface HealthRationaleOptions {
  /** The policy that the Play listing names. Without it, the rationale has no link. */
  privacyPolicyUrl?: string;
}

/** Replaces any element of the same name, because prebuild also runs on an existing project. */
function setElement<Element extends { $?: { 'android:name'?: string } }>(
  elements: Element[] = [],
  element: Element,
): Element[] {
  const name = element.$?.['android:name'];
  return [...elements.filter(({ $ }) => $?.['android:name'] !== name), element];
}

const withRationaleManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = setElement(application.activity, RATIONALE_ACTIVITY);
    application['activity-alias'] = setElement(application['activity-alias'], RATIONALE_ALIAS);
    return modConfig;
  });

const withRationaleStrings: ConfigPlugin<HealthRationaleOptions> = (config, options) =>
  withStringsXml(config, (modConfig) => {
    const strings = {
      health_rationale_title: 'How Dayleaf uses your steps',
      health_rationale_message: RATIONALE_PARAGRAPHS.join('\n\n'),
      privacy_policy_label: 'Privacy policy',
      privacy_policy_url: options.privacyPolicyUrl ?? '',
    };
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

/** Copies the activity into the app's package, which depends on APP_ID and holds the `R` class. */
const withRationaleSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const packageName = AndroidConfig.Package.getPackage(modConfig);
      if (!packageName) throw new Error('android.package must be set');
      const fileName = `${ACTIVITY_NAME}.kt`;
      const source = await readFile(path.join(projectRoot, 'plugins', fileName), 'utf8');
      await writeFile(
        path.join(platformProjectRoot, 'app/src/main/java', ...packageName.split('.'), fileName),
        `package ${packageName}\n\n${source}`,
      );
      return modConfig;
    },
  ]);

/**
 * Answers Health Connect's privacy policy link. It replaces the plugin of
 * react-native-health-connect, whose only effect is to send that link to MainActivity.
 */
const withHealthRationale: ConfigPlugin<HealthRationaleOptions> = (config, options) =>
  withPlugins(config, [
    withRationaleManifest,
    [withRationaleStrings, options],
    withRationaleSource,
  ]);

export default withHealthRationale;
