import type { Firestore } from 'firebase-admin/firestore';

import { collection, PATIENT, readAll } from '../core/documents';

/** For whatever hears from the store that a subscription began or ended. No callable leads here. */
export function setSubscriber(db: Firestore, uid: string, isSubscriber: boolean): Promise<void> {
  const [accessRef, userRef] = [
    collection(db, 'access').doc(uid),
    collection(db, 'users').doc(uid),
  ];
  return db.runTransaction(async (transaction) => {
    const [access, profile] = await readAll(transaction, accessRef, userRef);
    // A store goes on reporting after the account has been deleted.
    if (!access || !profile) return;
    transaction.update(accessRef, { isSubscriber }).update(userRef, { isSubscriber });
  }, PATIENT);
}
