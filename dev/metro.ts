import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import type { Environment } from '../server/src/settings/settings.ts';
import { PORTS } from './network.ts';
import { resolveProjectPath } from './paths.ts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const START_ARGUMENTS = [EXPO_CLI_PATH, 'start', '--port', String(PORTS.metro)];

function buildExpoEnvironment(apiUrl: string): Environment {
  return {
    ...process.env,
    APP_VARIANT: 'development',
    API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
}

export function startPreviewMetro(apiUrl: string): ChildProcess {
  const metro = spawn(process.execPath, [...START_ARGUMENTS, '--web', '--localhost'], {
    cwd: resolveProjectPath('dev/preview'),
    env: {
      ...buildExpoEnvironment(apiUrl),
      // Expo exits when it cannot open a browser, as over SSH or in a container.
      BROWSER: 'none',
      // Even with --localhost, Expo would announce the server to the local network by mDNS.
      EXPO_UNSTABLE_BONJOUR: '0',
    },
    // With stdout piped, Expo omits its QR code and key menu, which apply to phones only.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  metro.stdout.pipe(process.stdout);
  return metro;
}

export function startPhoneMetro(apiUrl: string): ChildProcess {
  return spawn(process.execPath, [...START_ARGUMENTS, '--dev-client', '--lan'], {
    cwd: resolveProjectPath(),
    env: {
      ...buildExpoEnvironment(apiUrl),
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    },
    stdio: 'inherit',
  });
}
