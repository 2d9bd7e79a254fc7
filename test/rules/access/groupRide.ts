import { NO_GROUP } from '@/domain/groupRide/group';

import type { Rows } from './row';

export const GROUP_RIDE = {
  groupRides: { id: (owner) => owner, data: () => ({ group: NO_GROUP }), allowed: {} },
} satisfies Rows;
