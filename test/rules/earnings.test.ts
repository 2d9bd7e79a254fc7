import { doc, setDoc } from 'firebase/firestore';

import { CAST } from './access/row';
import { preferences, profile } from './documents';
import { isAllowed, mayList, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

beforeAll(() =>
  seed({
    ...CAST,
    'users/ann': profile(),
    'preferences/ann': preferences(),
    'scooters/ann_first': { userId: 'ann', riddenM: 0, hidden: false },
  }),
);

test.each([
  ['users/ann', { totalKm: 5000 }],
  ['users/ann', { rankLevel: 4 }],
  ['users/ann', { badges: [{ code: 'explorer', earnedAt: 1 }] }],
  ['users/ann', { isSubscriber: true }],
  ['access/ann', { isSubscriber: true }],
  ['preferences/ann', { isSubscriber: true }],
  ['standings/ann_2027-01', { userId: 'ann', period: '2027-01', metres: 1e6, hidden: false }],
  ['scooters/ann_first', { riddenM: 1e6 }],
  ['scooters/ann_second', { userId: 'ann', hidden: false }],
  ['routes/ann_eleventh', { userId: 'ann' }],
])('a rider cannot write to %s %j', async (path, fields) => {
  expect(await isAllowed(setDoc(doc(clientOf('ann'), path), fields, { merge: true }))).toBe(false);
});

test('hidden scooters are listed by their owner alone', async () => {
  const hidden = { userId: 'ann', hidden: true };
  expect(await mayList(clientOf('ann'), 'garage', hidden)).toBe(true);
  expect(await mayList(clientOf('friend'), 'garage', hidden)).toBe(false);
});
