import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

// This file shares a TypeScript project with the app, which has no Node types.
declare const process: { env: Record<string, string | undefined> };

// Expo compiles this file alone, so it cannot import these from the contract. A test compares them.
const APP_SCHEME = 'gingham';
const SPOT_LINK_SEGMENT = 's';
const LANGUAGES = ['en', 'de', 'fr'];

const PAGE_COLORS = { light: '#FFFFFF', dark: '#0F1512' };
const PERMISSION_TEXTS = englishLocale.ios;

const coordinatesSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?$/, 'must be LATITUDE,LONGITUDE')
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)]))
  .transform(([lat, lng]) => ({ lat, lng }));

const releaseSettingsSchema = z.object({
  APP_VARIANT: z.literal('release', 'must be release or development').default('release'),
  API_URL: z.string().pipe(z.url({ protocol: /^https$/, error: 'must be an https:// URL' })),
  CONTACT_EMAIL: z.email({ pattern: z.regexes.unicodeEmail }),
  DEFAULT_MAP_CENTER: coordinatesSchema,
  IOS_BUNDLE_ID: z.string().regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i, 'must be like com.example.gingham'),
  ANDROID_PACKAGE: z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be like com.example.gingham'),
  IOS_GOOGLE_MAPS_API_KEY: z.string(),
  ANDROID_GOOGLE_MAPS_API_KEY: z.string(),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

const { shape: releaseShape } = releaseSettingsSchema;
const developmentSettingsSchema = releaseSettingsSchema
  .partial({ IOS_GOOGLE_MAPS_API_KEY: true, ANDROID_GOOGLE_MAPS_API_KEY: true })
  .extend({
    APP_VARIANT: z.literal('development'),
    API_URL: z.url({ protocol: /^https?$/ }).prefault('http://localhost:3000'),
    CONTACT_EMAIL: releaseShape.CONTACT_EMAIL.prefault('contact@example.com'),
    DEFAULT_MAP_CENTER: coordinatesSchema.prefault('37.77,-122.458'),
    IOS_BUNDLE_ID: releaseShape.IOS_BUNDLE_ID.prefault('com.example.gingham'),
    ANDROID_PACKAGE: releaseShape.ANDROID_PACKAGE.prefault('com.example.gingham'),
  });

type BuildSettings = z.output<typeof releaseSettingsSchema | typeof developmentSettingsSchema>;

/** Release is the default, so a forgotten variable cannot ship a development configuration. */
function parseBuildSettings(): BuildSettings {
  const variables = Object.fromEntries(
    Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const schema =
    variables.APP_VARIANT === 'development' ? developmentSettingsSchema : releaseSettingsSchema;
  const { data, error } = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is required in a release build' : undefined),
  });
  if (data) return data;

  const lines = error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(
    `Invalid build settings. See docs/release.md, or set APP_VARIANT=development.\n${lines.join('\n')}`,
  );
}

function listPlugins(settings: BuildSettings): ExpoConfig['plugins'] {
  return [
    ['expo-dev-client', { addGeneratedScheme: settings.APP_VARIANT === 'development' }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested. expo-location links CoreMotion, and App Store Connect rejects such a
        // binary without this text (ITMS-90683): https://github.com/expo/expo/issues/49319
        motionUsagePermission: PERMISSION_TEXTS.NSMotionUsageDescription,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        // Android clips the image to a circle of 192 dp, which this rounded square fits inside.
        imageWidth: 128,
        backgroundColor: PAGE_COLORS.light,
        dark: { image: './assets/splash.png', backgroundColor: PAGE_COLORS.dark },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: settings.IOS_GOOGLE_MAPS_API_KEY,
        androidGoogleMapsApiKey: settings.ANDROID_GOOGLE_MAPS_API_KEY,
      },
    ],
  ];
}

export default function createConfig(): ExpoConfig {
  const settings = parseBuildSettings();
  const isRelease = settings.APP_VARIANT === 'release';
  // With its own id, a development build installs beside the release and cannot be uploaded as it.
  const idSuffix = isRelease ? '' : '.dev';
  const apiUrl = new URL(settings.API_URL).href.replace(/\/+$/, '');
  const { hostname, pathname } = new URL(`${apiUrl}/${SPOT_LINK_SEGMENT}/`);
  const spotLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: { scheme: 'https', host: hostname, pathPrefix: pathname },
  };

  return {
    name: isRelease ? 'Gingham' : 'Gingham Dev',
    slug: 'gingham',
    version: packageJson.version,
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
    ),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: settings.IOS_BUNDLE_ID + idSuffix,
      buildNumber: String(settings.BUILD_NUMBER),
      associatedDomains: isRelease ? [`applinks:${hostname}`] : undefined,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: settings.ANDROID_PACKAGE + idSuffix,
      versionCode: settings.BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-monochrome.png',
      },
      // Expo's project template requests it.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: isRelease ? [spotLinkFilter] : undefined,
    },
    plugins: listPlugins(settings),
    extra: {
      apiUrl,
      contactEmail: settings.CONTACT_EMAIL,
      defaultCenter: settings.DEFAULT_MAP_CENTER,
      hasMapKey: {
        ios: settings.IOS_GOOGLE_MAPS_API_KEY !== undefined,
        android: settings.ANDROID_GOOGLE_MAPS_API_KEY !== undefined,
      },
    },
  };
}
