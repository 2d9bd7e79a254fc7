import { startApp } from '@/app/startApp';
import { LINKS_FOLDER } from '@/domain/links';
import { requireSettings } from '@/domain/requireSettings';
import { createPhoneServices } from '@/lib/adapters/phoneServices';
import { connectBackend } from '@/lib/api/backend';

// Expo fills these in while bundling, and only where each is spelled out in full.
const settings = requireSettings({
  EXPO_PUBLIC_CHILD_SAFETY_URL: process.env.EXPO_PUBLIC_CHILD_SAFETY_URL,
  EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  EXPO_PUBLIC_PASSKEY_DOMAIN: process.env.EXPO_PUBLIC_PASSKEY_DOMAIN,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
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
    operator: {
      linkBase: `https://${settings.EXPO_PUBLIC_PASSKEY_DOMAIN}${LINKS_FOLDER}`,
      privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL,
      childSafetyUrl: settings.EXPO_PUBLIC_CHILD_SAFETY_URL,
      email: settings.EXPO_PUBLIC_CONTACT_EMAIL,
    },
  }),
);
