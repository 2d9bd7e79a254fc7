import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const TEAL = '#0D4D63';
const APP_ID = 'app.voltflock';
const PASSKEY_DOMAIN = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
const APP_STORE_ID = process.env.APP_STORE_ID;

// Absolute, so that the dev entries can reuse this file from their own folders.
const asset = (name: string): string => path.join(__dirname, 'assets', name);

const LOCALES = path.join(__dirname, 'locales');
const permissionTexts = (language: string): Record<string, string> =>
  JSON.parse(readFileSync(path.join(LOCALES, language, 'system.json'), 'utf8'));

const english = permissionTexts('en');
const locales = Object.fromEntries(
  readdirSync(LOCALES)
    .filter((name) => !name.startsWith('.'))
    // Phones know Chinese by its script.
    .map((name) => [name === 'zh' ? 'zh-Hans' : name, { ios: permissionTexts(name) }]),
);

const config: ExpoConfig = {
  name: 'Voltflock',
  slug: 'voltflock',
  version: '0.2.0',
  scheme: 'voltflock',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  locales,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    ...(PASSKEY_DOMAIN && {
      associatedDomains: [`webcredentials:${PASSKEY_DOMAIN}`, `applinks:${PASSKEY_DOMAIN}`],
    }),
    ...(APP_STORE_ID && { appStoreUrl: `https://apps.apple.com/app/id${APP_STORE_ID}` }),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    ...(PASSKEY_DOMAIN && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: PASSKEY_DOMAIN, pathPrefix: '/open/' }],
        },
      ],
    }),
    adaptiveIcon: {
      backgroundColor: TEAL,
      foregroundImage: asset('adaptive-icon.png'),
      monochromeImage: asset('adaptive-icon-monochrome.png'),
    },
    // Unsent rides and private areas show where a rider lives, so they stay out of cloud backups.
    allowBackup: false,
    // Fixes travel as persisted jobs, and the first one crashes an app without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template and expo-sensors' step counter ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: english.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: asset('notification-icon.png'),
      },
    ],
    ['expo-sensors', { motionPermission: english.NSMotionUsageDescription }],
    ['expo-notifications', { icon: asset('notification-icon.png'), color: TEAL }],
    [
      'expo-splash-screen',
      { image: asset('splash-icon.png'), imageWidth: 200, backgroundColor: TEAL },
    ],
    [
      'expo-camera',
      {
        cameraPermission: english.NSCameraUsageDescription,
        microphonePermission: english.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: english.NSPhotoLibraryUsageDescription }],
    'expo-image',
    'expo-video',
    'expo-font',
    // The app mirrors itself by its own language, so the phone's must not mirror it too.
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    '@rnmapbox/maps',
  ],
  experiments: { reactCompiler: true },
};

export default config;
