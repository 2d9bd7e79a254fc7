import { travel } from '@/domain/geo/point';
import { MARKET_LIMITS, type Offer } from '@/domain/market/listing';
import { HOUR_MS } from '@/domain/time';
import { collection } from '@/functions/src/core/documents';

import { PAINTS } from '../../art/pictures/lights';
import type { Drawing } from '../../art/pictures/shapes';
import { DEFAULT_PLACE } from '../../city/chicago';
import type { Handle } from '../looks';
import type { Sample } from '../stage';
import { uploadPicture } from '../upload';
import { charger, helmet, lock, parkedScooter, tyres } from './goods';

interface Ware extends Omit<Offer, 'photos' | 'currency'> {
  readonly by: Handle;
  readonly drawings: readonly Drawing[];
  readonly hoursAgo: number;
}

const { coral, gold, mint, pink, plum, teal } = PAINTS;
const WIDTHS = { full: 800, card: 800 };
const away = (bearing: number, km: number) => travel(DEFAULT_PLACE, bearing, km * 1000);

const WARES: readonly Ware[] = [
  {
    id: 'sample-commuter',
    by: 'marisol_v',
    title: 'Ninebot Max G30, new rear tyre',
    description:
      'Two summers of commuting, 1,400 miles. Still does about 28 miles on a charge. Always kept indoors. Comes with its charger and a phone mount.',
    category: 'scooter',
    condition: 'used',
    priceMinor: 38_000,
    place: away(300, 3),
    hoursAgo: 2,
    drawings: [parkedScooter(mint, coral), parkedScooter(mint, coral, -1)],
  },
  {
    id: 'sample-helmet',
    by: 'hana_k',
    title: 'Commuter helmet, size M',
    description: 'A gift in the wrong size. Never worn, tags still on.',
    category: 'accessory',
    condition: 'new',
    priceMinor: 4500,
    place: away(345, 4),
    hoursAgo: 7,
    drawings: [helmet(gold, coral)],
  },
  {
    id: 'sample-tyres',
    by: 'tomek',
    title: 'Pair of 8.5" solid tyres',
    description: 'They fit the Xiaomi M365 and Pro. Warm them in hot water first.',
    category: 'part',
    condition: 'new',
    priceMinor: 2450,
    place: away(290, 7),
    hoursAgo: 20,
    drawings: [tyres(pink)],
  },
  {
    id: 'sample-lock',
    by: 'deshawn312',
    title: 'U-lock with two keys',
    description: 'Scratched but sound. Yours if you pick it up.',
    category: 'accessory',
    condition: 'used',
    priceMinor: 0,
    place: away(180, 2),
    hoursAgo: 50,
    drawings: [lock(teal)],
  },
  {
    id: 'sample-donor',
    by: 'pilsen_nico',
    title: 'Xiaomi M365 with a dead battery',
    description: 'The motor, controller and display all work.',
    category: 'scooter',
    condition: 'for_parts',
    priceMinor: 6000,
    place: away(220, 4),
    hoursAgo: 100,
    drawings: [parkedScooter(plum, gold)],
  },
  {
    id: 'sample-charger',
    by: 'noor_h',
    title: '42 V charger, 2 A',
    description: 'My spare from the office.',
    category: 'part',
    condition: 'used',
    priceMinor: 1500,
    place: away(320, 15),
    hoursAgo: 170,
    drawings: [charger(coral)],
  },
];

export const samples: readonly Sample[] = WARES.map(({ by, drawings, hoursAgo, ...offer }) => ({
  id: `listing-${offer.id}`,
  async make({ as, db }) {
    const photos = await Promise.all(
      drawings.map((drawing) =>
        uploadPicture(as(by), { drawing, crop: 'wide', alt: offer.title }, WIDTHS),
      ),
    );
    await as(by).call('saveListing', { ...offer, photos, currency: 'USD' });
    const createdAt = Date.now() - hoursAgo * HOUR_MS;
    await collection(db, 'listings')
      .doc(offer.id)
      .update({ createdAt, rankAt: createdAt, expiresAt: createdAt + MARKET_LIMITS.listedMs });
  },
}));
