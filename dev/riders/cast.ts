import { type LatLng, travel } from '@/domain/geo/point';
import type { Preferences } from '@/domain/rider/preferences';

import { DEFAULT_PLACE } from '../city/chicago';

/** A circle whose streets a rider never leaves. */
interface Patch {
  readonly centre: LatLng;
  readonly radiusM: number;
}

export interface SampleRider {
  readonly handle: string;
  readonly name: string;
  readonly kmh: number;
  /** Ridden before today, which decides the rank. */
  readonly pastKm: number;
  readonly patch: Patch;
  readonly seed: number;
  /** Everyone, unless given. */
  readonly audience?: Preferences['audience'];
}

export const sampleUid = (handle: string): string => `sample-${handle.replaceAll('_', '-')}`;

const away = (bearing: number, metres: number, radiusM: number): Patch => ({
  centre: travel(DEFAULT_PLACE, bearing, metres),
  radiusM,
});

const FRIENDS_ONLY = { audience: { kind: 'friends', id: null } } as const;

/** One patch and seed give one route and one pace. */
const TOGETHER = { kmh: 18, patch: away(270, 200, 400), seed: 20 };

/** The first six stay within 600 m of the default place, so that the first map is never empty. */
export const CAST: readonly SampleRider[] = [
  { handle: 'marisol_v', name: 'Marisol Vega', kmh: 19, pastKm: 263, patch: away(0, 0, 450) },
  { handle: 'deshawn312', name: 'DeShawn Carter', kmh: 23, pastKm: 88, patch: away(0, 150, 450) },
  {
    handle: 'priya_rides',
    name: 'Priya Raman',
    kmh: 17,
    pastKm: 31,
    patch: away(180, 150, 450),
    ...FRIENDS_ONLY,
  },
  { handle: 'tomek', name: 'Tomek Wiśniewski', kmh: 21, pastKm: 124, patch: away(240, 100, 420) },
  { handle: 'hana_k', name: 'Hana Kobayashi', kmh: 15, pastKm: 7, patch: away(330, 150, 430) },
  { handle: 'loop_owl', name: 'Owen Lindqvist', kmh: 20, pastKm: 57, patch: away(150, 100, 450) },
  { handle: 'amara_o', name: 'Amara Okafor', pastKm: 72, ...TOGETHER },
  { handle: 'yusuf_d', name: 'Yusuf Demir', kmh: 24, pastKm: 256, patch: away(350, 1700, 900) },
  { handle: 'bea', name: 'Bea', pastKm: 0, ...TOGETHER },
  { handle: 'wei_on_wheels', name: 'Wei Zhang', kmh: 20, pastKm: 44, patch: away(190, 3900, 1400) },
  {
    handle: 'pilsen_nico',
    name: 'Nico Álvarez',
    kmh: 25,
    pastKm: 96,
    patch: away(220, 4200, 1800),
  },
  { handle: 'siobhan', name: 'Siobhán O’Leary', pastKm: 19, ...TOGETHER },
  {
    handle: 'volt_jules',
    name: 'Jules Baptiste',
    kmh: 22,
    pastKm: 63,
    patch: away(305, 5000, 2000),
  },
  { handle: 'noor_h', name: 'Noor Haddad', kmh: 19, pastKm: 12, patch: away(310, 7500, 1800) },
].map((rider, seed) => ({ seed, ...rider }));
