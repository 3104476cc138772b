import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

interface AccentColorOptions {
  light: string;
  dark: string;
}

const withLightColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  });

const withDarkColor: ConfigPlugin<string> = (config, value) =>
  withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
    return modConfig;
  });

const withThemeItem: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });

/** Colours Android's date and time dialogs, text cursors and selection handles, by default teal. */
const withAccentColor: ConfigPlugin<AccentColorOptions> = (config, { light, dark }) =>
  withPlugins(config, [[withLightColor, light], [withDarkColor, dark], withThemeItem]);

export default withAccentColor;
