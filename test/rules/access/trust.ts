import type { Row, Rows } from './row';

/** Moderators too read these through callables alone. */
const SEALED: Row = {
  id: (owner) => owner,
  data: (ownerId) => ({ ownerId, targetType: 'comment', targetId: 'first' }),
  listedBy: ['ownerId'],
  allowed: {},
};

export const TRUST = { cases: SEALED, withheld: SEALED, decisions: SEALED } satisfies Rows;
