import Constants from 'expo-constants';

import { startApp } from '@/app/startApp';
import { requireSettings } from '@/domain/requireSettings';
import { createPhoneServices } from '@/lib/adapters/phoneServices';

import { connectEmulatedBackend } from '../emulatedBackend';
import { portsFrom } from '../ports';

const settings = requireSettings({
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

// The emulators run beside the server that this bundle came from.
const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri) throw new Error('This entry runs only from the server of `npm run dev:phone`.');
const { hostname, port } = new URL(`http://${hostUri}`);

startApp(
  createPhoneServices({
    connect: (persistence) =>
      connectEmulatedBackend(hostname, portsFrom(Number(port)), persistence),
    mapboxToken: settings.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);
