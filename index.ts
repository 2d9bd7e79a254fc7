import { startApp } from '@/app/startApp';
import { requireSettings } from '@/domain/requireSettings';
import { createPhoneServices } from '@/lib/adapters/phoneServices';
import { connectBackend } from '@/lib/api/backend';

// Expo fills these in while bundling, and only where each is spelled out in full.
const settings = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  // Only app.config.ts uses it, but a build without it would fail at every passkey on iOS.
  EXPO_PUBLIC_PASSKEY_DOMAIN: process.env.EXPO_PUBLIC_PASSKEY_DOMAIN,
});

const firebase = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

startApp(
  createPhoneServices({
    connect: (persistence) => connectBackend(firebase, persistence),
    mapboxToken: settings.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);
