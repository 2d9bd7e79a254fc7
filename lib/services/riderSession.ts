import type { ExtractState, StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Fix } from '@/domain/ride/fix';
import type { RiderApi } from '@/lib/api';
import { isRecording } from '@/lib/stores/currentRide';
import { type MapLook, USUAL_LOOK } from '@/lib/stores/mapLook';
import type { OnlineStore } from '@/lib/stores/online';
import { type Playback, USUAL_PLAYBACK } from '@/lib/stores/playback';

import { createTelephone, type Telephone } from './chat/telephone';
import { type Composer, openComposer } from './feed/postDraft';
import { type GroupRide, openGroupRide } from './groupRide/groupRide';
import { type Inbox, openInbox } from './inbox';
import { type KeptForm, NO_FORM } from './keptForm';
import { restoreAppearance } from './live/appearance';
import { startAskingAlert } from './live/askingAlert';
import { startOneRideSharing } from './live/oneRideSharing';
import { type Publisher, startPublisher } from './live/publisher';
import { createServerClock, type ServerClock } from './live/serverClock';
import { AS_USUAL, type RideSharing } from './live/sharingChoice';
import { openStartGuard, type StartGuard } from './live/startGuard';
import { createIntake, type Intake } from './media/intake';
import { type MediaShelf, openMediaShelf } from './media/shelf';
import { type MeetupReminders, openMeetupReminders } from './meetupReminders';
import { createNearbyRiders, type NearbyRiders } from './nearby/nearbyRiders';
import { createCouriers } from './outbox/couriers';
import { openOutbox, type Outbox } from './outbox/outbox';
import { openOwnAreas, type OwnAreas } from './ownAreas';
import { openOwnHiddenEnds, type OwnHiddenEnds } from './ownHiddenEnds';
import { openOwnPreferences, type OwnPreferences } from './ownPreferences';
import { openOwnTies, type OwnTies } from './ownTies';
import { createJournals } from './recorder/journal';
import { openRecorder, type Recorder } from './recorder/recorder';
import { startRideAlerts } from './recorder/rideAlerts';
import type { Device } from './Services';
import { openKeptStore } from './storage/keptStore';
import { openRiderStorage, type RiderStorage } from './storage/riderStorage';
import { type Explorer, openExplorer } from './world/explorer';

/** Everything that runs for the signed-in rider, with or without a screen. */
export interface RiderSession {
  readonly riderId: string;
  readonly api: RiderApi;
  readonly storage: RiderStorage;
  readonly outbox: Outbox;
  readonly preferences: OwnPreferences;
  readonly areas: OwnAreas;
  readonly hiddenEnds: OwnHiddenEnds;
  readonly ties: OwnTies;
  readonly shelf: MediaShelf;
  readonly intake: Intake;
  readonly playback: StoreApi<Playback>;
  readonly composer: Composer;
  readonly keptForm: StoreApi<KeptForm>;
  /** Comments and messages that are typed and not yet sent, by where they were typed. */
  readonly typed: StoreApi<Readonly<Record<string, string | undefined>>>;
  readonly inbox: Inbox;
  /** Null where the app was handed no `VoiceTransport`. */
  readonly telephone: Telephone | null;
  readonly reminders: MeetupReminders;
  /** The line that the rider has chosen to follow on one ride. */
  readonly guide: StoreApi<{ readonly rideId: string | null; readonly line: readonly string[] }>;
  readonly mapLook: StoreApi<MapLook>;
  readonly recorder: Recorder;
  readonly startGuard: StartGuard;
  readonly rideSharing: StoreApi<RideSharing>;
  readonly serverClock: ServerClock;
  readonly publisher: Publisher;
  readonly nearby: NearbyRiders;
  readonly explorer: Explorer;
  readonly groupRide: GroupRide;
  /** The scooter that the rider last named for a ride. */
  readonly scooterChoice: StoreApi<{ readonly id?: string | null }>;
  /** Rejects, leaving no ride, if the system will not deliver fixes. */
  startRide(): Promise<void>;
  receive(fixes: readonly Fix[]): Promise<void>;
  /** Pauses any ride and leaves the live map. What is unsent stays on the phone for this rider. */
  close(): Promise<void>;
}

