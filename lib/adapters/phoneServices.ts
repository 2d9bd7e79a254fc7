import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';

import type { Backend } from '@/lib/api/backend';
import { type Persistence, persistSignInTo } from '@/lib/api/phonePersistence';
import type { Operator, Services } from '@/lib/services/Services';

import { clearExpoCaches } from './clearExpoCaches';
import { cryptoRandomness } from './cryptoRandomness';
import { createExpoAlerts } from './expoAlerts';
import { expoFileShare } from './expoFileShare';
import { expoLocation } from './expoLocation';
import { expoMotion } from './expoMotion';
import { expoPower } from './expoPower';
import { expoStoreReview } from './expoStoreReview';
import { createMapboxSurface } from './mapbox/MapboxSurface';
import { createBucketStore } from './media/bucketStore';
import { expoCamera } from './media/expoCamera';
import { expoDarkroom } from './media/expoDarkroom';
import { expoFiles, putFromDisk } from './media/expoFiles';
import { expoPicker } from './media/expoPicker';
import { createNetInfoMonitor } from './netInfo';
import { PhoneDateField } from './PhoneDateField';
import { systemPasskeys } from './systemPasskeys';

interface PhoneSettings {
  connect(persistence: Persistence): Backend;
  readonly mapboxToken: string;
  readonly operator: Operator;
}

export function createPhoneServices({ connect, mapboxToken, operator }: PhoneSettings): Services {
  return {
    backend: connect(persistSignInTo(AsyncStorage)),
    operator,
    MapSurface: createMapboxSurface(mapboxToken),
    shareSheet: Share,
    storage: AsyncStorage,
    clock: Date,
    random: cryptoRandomness,
    location: expoLocation,
    motion: expoMotion,
    network: createNetInfoMonitor(),
    alerts: createExpoAlerts(),
    DateField: PhoneDateField,
    fileShare: expoFileShare,
    passkeys: systemPasskeys,
    storeReview: expoStoreReview,
    power: expoPower,
    files: expoFiles,
    picker: expoPicker,
    camera: expoCamera,
    darkroom: expoDarkroom,
    clearCaches: clearExpoCaches,
    mediaStore: (api) => createBucketStore(api, putFromDisk),
  };
}
