import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode, but the app's only task needs `location`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
