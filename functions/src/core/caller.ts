import * as ipaddr from 'ipaddr.js';

import type { AccessDocument } from './documents';
import { refusal } from './refusal';

export interface Caller {
  readonly uid: string | null;
  /** An IPv4 address or an IPv6 /64, since one subscriber holds a whole /64. */
  readonly network: string;
}

const GROUPS_IN_64_BITS = 4;

/**
 * Cloud Run appends the address that it saw to whatever X-Forwarded-For the caller sent, so only
 * the last entry is trusted. Express's `ip` is the first, which the caller can choose.
 */
export function networkOf(forwardedFor: string | undefined): string {
  const last = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(last)) return 'unknown';

  const address = ipaddr.process(last);
  if (!(address instanceof ipaddr.IPv6)) return address.toString();
  const groups = address.parts.slice(0, GROUPS_IN_64_BITS).map((group) => group.toString(16));
  return `${groups.join(':')}::/64`;
}

export function requireSignedIn({ uid }: Caller): string {
  if (uid === null) throw refusal('signed_out');
  return uid;
}

/** A token outlives hiding and deletion by up to an hour, so the stored status decides. */
export function requireActive(access: AccessDocument | undefined): AccessDocument {
  if (access?.status !== 'active') throw refusal('not_active');
  return access;
}
