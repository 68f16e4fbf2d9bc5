import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/**
 * Tints Android's date and time dialogs and text cursors, which are teal by default. The date
 * picker's own plugin is not used, because it forces a light theme on its dialogs.
 */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, accent) => {
  const withLight = withAndroidColors(config, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: accent.light,
    }),
  }));
  const withDark = withAndroidColorsNight(withLight, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: accent.dark,
    }),
  }));
  return withAndroidStyles(withDark, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAndroidAccentColor;
