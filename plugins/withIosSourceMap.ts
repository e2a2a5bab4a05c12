import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

/**
 * Writes ios/main.jsbundle.map in release builds. Without a source map, Hermes keeps its debug
 * tables in the bundle. Android release builds write one by default.
 */
export default function withIosSourceMap(config: ExpoConfig): ExpoConfig {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
}
