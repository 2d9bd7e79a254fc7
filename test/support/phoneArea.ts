import { type LatLng, travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import type { RiderSession } from '@/lib/services/riderSession';

/** Posts a square private area named Home. */
export function postHomeArea({ outbox }: RiderSession, centre: LatLng) {
  const outline = encodePath([0, 90, 180, 270].map((bearing) => travel(centre, bearing, 400)));
  const area = { id: 'home', name: 'Home', outline };
  return outbox.post(`area/${area.id}`, 'area', { id: area.id, area });
}
