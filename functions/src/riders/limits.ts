import { FieldValue, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { collection } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Viewer } from '../core/viewer';

/** Exact in a transaction that has read the rider's access document and ends with `takeTurn`. */
export async function isAtLimit(held: Query, most: number): Promise<boolean> {
  return most < Infinity && (await held.limit(most).count().get()).data().count >= most;
}

/** Makes one rider's parallel transactions run one after another. */
export function takeTurn(db: Firestore, transaction: Transaction, { uid }: Viewer): void {
  transaction.update(collection(db, 'access').doc(uid), { turns: FieldValue.increment(1) });
}

/** After a lapse the oldest stay editable, and the rest are read-only. */
export async function requireWithinLimit(older: Query, most: number): Promise<void> {
  if (await isAtLimit(older, most)) throw refusal('read_only');
}
