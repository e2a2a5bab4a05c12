import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { generateNativeProjects } from './generateNativeProjects';

const CHINESE_SCRIPTS = ['Hans', 'Hant'];

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'inkshore-prebuild-'));
  generateNativeProjects(projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readManifest(sourceSet: string) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

async function readRequestedPermissions(sourceSet: string) {
  const { manifest } = await readManifest(sourceSet);
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main')).$;
}

describe('the Android project', () => {
  test('requests no permission in a release build', async () => {
    expect(await readRequestedPermissions('main')).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('requests INTERNET in a %s build', async (buildType) => {
    expect(await readRequestedPermissions(buildType)).toContain('android.permission.INTERNET');
  });

  test('disables over-the-air updates', async () => {
    const updatesEnabled = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest('main'),
      'expo.modules.updates.ENABLED',
    );

    expect(updatesEnabled).toBe('false');
  });

  test('breaks lines by glyph advances', () => {
    expect(readGeneratedFile('android/app/src/main/res/values/styles.xml')).toMatch(
      /"android:useBoundsForWidth"[^>]*>false</,
    );
  });

  test('disables backup', async () => {
    expect(await readApplicationAttributes()).toHaveProperty('android:allowBackup', 'false');
  });

  test('references the data extraction rules', async () => {
    expect(await readApplicationAttributes()).toHaveProperty(
      'android:dataExtractionRules',
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes filesDir from %s', async (transport) => {
    const rules = await XML.parseXMLAsync(
      readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );

    expect(rules).toHaveProperty(
      ['data-extraction-rules', transport, 0, 'exclude'],
      expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]),
    );
  });

  test.each(CHINESE_SCRIPTS)('has the display name 诗岸 in zh-%s', (script) => {
    const strings = readGeneratedFile(`android/app/src/main/res/values-b+zh+${script}/strings.xml`);

    expect(strings).toContain('<string name="app_name">"诗岸"</string>');
  });
});

describe('the iOS project', () => {
  test('declares no usage description', () => {
    expect(readGeneratedFile('ios/Inkshore/Info.plist')).not.toContain('UsageDescription');
  });

  test('declares no background mode', () => {
    expect(readGeneratedFile('ios/Inkshore/Info.plist')).not.toContain('UIBackgroundModes');
  });

  test('disables over-the-air updates', () => {
    const expoPlist = readGeneratedFile('ios/Inkshore/Supporting/Expo.plist');

    expect(expoPlist).toMatch(/<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
  });

  test('writes a source map, which keeps debug tables out of the bundle', () => {
    expect(readGeneratedFile('ios/Inkshore.xcodeproj/project.pbxproj')).toContain(
      'SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map";',
    );
  });

  test('excludes Documents/SQLite from iCloud backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Inkshore/AppDelegate.swift')).toMatch(
      /documentsDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test.each(CHINESE_SCRIPTS)('has the display name 诗岸 in zh-%s', (script) => {
    const strings = readGeneratedFile(
      `ios/Inkshore/Supporting/zh-${script}.lproj/InfoPlist.strings`,
    );

    expect(strings).toContain('CFBundleDisplayName = "诗岸";');
  });
});
