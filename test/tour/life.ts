import dayjs from 'dayjs';
import { randomInt } from 'node:crypto';

import { LIGHTS, PAINTS } from '@/dev/art/pictures/lights';
import { portrait } from '@/dev/art/pictures/people';
import { harbour, paintedWall } from '@/dev/art/pictures/scenes';
import type { Drawing } from '@/dev/art/pictures/shapes';
import { DEFAULT_PLACE } from '@/dev/city/chicago';
import { cityStreets } from '@/dev/city/cityStreets';
import { fixesAlong, PathFollower } from '@/dev/city/pathFollower';
import { findRoute } from '@/dev/city/route';
import { LiveRide } from '@/dev/riders/LiveRide';
import { RestAccount } from '@/dev/riders/RestAccount';
import { say } from '@/dev/samples/chat/talking';
import { startMeetup } from '@/dev/samples/groupRide/meetup';
import { LOOKS } from '@/dev/samples/looks';
import { helmet, parkedScooter } from '@/dev/samples/market/goods';
import { uploadPicture } from '@/dev/samples/upload';
import { directId } from '@/domain/chat/conversation';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { packFixes } from '@/domain/ride/packedFixes';
import { HOUR_MS } from '@/domain/time';

import { adminDb, createTestRider, ports, uniqueName } from '../support/backend';
import { foundClan, organise, planAt, propose } from '../support/groups';
import { offerOf } from '../support/offers';

const { coral, cream, gold, mint, plum, teal } = PAINTS;

export interface Life {
  readonly rider: RestAccount;
  readonly friend: RestAccount;
  /** Puts the friend on the live map for two minutes. */
  friendRides(seenBy: 'everyone' | 'meetup'): Promise<void>;
}

const photo = (by: RestAccount, drawing: Drawing, crop: 'wide' | 'square' = 'wide') =>
  uploadPicture(by, { drawing, crop, alt: '' }, { full: 600, card: 600 });

async function signUp(displayName: string, look: Parameters<typeof portrait>[0], bio = '') {
  const handle = `${displayName.split(' ')[0]!.toLowerCase()}_${randomInt(10_000)}`;
  const account = new RestAccount(ports, (await createTestRider({ displayName, handle })).uid);
  const avatar = await photo(account, portrait(look), 'square');
  await account.call('updateProfile', { avatar, bio });
  return account;
}

const girthAt = ({ lat }: LatLng) => Math.cos((lat * Math.PI) / 180);

/** A way through Chicago's streets, moved so that it starts in `town`. */
const streetsOf = (town: LatLng, km: number, seed: number): LatLng[] =>
  findRoute(cityStreets(), { from: DEFAULT_PLACE, km, seed }).map(({ lat, lng }) => ({
    lat: lat - DEFAULT_PLACE.lat + town.lat,
    lng: ((lng - DEFAULT_PLACE.lng) * girthAt(DEFAULT_PLACE)) / girthAt(town) + town.lng,
  }));

async function rideRoute(by: RestAccount, name: string, way: LatLng[], hoursAgo: number) {
  const [id, from] = [uniqueName(), Date.now() - hoursAgo * HOUR_MS];
  const fixes = fixesAlong(way, 19, from);
  const legs = [{ from, to: fixes.at(-1)!.at }];
  await by.call('submitRide', { id, legs, fixes: packFixes(fixes) });
  return (await by.call('saveRoute', { from: { kind: 'ride', id }, name })).route;
}

async function ownThings(rider: RestAccount, friend: RestAccount, place: LatLng) {
  await rider.call('saveScooter', {
    id: uniqueName(),
    make: 'Apollo',
    model: 'City Pro',
    year: 2024,
    startKm: 860,
    mods: ['Tubeless tyres', 'Bar-end mirror'],
    photos: [await photo(rider, paintedWall(gold, teal))],
  });
  const [gear, scooter] = [
    await photo(rider, helmet(mint, plum)),
    await photo(friend, parkedScooter(gold, teal)),
  ];
  await rider.call(
    'saveListing',
    offerOf(gear, { title: 'Plum helmet, size L', category: 'accessory', priceMinor: 3000, place }),
  );
  const description = 'One careful owner. The battery still does 15 miles.';
  await friend.call('saveListing', offerOf(scooter, { description, place }));
}

async function talk(rider: RestAccount, friend: RestAccount, routeId: string) {
  const postId = uniqueName();
  await rider.call('publishPost', {
    id: postId,
    text: 'Found a way to work with hardly a traffic light on it.',
    media: [await photo(rider, harbour(LIGHTS.golden))],
    track: { kind: 'route', id: routeId },
    audience: 'friends',
  });
  const text = 'Stealing this for Monday.';
  await friend.call('addComment', { id: uniqueName(), postId, parentId: null, text });

  const chat = directId(rider.uid, friend.uid);
  await say(friend, chat, uniqueName(), 'Are you coming on Saturday?');
  await say(rider, chat, uniqueName(), 'Wouldn’t miss it. Charging now!');
  await say(friend, chat, uniqueName(), 'See you at the bridge.');
}

/** A rider who has one of everything, made through the real callables. */
export async function liveALife(town: LatLng): Promise<Life> {
  const look = { ...LOOKS.volt_jules, jacket: teal, helmet: gold };
  const rider = await signUp('Jordan Ellis', look, 'Commuter by day, explorer at weekends.');
  const friend = await signUp('Sam Whitfield', { ...LOOKS.siobhan, jacket: plum, helmet: cream });
  const stranger = await signUp('Lucia Ferrer', { ...LOOKS.priya_rides, jacket: coral });
  await rider.call('changeTie', { riderId: friend.uid, change: 'follow' });
  await friend.call('changeTie', { riderId: rider.uid, change: 'follow' });

  const commute = streetsOf(town, 7.4, 11);
  await rideRoute(rider, 'Sunday loop', streetsOf(town, 21.6, 5), 70);
  const route = await rideRoute(rider, 'Green wave to work', commute, 7);
  const { id, name } = await rideRoute(friend, 'Coffee run', streetsOf(town, 5.2, 8), 50);
  await friend.call('changeRoute', { id, name, visibility: 'public' });

  await ownThings(rider, friend, town);
  await propose(stranger, await foundClan('River Rollers', rider, friend));
  const plan = planAt(commute[Math.floor(commute.length / 4)]!, {
    description: 'An easy hour, with ice cream at the end.',
    startsAt: dayjs().add(3, 'day').hour(18).startOf('hour').valueOf(),
    savedRouteId: route.id,
  });
  await organise(rider, plan, friend);

  const lap = streetsOf(town, 6, 2).filter((place) => metresBetween(place, town) > 100);
  const words = { title: 'Lunchtime lap', description: 'Back at your desk within the hour.' };
  const meetupId = await startMeetup(adminDb, friend, lap, words);
  await rider.call('joinMeetup', { id: meetupId });
  await talk(rider, friend, route.id);

  return {
    rider,
    friend,
    async friendRides(kind) {
      const follower = new PathFollower(lap.values());
      follower.advance(80);
      const audience = { kind, id: kind === 'meetup' ? meetupId : null };
      await new LiveRide(friend, follower, audience).publish(18);
    },
  };
}
