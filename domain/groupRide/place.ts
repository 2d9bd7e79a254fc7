import { isQuiet } from '../live/sighting';
import { HOUR_MS } from '../time';
import { least, type Spot } from './bunches';
import { type Course, type Pass, passesBy } from './course';
import { GROUP_LIMITS } from './limits';

/** A part of the course, in metres from its start. Further laps count on. */
export interface Stretch {
  readonly tailM: number;
  readonly frontM: number;
}

interface Motion {
  readonly spot: Spot;
  readonly heading: number | null;
  readonly speedKmh: number;
}

interface Earlier {
  readonly alongM: number;
  readonly agoMs: number;
}

const MOVING_KMH = 5;
const BRISK_KMH = 30;

/** What speaks against a pass, each worth so many metres of distance from it. */
const AGAINST = {
  headingAcross: { moving: 60, standing: 40 },
  eachMetreOutOfReach: 0.5,
  eachMetreFromGroup: 0.1,
  farFromGroup: { inDoubt: 60, followed: 10 },
  leapTowardGroup: 120,
  otherLeap: 250,
} as const;

const metresFrom = ({ tailM, frontM }: Stretch, alongM: number): number =>
  Math.max(0, tailM - alongM, alongM - frontM);

function onLapNearest(alongM: number, pass: Pass, lapM: number): Pass {
  return { ...pass, alongM: pass.alongM + lapM * Math.round((alongM - pass.alongM) / lapM) };
}

/**
 * How far along the course a rider is, and how far off it. Where it comes by more than once, the
 * nearest pass says nothing at 50 m, so the heading, the earlier place and the group's decide.
 */
export function placeOn(
  course: Course,
  { spot, heading, speedKmh }: Motion,
  earlier: Earlier | null,
  group: Stretch,
): Pick<Pass, 'alongM' | 'offM'> {
  const isMoving = speedKmh >= MOVING_KMH;

  const { lapM } = course;

  function againstGettingTo(pass: Pass): number {
    const awayM = metresFrom(group, pass.alongM);
    // In doubt, a rider is taken to be with the group, which raises no alert.
    const isInDoubt = !earlier || isQuiet(earlier.agoMs, true);
    const beingAway = Math.min(
      AGAINST.farFromGroup[isInDoubt ? 'inDoubt' : 'followed'],
      awayM * AGAINST.eachMetreFromGroup,
    );
    if (!earlier) return beingAway;

    const reachM = (Math.max(BRISK_KMH, speedKmh) * 1000 * earlier.agoMs) / HOUR_MS;
    const reach = { tailM: earlier.alongM, frontM: earlier.alongM + reachM };
    // A rider who sat out a lap and rides on among the others is on their lap.
    const isLapped = lapM && isMoving && awayM <= GROUP_LIMITS.onRouteM;
    const { alongM } = isLapped ? onLapNearest(earlier.alongM, pass, lapM) : pass;
    const isToward = awayM + GROUP_LIMITS.onRouteM < metresFrom(group, earlier.alongM);
    const leap = isToward ? AGAINST.leapTowardGroup : AGAINST.otherLeap;
    return Math.min(leap, metresFrom(reach, alongM) * AGAINST.eachMetreOutOfReach) + beingAway;
  }

  const against = (pass: Pass): number =>
    pass.offM +
    (1 - pass.agreement) * AGAINST.headingAcross[isMoving ? 'moving' : 'standing'] +
    againstGettingTo(pass);

  const passes = passesBy(course, spot, heading);
  const laps = [earlier?.alongM ?? [], (group.tailM + group.frontM) / 2].flat();
  const choices = lapM
    ? laps.flatMap((nearM) => passes.map((pass) => onLapNearest(nearM, pass, lapM)))
    : passes;
  return {
    alongM: Math.round(least(choices, against)?.alongM ?? 0),
    offM: Math.min(...passes.map(({ offM }) => offM)),
  };
}
