import './page.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { startApp } from '@/app/startApp';
import { cryptoRandomness } from '@/lib/adapters/cryptoRandomness';

import { connectEmulatedBackend } from '../emulatedBackend';
import { HOST, PORTS } from './addresses';
import { BrowserMap } from './map/BrowserMap';
import { mountPanel } from './panel/mountPanel';
import { createSimulation } from './simulator/createSimulation';
import { fetchStreetRoute } from './simulator/fetchStreetRoute';
import { createPhoneStore } from './simulator/phoneStore';
import { cutBackendWhileOffline } from './standIns/cutBackendWhileOffline';
import { simulatedAlerts } from './standIns/simulatedAlerts';
import { simulatedLocation } from './standIns/simulatedLocation';
import { simulatedMotion } from './standIns/simulatedMotion';
import { simulatedNetwork } from './standIns/simulatedNetwork';

const phone = createPhoneStore(window.localStorage);
const { simulator, clock, receiver } = createSimulation(phone, fetchStreetRoute);
const network = simulatedNetwork(phone);
const backend = connectEmulatedBackend(HOST, PORTS, browserLocalPersistence);
cutBackendWhileOffline(backend, PORTS, network);

window.simulator = simulator;
mountPanel({ phone, simulator });

startApp({
  backend,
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
});
