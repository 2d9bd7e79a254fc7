import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { type Caller, requireActive, requireSignedIn } from './caller';
import { type AccessDocument, collection, type UserDocument } from './documents';
import { refusal } from './refusal';

/** An active rider, with all that decides what they may see. */
export interface Viewer {
  readonly uid: string;
  readonly access: AccessDocument;
}

export interface Actor extends Viewer {
  readonly profile: UserDocument;
}

export async function viewerOf(db: Firestore, caller: Caller): Promise<Viewer> {
  const uid = requireSignedIn(caller);
  return { uid, access: requireActive((await collection(db, 'access').doc(uid).get()).data()) };
}

/** Null for a rider who is not active. */
export async function findViewer(db: Firestore, uid: string): Promise<Viewer | null> {
  const access = (await collection(db, 'access').doc(uid).get()).data();
  return access?.status === 'active' ? { uid, access } : null;
}

/** For what is done in the caller's name. It costs one read more than a viewer. */
export async function actorOf(db: Firestore, caller: Caller): Promise<Actor> {
  const profileRef = collection(db, 'users').doc(requireSignedIn(caller));
  const [viewer, stored] = await Promise.all([viewerOf(db, caller), profileRef.get()]);
  const profile = stored.data();
  if (!profile) throw refusal('not_active');
  return { ...viewer, profile };
}

/** The transaction then holds the caller's access document, so that it cannot change meanwhile. */
export async function viewerIn(
  db: Firestore,
  transaction: Transaction,
  caller: Caller,
): Promise<Viewer> {
  const uid = requireSignedIn(caller);
  return {
    uid,
    access: requireActive((await transaction.get(collection(db, 'access').doc(uid))).data()),
  };
}
