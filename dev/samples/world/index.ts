import type { Preferences } from '@/domain/rider/preferences';

import type { Handle } from '../looks';
import type { Sample } from '../stage';

const SHARING: readonly [Handle, Preferences['worldSharing']][] = [
  ['marisol_v', 'everyone'],
  ['yusuf_d', 'everyone'],
  ['pilsen_nico', 'everyone'],
  ['deshawn312', 'friends'],
  ['tomek', 'friends'],
  ['priya_rides', 'friends'],
];

/** Their past rides have explored their worlds already. */
export const samples: readonly Sample[] = SHARING.map(([handle, worldSharing]) => ({
  id: `world-${handle}`,
  make: ({ as, db }) => db.doc(`preferences/${as(handle).uid}`).update({ worldSharing }),
}));
