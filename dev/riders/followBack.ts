import { getFirestore } from 'firebase-admin/firestore';

import { collection } from '@/functions/src/core/documents';

import type { Ports } from '../ports';
import type { Running } from '../stack/running';
import { adminApp } from './adminApp';
import { RestAccount } from './RestAccount';

/** The riders follow whoever follows them. No client can list followers, so this listens as admin. */
export function followBack(ports: Ports, riderIds: readonly string[]): Running {
  const complain = (error: unknown) => console.error(`A follow was not returned. ${error}`);
  let inTurn: Promise<unknown> = Promise.resolve();

  const stopListening = collection(getFirestore(adminApp(ports)), 'follows')
    .where('followeeId', 'in', riderIds)
    .onSnapshot((follows) => {
      for (const { doc } of follows.docChanges().filter(({ type }) => type !== 'removed')) {
        const { followerId, followeeId } = doc.data();
        const account = new RestAccount(ports, followeeId);
        inTurn = inTurn
          .then(() => account.call('changeTie', { riderId: followerId, change: 'follow' }))
          .catch(complain);
      }
    }, complain);

  return {
    async stop() {
      stopListening();
      await inTurn;
    },
  };
}
