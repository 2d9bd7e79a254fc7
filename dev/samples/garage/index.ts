import type { CallableInput } from '@/domain/callables';
import { setSubscriber } from '@/functions/src/riders/subscription';

import { PAINTS } from '../../art/pictures/lights';
import { paintedWall } from '../../art/pictures/scenes';
import { CAST } from '../../riders/cast';
import { pastRide } from '../../riders/pastRides';
import type { Handle } from '../looks';
import type { Sample } from '../stage';
import { uploadPicture } from '../upload';

interface SampleScooter extends Omit<CallableInput<'saveScooter'>, 'id' | 'photos'> {
  readonly owner: Handle;
  readonly paints?: readonly [wall: string, trim: string];
}

const SUBSCRIBER: Handle = 'tomek';

const SCOOTERS: readonly SampleScooter[] = [
  {
    owner: SUBSCRIBER,
    make: 'Kaabo',
    model: 'Mantis 8',
    year: 2023,
    startKm: 3120,
    mods: ['Hydraulic brakes', 'Steering damper', 'Walnut deck'],
    paints: [PAINTS.cream, PAINTS.coral],
  },
  {
    owner: SUBSCRIBER,
    make: 'Xiaomi',
    model: 'M365',
    year: 2019,
    startKm: 6480,
    mods: ['Rebuilt battery'],
  },
  {
    owner: 'marisol_v',
    make: 'Segway',
    model: 'Max G2',
    year: 2024,
    startKm: 1150,
    mods: ['Brighter headlight', 'Mirror'],
    paints: [PAINTS.mint, PAINTS.gold],
  },
  { owner: 'deshawn312', make: 'NIU', model: 'KQi3 Pro', year: 2025, startKm: 410, mods: [] },
];

const PUBLIC_ROUTES: readonly (readonly [Handle, string])[] = [
  ['hana_k', 'First spin downtown'],
  ['noor_h', 'Quiet streets out west'],
  ['pilsen_nico', 'The mural tour'],
];

const subscription: Sample = {
  id: 'subscription',
  make: ({ as, db }) => setSubscriber(db, as(SUBSCRIBER).uid, true),
};

const scooters = SCOOTERS.map(({ owner, paints, ...details }, index): Sample => ({
  id: `scooter-${index}`,
  async make({ as }) {
    const picture =
      paints &&
      ({ drawing: paintedWall(...paints), crop: 'wide', alt: 'A scooter by a wall' } as const);
    const photos = picture
      ? [await uploadPicture(as(owner), picture, { full: 960, card: 960 })]
      : [];
    await as(owner).call('saveScooter', { id: `sample-${index}`, photos, ...details });
  },
}));

const routes = PUBLIC_ROUTES.map(([author, name]): Sample => ({
  id: `public-route-${author}`,
  async make({ as }) {
    const ride = pastRide(
      CAST.find(({ handle }) => handle === author)!,
      0,
    );
    await as(author).call('submitRide', ride);
    const { route } = await as(author).call('saveRoute', {
      from: { kind: 'ride', id: ride.id },
      name,
    });
    await as(author).call('changeRoute', { id: route.id, name, visibility: 'public' });
  },
}));

export const samples: readonly Sample[] = [subscription, ...scooters, ...routes];
