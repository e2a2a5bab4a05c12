import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles } from 'expo/config-plugins';

/**
 * React Native measures text by glyph advances, but from Android 15 a text view breaks lines by
 * glyph bounds. A last letter that overhangs its advance, as in `shuǐ`, then wraps and is clipped.
 */
export default function withAndroidAdvanceWidth(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return modConfig;
  });
}
