import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { access } from './documents';
import { isAllowed, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

beforeEach(() =>
  seed({
    'access/member': access('member', { clanId: 'owls', blockedBy: ['ann'] }),
    'access/outsider': access('outsider', { clanId: 'larks' }),
    'clans/owls': { leaderId: 'ann', hidden: true },
    'meetups/sunset': { organiserId: 'ann', attendeeIds: ['ann', 'member'], hidden: true },
  }),
);

test.each([
  ['member', true],
  ['outsider', false],
])('the %s reads what is hidden, and who asks to join: %s', async (uid, allowed) => {
  const db = clientOf(uid);
  const requests = query(collection(db, 'clanRequests'), where('clanId', '==', 'owls'));
  expect(await isAllowed(getDocsFromServer(requests))).toBe(allowed);
  expect(await isAllowed(getDocFromServer(doc(db, 'clans/owls')))).toBe(allowed);
  expect(await isAllowed(getDocFromServer(doc(db, 'meetups/sunset')))).toBe(allowed);
});
