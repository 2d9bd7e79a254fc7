import { deleteDoc, type DocumentReference, getDocs } from 'firebase/firestore/lite';

import { ownedId } from '@/domain/id';
import type { HiddenEnd } from '@/domain/privacy/hiddenEnds';
import type { PrivateArea } from '@/domain/privacy/privateArea';

import { queryToRead } from './buildQuery';
import type { Connection } from './connection';
import { readOne } from './reading';

export interface PrivateAreasApi {
  list(): Promise<PrivateArea[]>;
  save(area: PrivateArea): Promise<void>;
  remove(id: string): Promise<void>;
  hiddenEnds(): Promise<readonly HiddenEnd[]>;
  hideEnds(circles: HiddenEnd[]): Promise<null>;
}

export function createPrivateAreasApi(connection: Connection): PrivateAreasApi {
  const { backend, riderId: userId, document, request } = connection;
  const own = (id: string): DocumentReference => document('privateAreas', ownedId(userId, id));
  return {
    list: () =>
      request(async () => {
        const found = await getDocs(queryToRead(backend, 'privateAreasOfRider', { userId }));
        return found.docs.map((stored) => {
          const { id, name, outline } = stored.data() as PrivateArea;
          return { id, name, outline };
        });
      }),
    save: async (area) => void (await connection.call('saveArea', area)),
    remove: (id) => request(() => deleteDoc(own(id))),
    hiddenEnds: async () =>
      (await readOne<{ circles: HiddenEnd[] }>(connection, 'hiddenEnds', userId))?.circles ?? [],
    hideEnds: (circles) => connection.call('hideEnds', { circles }),
  };
}
