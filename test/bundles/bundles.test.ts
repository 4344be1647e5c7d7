// Exports the release bundles for both phones and checks what is in them.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { PROJECT_ROOT, resolveProjectPath } from '../support/paths.ts';

const OUTPUT_DIRECTORY = resolveProjectPath('test/.output/bundles');
const MAX_BUNDLE_BYTES = 7_000_000;

const RELEASE_SETTINGS = {
  API_URL: 'https://gingham.example.com',
  CONTACT_EMAIL: 'contact@example.com',
  DEFAULT_MAP_CENTER: '48.137,11.575',
  IOS_BUNDLE_ID: 'com.example.gingham',
  ANDROID_PACKAGE: 'com.example.gingham',
  IOS_GOOGLE_MAPS_API_KEY: 'ios-key',
  ANDROID_GOOGLE_MAPS_API_KEY: 'android-key',
};

// The Hermes compiler ships no binary for Linux on Arm. There the size is that of the JavaScript.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'npx',
  [
    ...['expo', 'export', '--platform', 'ios', '--platform', 'android'],
    ...['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments],
  ],
  {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      ...RELEASE_SETTINGS,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

function readOutputJson(fileName: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  const sourcePaths: string[] = readOutputJson(`${bundle}.map`).sources;

  test('contains the phone platform and nothing from dev/, test/ or server/', () => {
    expect(sourcePaths).toContain('/src/platform/phone/phone-platform.ts');
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|test|server)\//.test(sourcePath))).toEqual(
      [],
    );
  });

  test('contains no browser library or development plugin', () => {
    const pattern = /node_modules\/(leaflet|react-dom|react-native-web)\/|useReactQueryDevTools/;
    expect(sourcePaths.filter((sourcePath) => pattern.test(sourcePath))).toEqual([]);
  });

  test('is at most 7 MB', () => {
    expect(statSync(path.join(OUTPUT_DIRECTORY, bundle)).size).toBeLessThanOrEqual(
      MAX_BUNDLE_BYTES,
    );
  });

  test('ships only the fonts that the app uses', () => {
    const fontPaths = sourcePaths.filter((sourcePath) => sourcePath.endsWith('.ttf'));

    expect(fontPaths.map((fontPath) => path.basename(fontPath, '.ttf')).sort()).toEqual([
      'Ionicons',
      'MaterialCommunityIcons',
      'Nunito_500Medium',
      'Nunito_700Bold',
      'Nunito_800ExtraBold',
    ]);
  });
});
