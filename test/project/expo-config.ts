import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ROOT, resolveProjectPath } from '../support/paths.ts';
import type { Environment } from '../support/server-process.ts';

export const RELEASE_ENVIRONMENT = {
  API_URL: 'https://gingham.example.com',
  CONTACT_EMAIL: 'help@example.com',
  DEFAULT_MAP_CENTER: '48.137,11.575',
  IOS_BUNDLE_ID: 'org.example.gingham-ios',
  ANDROID_PACKAGE: 'org.example.gingham',
  IOS_GOOGLE_MAPS_API_KEY: 'ios-map-key',
  ANDROID_GOOGLE_MAPS_API_KEY: 'android-map-key',
};

/** Runs an Expo tool with exactly `environment`, ignoring any .env file, and parses its output. */
export async function runExpoTool(
  name: string,
  toolArguments: string[],
  environment: Environment = {},
) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolveProjectPath('node_modules/.bin', name), ...toolArguments, '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    },
  );
  return JSON.parse(stdout);
}

/** The config, and the native files as the config plugins leave them. */
export async function introspectConfig(environment: Environment) {
  const config = await runExpoTool('expo', ['config', '--type', 'introspect'], environment);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, androidManifest: android.manifest.manifest };
}
