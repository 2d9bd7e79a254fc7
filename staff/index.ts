import { requireSettings } from '@/domain/requireSettings';
import { connectBackend } from '@/lib/api/backend';

import { startSite } from './startSite';

// The app's own settings, which the build fills in.
const settings = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const firebase = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

startSite((persistence) => connectBackend(firebase, persistence), {
  'the App Store': process.env.APP_STORE_URL,
  'Google Play': process.env.PLAY_STORE_URL,
});
