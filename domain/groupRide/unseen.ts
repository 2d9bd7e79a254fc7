import { gapBetween, least } from './bunches';
import type { Member } from './member';

/** A rider who was visible in two summaries running. */
export interface Step {
  readonly from: Member;
  readonly to: Member;
}

const IN_COMPANY_M = 100;
/** The share of another rider's way by which one who rides alone may gain or lose. */
const DRIFT = 0.5;

/** Guesses that a rider who is not visible has kept up with whoever was nearest to them. */
export function carryAlong(member: Member, steps: readonly Step[], byRoute: boolean): Member {
  const gapTo = ({ from }: Step): number =>
    byRoute ? Math.abs(from.alongM - member.alongM) : gapBetween(from.spot, member.spot);
  const step = least(steps, gapTo) ?? { from: member, to: member };
  const { from, to } = step;
  const driftM = gapTo(step) > IN_COMPANY_M ? DRIFT * gapBetween(from.spot, to.spot) : 0;
  return {
    ...member,
    seen: null,
    alongM: member.alongM + to.alongM - from.alongM,
    spot: {
      x: member.spot.x + to.spot.x - from.spot.x,
      y: member.spot.y + to.spot.y - from.spot.y,
    },
    doubtM: Math.max(IN_COMPANY_M, member.doubtM) + driftM,
  };
}
