import { SOCIAL_LIMITS } from '@/domain/social/limits';

import { spend } from '../core/allowances';
import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { viewerOf } from '../core/viewer';
import { toRider } from '../riders/onboarding';
import { countBlocks, withoutBlocked } from './blockers';
import { MOST_SPARE_MATCHES } from './limits';

const AFTER_EVERY_HANDLE_CHARACTER = '~';

export const searchRiders: Handler<'searchRiders'> = async (server, { prefix }, caller) => {
  const { db } = server;
  const { uid, access } = await viewerOf(db, caller);
  await spend(server, [{ limit: 'searchesPerRider', holder: uid }]);

  // One more than the blocks, since the caller may match too.
  const spare = Math.min(countBlocks(access) + 1, MOST_SPARE_MATCHES);
  const { docs } = await buildQuery(db, 'ridersByHandle', { status: 'active' })
    .startAt(prefix)
    .endBefore(prefix + AFTER_EVERY_HANDLE_CHARACTER)
    .limit(SOCIAL_LIMITS.mostSearchResults + spare)
    .get();

  const others = docs.filter(({ id }) => id !== uid);
  const riders = (await withoutBlocked(db, { uid, access }, others))
    .slice(0, SOCIAL_LIMITS.mostSearchResults)
    .map((found) => toRider(found.id, found.data()));
  return { riders };
};
