import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function addInternetPermission(manifestPath: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
}

/**
 * Lets debug builds connect to Metro. `android.blockedPermissions` removes INTERNET in the main
 * manifest; the manifest of a build type has a higher merge priority.
 */
export default function withDebugInternetPermission(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
}
