import { doc, getDocFromServer } from 'firebase/firestore';

import { CAST } from './access/row';
import { isAllowed, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

test('only their seller reads hidden listings', async () => {
  await seed({ ...CAST, 'listings/helmet': { sellerId: 'ann', hidden: true } });
  const reads = (uid: string) => isAllowed(getDocFromServer(doc(clientOf(uid), 'listings/helmet')));
  expect([await reads('ann'), await reads('friend')]).toEqual([true, false]);
});
