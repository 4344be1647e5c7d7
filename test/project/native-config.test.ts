import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_SCHEME, buildSpotPageUrl, LANGUAGES } from '@gingham/contract';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { resolveProjectPath } from '../support/paths.ts';
import { introspectConfig, RELEASE_ENVIRONMENT, runExpoTool } from './expo-config.ts';

let release;

beforeAll(async () => {
  release = await introspectConfig(RELEASE_ENVIRONMENT);
});

function readPermissionTexts(language: string) {
  return JSON.parse(readFileSync(resolveProjectPath(release.config.locales[language]), 'utf8')).ios;
}

/** Gradle merges these into the app's manifest, which introspection does not do. */
async function listLibraryPermissions() {
  const tool = 'expo-modules-autolinking';
  const { modules } = await runExpoTool(tool, ['resolve', '--platform', 'android']);
  const { dependencies } = await runExpoTool(tool, [
    'react-native-config',
    '--platform',
    'android',
  ]);
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((filePath) => parser.parse(readFileSync(filePath)).manifest['uses-permission'] ?? []);
}

describe('iOS', () => {
  test('declares no purpose string beyond the known ones', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds it, together with a build phase that strips it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('uses the purpose strings of assets/locales in place of the defaults', () => {
    expect(release.infoPlist).toMatchObject(readPermissionTexts('en'));
  });

  test.each(['de', 'fr'])('has every purpose string in %s', (language) => {
    expect(Object.keys(readPermissionTexts(language))).toEqual(
      Object.keys(readPermissionTexts('en')),
    );
  });

  test('lists the languages of the contract', () => {
    expect(release.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('allows no plain-http connection', () => {
    expect(release.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('has the associated domain as its only entitlement', () => {
    expect(release.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:gingham.example.com'],
    });
  });

  test('receives the iOS map key', () => {
    expect(release.infoPlist.GMSApiKey).toBe('ios-map-key');
  });
});

describe('Android', () => {
  test('requests no permission beyond the known ones, libraries included', async () => {
    const appPermissions = release.androidManifest['uses-permission'].map(({ $ }) => $);
    const permissions = [...appPermissions, ...(await listLibraryPermissions())];
    const names = new Set(permissions.map((permission) => permission['android:name']));
    for (const permission of appPermissions) {
      if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
    }

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('opens spot pages, and no other page, as verified links', () => {
    const filters = release.androidManifest.application[0].activity[0]['intent-filter'];
    const verifiedPrefixes = filters
      .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
      .flatMap(({ data }) => data)
      .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);

    expect(verifiedPrefixes).toEqual([buildSpotPageUrl(RELEASE_ENVIRONMENT.API_URL, '')]);
  });

  test('receives the Android map key', () => {
    expect(release.androidManifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-map-key' },
    });
  });
});

test('the URL scheme is the one in the contract', () => {
  expect(release.config.scheme).toBe(APP_SCHEME);
});

test('the store icon is 1024 px square with no alpha channel', async () => {
  const metadata = await sharp(resolveProjectPath(release.config.icon)).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('the Expo CLI fails when no variable is set', async () => {
  await expect(introspectConfig({})).rejects.toThrow('API_URL: is required in a release build');
});
