import type { Firestore } from 'firebase-admin/firestore';

import { collection } from '../core/documents';

/** The record that one rider follows, or blocks, another. */
export const pairRef = <Name extends 'follows' | 'blocks'>(
  db: Firestore,
  name: Name,
  fromId: string,
  toId: string,
) => collection(db, name).doc(`${fromId}_${toId}`);
