import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import appConfig from '../../app.json';

async function readLibraryPermissions() {
  const manifestPaths = readdirSync('node_modules', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.name === 'AndroidManifest.xml')
    .map((entry) => path.join(entry.parentPath, entry.name));

  const declarations = [];
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const elements = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];
    for (const element of elements) {
      declarations.push({ manifestPath, permission: element.$['android:name'] });
    }
  }
  return declarations;
}

test('blocks every permission that an installed library declares', async () => {
  const { blockedPermissions } = appConfig.expo.android;

  const declarations = await readLibraryPermissions();

  expect(declarations).not.toEqual([]);
  expect(declarations.filter(({ permission }) => !blockedPermissions.includes(permission))).toEqual(
    [],
  );
});

// The backup exclusions in plugins/ depend on these default directories.
describe('expo-sqlite', () => {
  test('stores databases under filesDir on Android', () => {
    const source = readFileSync(
      'node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      'utf8',
    );

    expect(source).toMatch(/"defaultDatabaseDirectory"\) {\s*context\.filesDir/);
  });

  test('stores databases in Documents/SQLite on iOS', () => {
    const source = readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8');

    expect(source).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
});
