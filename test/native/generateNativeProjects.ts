import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins'];
const ICON_DIRECTORY = 'assets/icons';

/** Resizing the real icons takes most of the duration of a prebuild. */
function writeSinglePixelIcons(outputDirectory: string): void {
  const pngBuffer = createCanvas(1, 1).toBuffer('image/png');
  mkdirSync(outputDirectory, { recursive: true });
  for (const fileName of readdirSync(ICON_DIRECTORY)) {
    writeFileSync(path.join(outputDirectory, fileName), pngBuffer);
  }
}

/** Copies the app configuration to `outputDirectory` and runs `expo prebuild` there. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  writeSinglePixelIcons(path.join(outputDirectory, ICON_DIRECTORY));

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'pipe',
  });
}
