import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { LIVE_LIMITS } from '@/domain/live/limits';

import { CHICAGO_GEONAMES_ID } from '../city/chicago';
import { cityStreets } from '../city/cityStreets';
import { PathFollower } from '../city/pathFollower';
import { wander } from '../city/route';
import { seededRandom } from '../city/seededRandom';
import { streetsWithin } from '../city/streetGraph';
import type { Ports } from '../ports';
import type { Running } from '../stack/running';
import { CAST, type SampleRider, sampleUid } from './cast';
import { followBack } from './followBack';
import { LiveRide } from './LiveRide';
import { pastRide, pastRideCount } from './pastRides';
import { RestAccount } from './RestAccount';

interface Riding {
  readonly sample: SampleRider;
  readonly account: RestAccount;
  readonly ride: LiveRide;
  readonly ridesKept: number;
}

async function setOff(ports: Ports, sample: SampleRider): Promise<Riding> {
  const { handle, name, patch, seed, kmh, audience } = sample;
  const account = new RestAccount(ports, sampleUid(handle));
  const { rider } = await account.call('createRider', {
    handle,
    displayName: name,
    homeCityId: CHICAGO_GEONAMES_ID,
    lang: 'en',
    units: 'km',
    acceptsTerms: true,
  });
  const streets = streetsWithin(cityStreets(), patch.centre, patch.radiusM);
  const follower = new PathFollower(wander(streets, patch.centre, seed));
  // A head start spreads out the riders whose patches overlap.
  follower.advance(patch.radiusM);
  const ride = new LiveRide(account, follower, audience);
  await ride.publish(kmh);
  return { sample, account, ride, ridesKept: rider.rideCount };
}

async function rideOn({ sample, ride }: Riding, signal: AbortSignal): Promise<void> {
  const draw = seededRandom(sample.seed);
  const rest = (ms: number) => sleep(ms, true, { signal }).catch(() => false);
  let isFailing = false;
  for (
    let ms = draw(0, LIVE_LIMITS.publishEveryMs);
    await rest(ms);
    ms = LIVE_LIMITS.publishEveryMs
  ) {
    try {
      await ride.publish(sample.kmh * draw(0.85, 1.1));
      isFailing = false;
    } catch (error) {
      if (!isFailing && !signal.aborted) console.error(`${sample.name} is not live. ${error}`);
      isFailing = true;
    }
  }
}

/** One at a time, which leaves the functions free for the app. A later run sends what is left. */
async function sendPastRides(riders: readonly Riding[], signal: AbortSignal): Promise<void> {
  try {
    for (const { sample, account, ridesKept } of riders) {
      for (let index = ridesKept; index < pastRideCount(sample) && !signal.aborted; index++) {
        await account.call('submitRide', pastRide(sample, index));
      }
    }
  } catch (error) {
    if (!signal.aborted) console.error(`The sample riders' past rides were not all sent. ${error}`);
  }
}

/** Resolves once every sample rider is on the live map. They ride, and follow back, until stopped. */
export async function startSampleRiders({ ports }: { ports: Ports }): Promise<Running> {
  const riders: Riding[] = [];
  // In turn, since the emulator starts a new process for each call that overlaps another.
  for (const sample of CAST) riders.push(await setOff(ports, sample));

  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(riders.length, signal);
  const work = [sendPastRides(riders, signal), ...riders.map((rider) => rideOn(rider, signal))];
  const following = followBack(
    ports,
    riders.map(({ account }) => account.uid),
  );
  return {
    async stop() {
      stopping.abort();
      await Promise.all([...work, following.stop()]);
    },
  };
}
