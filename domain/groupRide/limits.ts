import { MINUTE_MS, SECOND_MS } from '../time';

export const GROUP_LIMITS = {
  opensBeforeMs: 30 * MINUTE_MS,
  askEveryMs: 15 * SECOND_MS,
  summaryLastsMs: 10 * SECOND_MS,
  breakM: 500,
  breakLastsMs: 30 * SECOND_MS,
  /** This near, a rider has reached the group, and a break has closed. */
  togetherM: 300,
  offRouteM: 200,
  onRouteM: 100,
  atMeetingPointM: 150,
  /** A rider who has not been visible for this long has gone home. */
  forgottenAfterMs: 15 * MINUTE_MS,
  /** How long a rider can stand with the group and stay in sight. */
  longestWaitMs: 30 * MINUTE_MS,
  signalLastsMs: 5 * MINUTE_MS,
} as const;

export const opensAt = ({ startsAt }: { readonly startsAt: number }): number =>
  startsAt - GROUP_LIMITS.opensBeforeMs;
