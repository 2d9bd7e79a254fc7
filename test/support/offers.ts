import type { Offer } from '@/domain/market/listing';
import type { Media } from '@/domain/media/media';

import { uniqueName } from './backend';

export const offerOf = (photo: Media, changes: Partial<Offer> = {}): Offer => ({
  id: uniqueName(),
  title: 'Commuter scooter',
  description: '',
  category: 'scooter',
  condition: 'used',
  priceMinor: 25_000,
  currency: 'USD',
  photos: [photo],
  place: { lat: 41.88, lng: -87.63 },
  ...changes,
});
