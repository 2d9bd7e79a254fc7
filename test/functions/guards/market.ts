import { MARKET_LIMITS } from '@/domain/market/listing';

import { offerOf } from '../../support/offers';
import { photoOf, times } from '../harness';
import type { Guards } from './guard';

const photo = photoOf('ann');
const filter = { sought: '', category: null, within: null };

export const MARKET = {
  findListings: {
    input: { filter, after: null },
    wrong: [
      { filter: { ...filter, category: 'car' } },
      { filter: { ...filter, within: { km: 5000, of: { lat: 0, lng: 0 } } } },
      { after: [1, 'a/b'] },
    ],
  },
  saveListing: {
    input: offerOf(photo),
    wrong: [
      { photos: [] },
      { photos: times(MARKET_LIMITS.mostListingPhotos + 1, photo) },
      { photos: [{ ...photo, kind: 'video' }] },
      { title: ' ab ' },
      { title: 'a'.repeat(MARKET_LIMITS.longestTitle + 1) },
      { priceMinor: -1 },
      { priceMinor: 249.9 },
      { currency: 'ZZZ' },
      { place: { lat: 91, lng: 0 } },
    ],
  },
  changeListing: { input: { id: 'listing-1', change: 'sold' }, wrong: [{ change: 'unhide' }] },
  deleteListing: { input: { id: 'listing-1' }, wrong: [{ id: 'a/b' }] },
} satisfies Guards;
