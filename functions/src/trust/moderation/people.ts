import type { Person } from '@/domain/trust/moderation';

import { collection } from '../../core/documents';
import type { Server } from '../../core/services';

/** Gives a way to name riders that reads each of them once. A deleted rider is null. */
export function namer({ db }: Server): (id: string | null) => Promise<Person | null> {
  const known = new Map<string, Promise<Person | null>>();

  async function read(id: string): Promise<Person | null> {
    const profile = (await collection(db, 'users').doc(id).get()).data();
    if (!profile || profile.status === 'deleted') return null;
    return { id, handle: profile.handle, displayName: profile.displayName, status: profile.status };
  }

  return async (id) => {
    if (id === null) return null;
    const person = known.get(id) ?? read(id);
    known.set(id, person);
    return person;
  };
}

/** Addresses are kept by Auth alone, so they go when the account does. */
export async function emailsOf(
  { auth }: Server,
  ids: readonly (string | null)[],
): Promise<(id: string | null) => string | null> {
  const { users } = await auth.getUsers([...new Set(ids)].flatMap((uid) => (uid ? { uid } : [])));
  return (id) => users.find(({ uid }) => uid === id)?.email ?? null;
}
