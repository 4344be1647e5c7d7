import { afterEach, describe, expect, test, vi } from 'vitest';

import createConfig from '../../app.config.ts';
import type { Environment } from '../support/server-process.ts';
import { RELEASE_ENVIRONMENT } from './expo-config.ts';

const REQUIRED_NAMES = Object.keys(RELEASE_ENVIRONMENT);

afterEach(() => vi.unstubAllEnvs());

function loadConfig(environment: Environment) {
  for (const name of [...REQUIRED_NAMES, 'APP_VARIANT', 'BUILD_NUMBER']) {
    vi.stubEnv(name, environment[name]);
  }
  return createConfig();
}

function loadReleaseConfig(overrides: Environment = {}) {
  return loadConfig({ ...RELEASE_ENVIRONMENT, ...overrides });
}

describe('a release build', () => {
  test('passes the app its settings and no map key', () => {
    expect(loadReleaseConfig().extra).toEqual({
      apiUrl: 'https://gingham.example.com',
      contactEmail: 'help@example.com',
      defaultCenter: { lat: 48.137, lng: 11.575 },
      hasMapKey: { ios: true, android: true },
    });
  });

  test.each(REQUIRED_NAMES)('fails without %s', (name) => {
    expect(() => loadReleaseConfig({ [name]: undefined })).toThrow(`${name}: is required`);
  });

  test.each([
    ['API_URL', 'http://gingham.example.com'],
    ['API_URL', 'gingham.example.com'],
    ['APP_VARIANT', 'dev'],
    ['BUILD_NUMBER', '1.2'],
    ['CONTACT_EMAIL', 'help'],
    ['DEFAULT_MAP_CENTER', '48.137'],
    ['DEFAULT_MAP_CENTER', '-122.458,37.77'],
    ['ANDROID_PACKAGE', 'org.example.gingham-app'],
    ['IOS_GOOGLE_MAPS_API_KEY', ' '],
  ])('fails when %s is "%s"', (name, value) => {
    expect(() => loadReleaseConfig({ [name]: value })).toThrow(`${name}: `);
  });

  test('ignores spaces and a trailing slash in its settings', () => {
    const config = loadReleaseConfig({
      API_URL: ' https://gingham.example.com/ ',
      DEFAULT_MAP_CENTER: '48.137, 11.575',
    });

    expect(config).toEqual(loadReleaseConfig());
  });

  test('applies BUILD_NUMBER to both platforms', () => {
    expect(loadReleaseConfig({ BUILD_NUMBER: '7' })).toMatchObject({
      ios: { buildNumber: '7' },
      android: { versionCode: 7 },
    });
  });
});

describe('a development build', () => {
  test('tells the app when it has no map key', () => {
    expect(loadConfig({ APP_VARIANT: 'development' }).extra.hasMapKey).toEqual({
      ios: false,
      android: false,
    });
  });

  test('accepts a plain-http API_URL', () => {
    const config = loadConfig({ APP_VARIANT: 'development', API_URL: 'http://192.168.1.20:3000' });

    expect(config.extra.apiUrl).toBe('http://192.168.1.20:3000');
  });

  test('never has the ids of the release', () => {
    expect(loadConfig({ ...RELEASE_ENVIRONMENT, APP_VARIANT: 'development' })).toMatchObject({
      ios: { bundleIdentifier: 'org.example.gingham-ios.dev' },
      android: { package: 'org.example.gingham.dev' },
    });
  });
});
