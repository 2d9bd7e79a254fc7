import { metresIn, PathFollower } from '@/dev/city/pathFollower';
import { type Draw, seededRandom } from '@/dev/city/seededRandom';
import { type LatLng, metresBetween, travel } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { MINUTE_MS } from '@/domain/time';

const SIGMA_M = 5000;
const STEP_MS = 250;

export interface CrowdRider {
  readonly id: string;
  readonly kmh: number;
  /** Riders set off over a minute, so that their writes don't come in step. */
  readonly startsAfterMs: number;
  /** How far into its period the rider's beacon is by then, as in a city that has long been riding. */
  readonly beaconAgeMs: number;
  readonly follower: PathFollower;
}

/** Straight legs, each taken by the Metropolis rule, so the crowd keeps its shape as it rides. */
function* roam(start: LatLng, centre: LatLng, draw: Draw): Generator<LatLng> {
  const density = (place: LatLng) => Math.exp(-((metresBetween(centre, place) / SIGMA_M) ** 2) / 2);
  yield start;
  for (let place = start; ;) {
    const next = travel(place, draw(0, 360), draw(200, 1500));
    if (draw(0, density(place)) < density(next)) yield (place = next);
  }
}

/** Riders spread normally around a centre, so many that `inRange` of them start within 10 km. */
export function gatherCrowd(centre: LatLng, inRange: number, seed: number): CrowdRider[] {
  const draw = seededRandom(seed);
  const crowd: CrowdRider[] = [];
  for (let near = 0; near < inRange;) {
    const awayM = SIGMA_M * Math.sqrt(-2 * Math.log(1 - draw(0, 1)));
    if (awayM <= LIVE_LIMITS.rangeM) near++;
    const start = travel(centre, draw(0, 360), awayM);
    crowd.push({
      id: `crowd-${crowd.length}`,
      kmh: Math.round(draw(12, 25)),
      startsAfterMs: Math.floor(draw(0, MINUTE_MS)),
      beaconAgeMs: seededRandom(crowd.length)(0, LIVE_LIMITS.beaconEveryMs),
      follower: new PathFollower(roam(start, centre, seededRandom(Math.floor(draw(0, 2 ** 31))))),
    });
  }
  return crowd;
}

/** Moves each rider on every five seconds, for good, so it is for simulated clocks. */
export function keepRiding(
  crowd: readonly CrowdRider[],
  publish: (rider: CrowdRider, place: LatLng) => void,
): void {
  const { publishEveryMs } = LIVE_LIMITS;
  let sinceStartMs = 0;
  // One timer for all, since a simulated clock searches every timer at each step.
  setInterval(() => {
    sinceStartMs += STEP_MS;
    for (const rider of crowd) {
      const riddenMs = sinceStartMs - rider.startsAfterMs;
      if (riddenMs < 0 || riddenMs % publishEveryMs >= STEP_MS) continue;
      publish(rider, rider.follower.advance(metresIn(publishEveryMs, rider.kmh)));
    }
  }, STEP_MS);
}
