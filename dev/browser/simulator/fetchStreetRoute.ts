import type { LatLng } from '@/domain/geo/point';

import type { RouteWish } from '../../city/route';
import { TOOLS_URL } from '../addresses';

export async function fetchStreetRoute({ from, km, seed }: RouteWish): Promise<LatLng[]> {
  const response = await fetch(
    `${TOOLS_URL}/city/route?lat=${from.lat}&lng=${from.lng}&km=${km}&seed=${seed}`,
  );
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
