import type { Signal } from '@/domain/recording/signal';
import type { AlertAccess } from '@/lib/ports/DeviceAlerts';
import type { LocationPermissions } from '@/lib/ports/LocationSource';
import type { PowerLimits } from '@/lib/ports/PowerState';

import type { RiderStorage } from './storage/riderStorage';

export interface PhoneFacts extends LocationPermissions, PowerLimits {
  readonly signal: Signal;
  readonly hasRoom: boolean;
  readonly alerts: AlertAccess | null;
}

const TROUBLES = ['risky', 'blocked'] as const;

type Verdict = 'fine' | (typeof TROUBLES)[number];
export type Remedy =
  'askWhileUsing' | 'askAlways' | 'askAlerts' | 'openSettings' | keyof PowerLimits;

export interface Check {
  readonly name:
    | 'services'
    | 'permission'
    | 'precision'
    | 'signal'
    | 'always'
    | 'alerts'
    | 'room'
    | keyof PowerLimits;
  /** `waiting` while an earlier check stands in its way. */
  readonly state: Verdict | 'optional' | 'waiting' | 'searching';
  /** What a button can do about it. */
  readonly remedy: Remedy | null;
}

export interface TrackingHealth {
  readonly verdict: Verdict;
  /** The gravest first. */
  readonly checks: readonly Check[];
}

function check(
  name: Check['name'],
  passes: boolean | null,
  otherwise: Check['state'],
  remedy: Remedy | null = null,
): Check {
  if (passes === false) return { name, state: otherwise, remedy };
  return { name, state: passes ? 'fine' : 'waiting', remedy: null };
}

export const remedyForAlerts = (access: AlertAccess): Remedy =>
  access === 'unasked' ? 'askAlerts' : 'openSettings';

export function judgeTracking(facts: PhoneFacts): TrackingHealth {
  const { access, always, signal, saver, optimised, hasRoom, alerts } = facts;
  const isOn = access !== 'switched_off';
  const isPrecise = access === 'precise';
  const isAllowed = isPrecise || access === 'approximate';
  const toAllow = access === 'unasked' ? 'askWhileUsing' : 'openSettings';

  const checks = [
    check('services', isOn, 'blocked', 'openSettings'),
    check('permission', isOn ? isAllowed : null, 'blocked', toAllow),
    check('precision', isAllowed ? isPrecise : null, 'blocked', 'openSettings'),
    check(
      'signal',
      isPrecise ? signal === 'good' : null,
      signal === 'searching' ? signal : 'risky',
    ),
    check('always', isPrecise ? always : null, 'optional', 'askAlways'),
    check('saver', !saver, 'risky', 'saver'),
    ...(optimised === null ? [] : [check('optimised', !optimised, 'risky', 'optimised')]),
    ...(alerts ? [check('alerts', alerts === 'allowed', 'optional', remedyForAlerts(alerts))] : []),
    check('room', hasRoom, 'blocked'),
  ];
  const gravityOf = ({ state }: Check): number => TROUBLES.findIndex((one) => one === state);
  return {
    verdict: TROUBLES[Math.max(...checks.map(gravityOf))] ?? 'fine',
    checks: checks.sort((a, b) => gravityOf(b) - gravityOf(a)),
  };
}

/** About what two hours of fixes take. */
const RIDE_CHARS = 64_000;

/** The system tells nothing of the app's own quota, so this tries a write. */
export async function hasRoomForRide(storage: RiderStorage): Promise<boolean> {
  try {
    await storage.write('roomCheck', ' '.repeat(RIDE_CHARS));
    await storage.remove(['roomCheck']);
    return true;
  } catch {
    return false;
  }
}
