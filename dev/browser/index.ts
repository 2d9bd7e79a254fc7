import './page.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { startApp } from '@/app/startApp';
import { cryptoRandomness } from '@/lib/adapters/cryptoRandomness';
import { createBucketStore } from '@/lib/adapters/media/bucketStore';
import { expoPicker } from '@/lib/adapters/media/expoPicker';
import { systemPasskeys } from '@/lib/adapters/systemPasskeys';

import { standInBilling } from '../billing/standInBilling';
import { connectEmulatedBackend } from '../emulatedBackend';
import { relayedPush } from '../push/relayedPush';
import { SAMPLE_OPERATOR } from '../sampleOperator';
import { simulatedVoice } from '../voice/simulatedVoice';
import { HOST, PORTS, TOOLS_URL } from './addresses';
import { BrowserMap } from './map/BrowserMap';
import { mountPanel } from './panel/mountPanel';
import { createSimulation } from './simulator/createSimulation';
import { fetchStreetRoute } from './simulator/fetchStreetRoute';
import { createPhoneStore } from './simulator/phoneStore';
import { browserDarkroom } from './standIns/browserDarkroom';
import { BrowserDateField } from './standIns/BrowserDateField';
import { browserDownload } from './standIns/browserDownload';
import { browserFiles } from './standIns/browserFiles';
import { browserPut } from './standIns/browserPut';
import { cutBackendWhileOffline } from './standIns/cutBackendWhileOffline';
import { simulatedAlerts } from './standIns/simulatedAlerts';
import { simulatedCamera } from './standIns/simulatedCamera';
import { simulatedLocation } from './standIns/simulatedLocation';
import { simulatedMotion } from './standIns/simulatedMotion';
import { simulatedNetwork } from './standIns/simulatedNetwork';
import { simulatedPower } from './standIns/simulatedPower';
import { simulatedStoreReview } from './standIns/simulatedStoreReview';

const phone = createPhoneStore(window.localStorage);
const { simulator, clock, receiver } = createSimulation(phone, fetchStreetRoute);
const network = simulatedNetwork(phone);
const backend = connectEmulatedBackend(HOST, PORTS, browserLocalPersistence);
cutBackendWhileOffline(backend, PORTS, network);

window.simulator = simulator;
mountPanel({ phone, simulator });

startApp({
  backend,
  operator: { ...SAMPLE_OPERATOR, linkBase: `${window.location.origin}/` },
  MapSurface: BrowserMap,
  // Desktop browsers have no share sheet, so the message is offered for copying.
  shareSheet: { share: async ({ message }) => window.prompt('Share', message) },
  storage: AsyncStorage,
  random: cryptoRandomness,
  clock,
  location: simulatedLocation(phone, receiver, clock),
  motion: simulatedMotion(phone),
  network,
  alerts: simulatedAlerts(phone),
  billing: standInBilling(backend, AsyncStorage),
  voice: simulatedVoice(),
  push: relayedPush(TOOLS_URL, AsyncStorage),
  DateField: BrowserDateField,
  fileShare: browserDownload,
  passkeys: systemPasskeys,
  storeReview: simulatedStoreReview(phone),
  power: simulatedPower(phone),
  files: browserFiles(),
  picker: expoPicker,
  camera: simulatedCamera(phone),
  darkroom: browserDarkroom,
  mediaStore: (api) => createBucketStore(api, browserPut(network)),
});