/** What the services that go along with a ride are built on. */
export interface SessionParts extends Pick<
  RiderSession,
  'riderId' | 'api' | 'storage' | 'outbox' | 'preferences' | 'areas' | 'ties' | 'guide' | 'recorder'
> {
  readonly device: Device;
  readonly online: OnlineStore;
}

export async function openRiderSession(
  riderId: string,
  api: RiderApi,
  device: Device,
  online: OnlineStore,
): Promise<RiderSession> {
  const { clock, random, voice } = device;
  const storage = openRiderStorage(device.storage, riderId);
  const journals = createJournals(storage);
  const shelf = await openMediaShelf(riderId, api.media, storage, device);
  const outbox = await openOutbox(storage, createCouriers(api, journals, shelf), online);
  const [preferences, areas, ties, mapLook, recorder, appearance, startGuard] = await Promise.all([
    openOwnPreferences(storage, outbox, api.preferences),
    openOwnAreas(storage, outbox, api.privateAreas, random),
    openOwnTies(storage, outbox, api.social),
    openKeptStore(storage, 'mapLook', USUAL_LOOK),
    openRecorder({ storage, journals, outbox, clock, random }),
    restoreAppearance(storage, api.presence, random),
    openStartGuard(storage),
  ]);
  const [hiddenEnds, composer, scooterChoice, playback, typed, guide] = await Promise.all([
    openOwnHiddenEnds(storage, outbox, api.privateAreas, areas, random),
    openComposer(storage, outbox, random),
    openKeptStore(storage, 'scooterChoice', {}),
    openKeptStore(storage, 'playback', USUAL_PLAYBACK),
    openKeptStore(storage, 'typed', {}),
    openKeptStore<ExtractState<RiderSession['guide']>>(storage, 'guide', {
      rideId: null,
      line: [],
    }),
  ]);
  const keptForm = await openKeptStore(storage, 'form', NO_FORM);
  const cleared = await openKeptStore(storage, 'inboxCleared', { upTo: 0 });
  const reminders = await openMeetupReminders(storage, ties, api.meetups, device);
  const inbox = openInbox(riderId, api.inbox, device, cleared, reminders);
  const basics = { riderId, api, storage, outbox, preferences, areas, ties, guide, recorder };
  const parts = { ...basics, device, online };
  const serverClock = createServerClock(api.presence.serverTime);
  const live = { riderId, serverClock, online };
  const nearby = createNearbyRiders({ ...live, api: api.sightings });
  const rideSharing = await openKeptStore(storage, 'rideSharing', AS_USUAL);
  const groupRide = await openGroupRide({ ...parts, rideSharing, nearby });
  const explorer = await openExplorer(parts);

  const { ride } = recorder;
  const { sensors } = explorer;
  const { isWaiting } = groupRide;
  const choices = { preferences, rideSharing, ties, areas, outbox, startGuard, isWaiting };
  const publisher = startPublisher({ ...live, ...choices, ride, appearance, clock });
  startAskingAlert(publisher.visibility, device.alerts);
  const mayRing = (): boolean => !isRecording(ride.getState());

  function refresh(): void {
    [preferences, areas, hiddenEnds].forEach((mirror) => void mirror.refresh());
    inbox.register();
  }
  refresh();
  const running = [
    shelf.start(outbox, [composer.draft, keptForm], online),
    outbox.start(),
    startOneRideSharing(preferences, ride),
    startRideAlerts(ride, device.alerts),
    ties.state.subscribe(({ value }, { value: before }) => {
      if (value.clanId !== before.clanId || !shallow(value.meetupIds, before.meetupIds))
        nearby.recheck();
    }),
    online.subscribe((isOnline) => isOnline && refresh()),
  ];

  return {
    ...basics,
    explorer,
    groupRide,
    scooterChoice,
    hiddenEnds,
    shelf,
    intake: createIntake(storage, device.picker),
    playback,
    composer,
    keptForm,
    typed,
    inbox,
    telephone: voice ? createTelephone({ api: api.chat, voice, random, mayRing }) : null,
    reminders,
    mapLook,
    startGuard,
    rideSharing,
    serverClock,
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
      await groupRide.sync();
    },
    async close() {
      running.forEach((stop) => stop());
      nearby.stop();
      groupRide.stop();
      await recorder.pause();
      await Promise.all([sensors.stop(), publisher.stop(), inbox.close(), reminders.cancelAll()]);
    },
  };
}
