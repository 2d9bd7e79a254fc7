import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { collection, type Documents } from '../core/documents';

/** The record that one rider follows, or blocks, another. */
export const pairRef = <Name extends 'follows' | 'blocks'>(
  db: Firestore,
  name: Name,
  fromId: string,
  toId: string,
): DocumentReference<Documents[Name]> => collection(db, name).doc(`${fromId}_${toId}`);
