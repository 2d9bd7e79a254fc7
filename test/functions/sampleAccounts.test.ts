import { travel } from '@/domain/geo/point';
import { toGrid } from '@/domain/live/grid';

import { passerby } from '../e2e/passerby';
import { adminDb } from '../support/backend';

test("a sample rider's positions that are sent together wait their turns at the rules", async () => {
  const start = { lat: -61, lng: 20 };
  const { account, appearAt } = await passerby('Pia', start);
  const last = travel(start, 0, 400);

  await Promise.all([appearAt(travel(start, 0, 200)), appearAt(last)]);

  const stored = await adminDb.collection('livePositions').where('userId', '==', account.uid).get();
  expect(stored.docs.map((position) => position.data())).toMatchObject([toGrid(last)]);
});
