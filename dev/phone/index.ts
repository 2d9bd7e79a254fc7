import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { startApp } from '@/app/startApp';
import { requireSettings } from '@/domain/requireSettings';
import { createPhoneServices } from '@/lib/adapters/phoneServices';

import { standInBilling } from '../billing/standInBilling';
import { connectEmulatedBackend } from '../emulatedBackend';
import { portsFrom } from '../ports';
import { relayedPush } from '../push/relayedPush';
import { SAMPLE_OPERATOR } from '../sampleOperator';
import { simulatedVoice } from '../voice/simulatedVoice';
import { documentFolder } from './documentFolder';
import { createFolderStore } from './folderStore';

const settings = requireSettings({
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

// The emulators run beside the server that this bundle came from.
const hostUri = Constants.expoConfig?.hostUri;
if (!hostUri) throw new Error('This entry runs only from the server of `npm run dev:phone`.');
const { hostname, port } = new URL(`http://${hostUri}`);
const ports = portsFrom(Number(port));

const services = createPhoneServices({
  connect: (persistence) => connectEmulatedBackend(hostname, ports, persistence),
  mapboxToken: settings.EXPO_PUBLIC_MAPBOX_TOKEN,
  operator: SAMPLE_OPERATOR,
});

startApp({
  ...services,
  billing: standInBilling(services.backend, AsyncStorage),
  voice: simulatedVoice(),
  push: relayedPush(`http://${hostname}:${ports.tools}`, AsyncStorage),
  mediaStore:
    process.env.EXPO_PUBLIC_MEDIA_STORE === 'folder'
      ? (_, riderId) => createFolderStore(documentFolder(`uploads/${riderId}`))
      : services.mediaStore,
});
