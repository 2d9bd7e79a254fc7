import { setTimeout as sleep } from 'node:timers/promises';

import { GROUP_LIMITS } from '@/domain/groupRide/limits';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { endOf, type Meetup } from '@/domain/meetups/meetup';
import { MINUTE_MS } from '@/domain/time';

import { CHICAGO_GEONAMES_ID } from '../../city/chicago';
import { PathFollower } from '../../city/pathFollower';
import { sampleUid } from '../../riders/cast';
import { LiveRide } from '../../riders/LiveRide';
import { RestAccount } from '../../riders/RestAccount';
import type { Habit, Stage } from '../stage';
import { startMeetup } from './meetup';

/** Riders of its own, since a rider has one live position at a time. The first organises. */
const CREW = [
  { handle: 'rosa_laps', displayName: 'Rosa Quintero' },
  { handle: 'kofi_m', displayName: 'Kofi Mensah' },
  { handle: 'ingrid_s', displayName: 'Ingrid Solberg' },
  { handle: 'minh_t', displayName: 'Minh Tran' },
  { handle: 'leila_b', displayName: 'Leila Barzani' },
  { handle: 'slow_gus', displayName: 'Gus Novak' },
];

const WORDS = {
  title: 'Laps of the Loop',
  description: 'Randolph, Halsted, Jackson and State, round and round. Join in wherever you like.',
};
const LAP = [
  { lat: 41.8845, lng: -87.6279 },
  { lat: 41.8844, lng: -87.6475 },
  { lat: 41.8779, lng: -87.6473 },
  { lat: 41.8782, lng: -87.6277 },
];
const KMH = 15;
const APART_M = 60;
/** Gus stops until he is dropped, and rides at twice the pace for as long again. */
const GUS = { everyMs: 9 * MINUTE_MS, stopsAtMs: 2 * MINUTE_MS, stopsForMs: 3 * MINUTE_MS };

function* laps() {
  for (;;) yield* LAP;
}

async function meetupUnderWay({ db }: Stage, organiser: RestAccount): Promise<Meetup> {
  const meetups = db.collection('meetups');
  const { docs } = await meetups.where('organiserId', '==', organiser.uid).get();
  const held = docs.map((one) => one.data() as Meetup);
  const id =
    held.find((one) => one.status === 'ongoing' && endOf(one) > Date.now())?.id ??
    (await startMeetup(db, organiser, [...LAP, LAP[0]!], WORDS));
  return (await meetups.doc(id).get()).data() as Meetup;
}

async function rideOneMeetup(stage: Stage): Promise<void> {
  const accounts = CREW.map(({ handle }) => new RestAccount(stage.ports, sampleUid(handle)));
  for (const [index, names] of CREW.entries()) {
    const form = { homeCityId: CHICAGO_GEONAMES_ID, lang: 'en', units: 'km' } as const;
    await accounts[index]!.call('createRider', { ...names, ...form, acceptsTerms: true });
  }
  const meetup = await meetupUnderWay(stage, accounts[0]!);
  const meetupId = meetup.id;
  const rides = [];
  for (const [index, account] of accounts.entries()) {
    await account.call('joinMeetup', { id: meetupId });
    const follower = new PathFollower(laps());
    follower.advance((CREW.length - index) * APART_M);
    rides.push(new LiveRide(account, follower, { kind: 'meetup', id: meetupId }));
  }

  const gus = { account: accounts.at(-1)!, ride: rides.at(-1)!, isStanding: false };
  const setOffAt = Date.now();
  let askedAt = 0;
  while (Date.now() < endOf(meetup)) {
    const spell = Math.floor(
      (((Date.now() - setOffAt) % GUS.everyMs) - GUS.stopsAtMs) / GUS.stopsForMs,
    );
    const gusKmh = [0, 2 * KMH][spell] ?? KMH;
    for (const ride of rides) await ride.publish(ride === gus.ride ? gusKmh : KMH);
    if (gus.isStanding !== (gusKmh === 0)) {
      gus.isStanding = gusKmh === 0;
      await gus.account.call('signalGroup', { meetupId, kind: gus.isStanding ? 'battery' : null });
    }
    if (Date.now() - askedAt >= GROUP_LIMITS.askEveryMs) {
      askedAt = Date.now();
      await gus.account.call('readGroupRide', { meetupId });
    }
    await sleep(LIVE_LIMITS.publishEveryMs, null, { signal: stage.stopping });
  }
}

const rideLaps: Habit = (stage) => {
  const { stopping: signal } = stage;
  async function keepRiding(): Promise<void> {
    while (!signal.aborted) {
      await rideOneMeetup(stage).catch(async (error: unknown) => {
        if (!signal.aborted) console.error(`The sample group ride starts again shortly. ${error}`);
        await sleep(MINUTE_MS / 2, null, { signal }).catch(() => null);
      });
    }
  }
  const riding = keepRiding();
  return { stop: () => riding };
};

/** A meetup ends after six hours, so none is made once and for all. */
export const habits: readonly Habit[] = [rideLaps];
