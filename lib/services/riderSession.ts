import type { Fix } from '@/domain/ride/fix';
import type { RiderApi } from '@/lib/api';
import type { OnlineStore } from '@/lib/stores/online';

import { restoreAppearance } from './live/appearance';
import { type Publisher, startPublisher } from './live/publisher';
import { createServerClock } from './live/serverClock';
import { createNearbyRiders, type NearbyRiders } from './nearby/nearbyRiders';
import { createCouriers } from './outbox/couriers';
import { openOutbox, type Outbox } from './outbox/outbox';
import { openOwnAreas, type OwnAreas } from './ownAreas';
import { openOwnPreferences, type OwnPreferences } from './ownPreferences';
import { createJournals } from './recorder/journal';
import { openRecorder, type Recorder } from './recorder/recorder';
import { startRideAlerts } from './recorder/rideAlerts';
import { startRideSensors } from './recorder/rideSensors';
import type { Device } from './Services';
import { openRiderStorage, type RiderStorage } from './storage/riderStorage';

/** Everything that runs for the signed-in rider, with or without a screen. */
export interface RiderSession {
  readonly riderId: string;
  readonly api: RiderApi;
  readonly storage: RiderStorage;
  readonly outbox: Outbox;
  readonly preferences: OwnPreferences;
  readonly areas: OwnAreas;
  readonly recorder: Recorder;
  readonly publisher: Publisher;
  readonly nearby: NearbyRiders;
  /** Rejects, leaving no ride, if the system will not deliver fixes. */
  startRide(): Promise<void>;
  receive(fixes: readonly Fix[]): Promise<void>;
  /** Pauses any ride and leaves the live map. What is unsent stays on the phone for this rider. */
  close(): Promise<void>;
}

export async function openRiderSession(
  riderId: string,
  api: RiderApi,
  device: Device,
  online: OnlineStore,
): Promise<RiderSession> {
  const { clock, random } = device;
  const storage = openRiderStorage(device.storage, riderId);
  const journals = createJournals(storage);
  const outbox = await openOutbox(storage, createCouriers(api, journals), online);
  const [preferences, areas, recorder, appearance] = await Promise.all([
    openOwnPreferences(storage, outbox, api.preferences),
    openOwnAreas(storage, outbox, api.privateAreas, random),
    openRecorder({ storage, journals, outbox, clock, random }),
    restoreAppearance(storage, api.presence, random),
  ]);

  const { ride } = recorder;
  const serverClock = createServerClock(api.presence.serverTime);
  const live = { riderId, serverClock, online };
  const sensors = startRideSensors(recorder, device);
  const publisher = startPublisher({ ...live, ride, preferences, areas, appearance, clock });
  const nearby = createNearbyRiders({ ...live, api: api.sightings });

  const refresh = (): void => [preferences, areas].forEach((mirror) => void mirror.refresh());
  refresh();
  const running = [
    outbox.start(),
    startRideAlerts(ride, device.alerts),
    online.subscribe((isOnline) => isOnline && refresh()),
  ];

  return {
    riderId,
    api,
    storage,
    outbox,
    preferences,
    areas,
    recorder,
    publisher,
    nearby,
    async startRide() {
      if (ride.getState()) return;
      await recorder.start();
      try {
        await sensors.align();
      } catch (error) {
        await recorder.discard();
        throw error;
      }
    },
    async receive(fixes) {
      await sensors.receive(fixes);
      await publisher.sync();
    },
    async close() {
      running.forEach((stop) => stop());
      nearby.stop();
      await recorder.pause();
      await Promise.all([sensors.stop(), publisher.stop()]);
    },
  };
}
