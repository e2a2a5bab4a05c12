// Starts two Expo dev servers: the phone app (index.ts) and the browser preview (dev/index.tsx).
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function startExpo(cliArguments: string[], stdio: StdioOptions, isHeadless: boolean): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...cliArguments], {
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode skips the QR code and the React Native DevTools download.
      EXPO_UNSTABLE_HEADLESS: isHeadless ? '1' : '0',
      ...process.env,
    },
  });
}

// Expo prints the QR code only when stdout is a TTY, so the phone server inherits the terminal.
const phoneServer = startExpo(process.argv.slice(2), 'inherit', !process.stdout.isTTY);
const previewServer = startExpo(
  ['dev', '--localhost', '--port', PREVIEW_PORT],
  ['ignore', 'pipe', 'inherit'],
  true,
);
previewServer.stdout?.pipe(process.stdout);
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

function stopServers(): void {
  phoneServer.kill();
  previewServer.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopServers);
for (const server of [phoneServer, previewServer]) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
