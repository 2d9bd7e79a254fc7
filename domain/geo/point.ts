export interface LatLng {
  readonly lat: number;
  readonly lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Brings a longitude, or a difference of two, into [-180, 180). */
export function wrapLng(lng: number): number {
  return lng >= -180 && lng < 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function metresBetween(a: LatLng, b: LatLng): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, north ** 2 + shrink * east ** 2)));
}

/** Degrees clockwise from north, in [0, 360). */
export function bearingBetween(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const turn = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(turn) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Where one arrives after `metres` along a great circle. */
export function travel(from: LatLng, bearingDeg: number, metres: number): LatLng {
  const arc = metres / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(lat),
  );
  return { lat: lat / RADIANS_PER_DEGREE, lng: wrapLng(from.lng + turn / RADIANS_PER_DEGREE) };
}

export function metresAlong(path: readonly LatLng[]): number {
  return path.reduce(
    (sum, place, index) => sum + metresBetween(path[index - 1] ?? place, place),
    0,
  );
}

/** The place that lies `share` of the way along a short, straight step. */
export function partWay(from: LatLng, to: LatLng, share: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: wrapLng(from.lng + wrapLng(to.lng - from.lng) * share),
  };
}
