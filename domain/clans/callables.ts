import { z } from 'zod';

import { idSchema } from '../id';
import { BY_NAME, NEWEST_FIRST, type QueryShapes } from '../queryShape';
import { type Clan, clanFormSchema } from './clan';

const pair = z.strictObject({ clanId: idSchema, riderId: idSchema });

export const CLAN_INPUTS = {
  /** Founds a clan, or changes the one that the caller leads. */
  saveClan: clanFormSchema,
  /** The rider asks, or the leader invites. Once both have, the rider is in. */
  proposeMember: pair,
  /** Ends a request, an invitation or a membership. The rider can, and so can the leader. */
  dropMember: pair,
  handOverClan: pair,
} as const;

export interface ClanOutputs {
  saveClan: { clan: Clan };
  proposeMember: { status: 'requested' | 'invited' | 'active' };
  dropMember: null;
  handOverClan: null;
}

export const CLAN_QUERIES = {
  clansByPrefix: {
    collection: 'clans',
    where: { prefixes: 'array-contains', hidden: '==' },
    orderBy: { memberCount: 'desc', __name__: 'desc' },
  },
  clansOfWeek: {
    collection: 'clans',
    where: { week: '==', hidden: '==' },
    orderBy: { weeklyKm: 'desc', __name__: 'desc' },
  },
  clanOfRider: {
    collection: 'clans',
    where: { memberIds: 'array-contains', hidden: '==' },
    orderBy: BY_NAME,
  },
  requestsToClan: { collection: 'clanRequests', where: { clanId: '==' }, orderBy: NEWEST_FIRST },
  requestsOfRider: { collection: 'clanRequests', where: { userId: '==' }, orderBy: NEWEST_FIRST },
} as const satisfies QueryShapes;
