import { Mutex } from 'async-mutex';

import { finishLog, pauseLog, resumeLog, type RideLog, startLog } from '@/domain/recording/rideLog';
import type { Fix } from '@/domain/ride/fix';
import { isKept } from '@/domain/ride/ride';
import type { Clock } from '@/lib/ports/Clock';
import type { Randomness } from '@/lib/ports/Randomness';
import { createCurrentRideStore, type CurrentRideStore } from '@/lib/stores/currentRide';
import { reportError } from '@/lib/utils/reportError';

import type { Outbox } from '../outbox/outbox';
import { ofKind, SUBJECT } from '../outbox/parcel';
import type { RiderStorage } from '../storage/riderStorage';
import type { Journals } from './journal';
import { createRecording, LOG_NAME, type Recording } from './recording';

/** The one writer of the ride in progress. Steps run one at a time, and each is stored. */
export interface Recorder {
  readonly ride: CurrentRideStore;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  finish(): Promise<void>;
  /** Hands a finished ride to the outbox, with the scooter that it was ridden on. */
  save(scooterId?: string | null): Promise<void>;
  discard(): Promise<void>;
  /** With no fixes, this only lets time pass. */
  receive(fixes: readonly Fix[]): Promise<void>;
}

interface RecorderParts {
  readonly storage: RiderStorage;
  readonly journals: Journals;
  readonly outbox: Outbox;
  readonly clock: Clock;
  readonly random: Randomness;
}

/** Open it before the outbox starts: it finishes any hand-over that a kill cut short. */
export async function openRecorder(parts: RecorderParts): Promise<Recorder> {
  const { storage, journals, outbox, clock, random } = parts;
  const ride = createCurrentRideStore();
  const turn = new Mutex();
  let recording: Recording | null = null;

  const isInOutbox = (id: string): boolean =>
    ofKind(outbox.parcels.getState(), 'ride').some(({ content }) => content.ride.id === id);

  function step(act: () => void | Promise<void>): Promise<void> {
    return turn.runExclusive(async () => {
      await act();
      recording?.finishIfOverdue();
      // A full phone must not stop the ride. It goes on in memory, and the view says so.
      await recording?.store().catch(() => undefined);
      ride.setState(recording?.view() ?? null, true);
    });
  }

  function change(
    from: readonly RideLog['status'][],
    next: (log: RideLog, now: number) => RideLog,
  ): Promise<void> {
    return step(() => {
      recording?.finishIfOverdue();
      if (recording && from.includes(recording.log().status)) recording.changeLog(next);
    });
  }

  const eraseLeftovers = (): Promise<void> =>
    journals.erase((id) => !isInOutbox(id) && id !== recording?.log().id).catch(reportError);

  async function clear(): Promise<void> {
    await storage.remove([LOG_NAME]);
    recording = null;
    await eraseLeftovers();
  }

  await step(async () => {
    const log = await storage.read<RideLog>(LOG_NAME);
    if (log && isInOutbox(log.id)) return clear();
    recording = log && createRecording(storage, clock, await journals.open(log.id), log);
    recording?.pauseIfInterrupted();
    await eraseLeftovers();
  });

  return {
    ride,
    start: () =>
      step(async () => {
        if (recording) return;
        const log = startLog(random.id(), clock.now());
        const journal = await journals.open(log.id);
        await storage.write(LOG_NAME, log);
        recording = createRecording(storage, clock, journal, log);
      }),
    pause: () => change(['recording'], (log, now) => pauseLog(log, now, false)),
    resume: () => change(['paused'], resumeLog),
    finish: () => change(['recording', 'paused'], (log, now) => finishLog(log, now, false)),
    save: (scooterId) =>
      step(async () => {
        const verdict = recording?.view().verdict;
        if (!recording || !verdict || !isKept(verdict.outcome)) return;
        const { id, closedLegs: legs } = recording.log();
        const { outcome: _, ...figures } = verdict;
        await recording.store();
        await outbox.post(SUBJECT.ride(id), 'ride', {
          ride: { id, ...figures },
          legs,
          ...(scooterId && { scooterId }),
        });
        await clear();
      }),
    discard: () => step(clear),
    receive: (fixes) => step(() => recording?.receive(fixes)),
  };
}
