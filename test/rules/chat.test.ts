import { doc, getDocFromServer } from 'firebase/firestore';

import { CAST } from './access/row';
import { isAllowed, mayList, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

/** Who may get the conversation, page its messages and listen to them. Those three must agree. */
async function readersOf(conversationId: string) {
  const readers = [];
  for (const uid of ['ann', 'friend', 'stranger', 'hidden']) {
    const db = clientOf(uid);
    const gets = await isAllowed(getDocFromServer(doc(db, 'conversations', conversationId)));
    expect(await mayList(db, 'messages', { conversationId })).toBe(gets);
    expect(await mayList(db, 'changedMessages', { conversationId, changedAt: 0 })).toBe(gets);
    if (gets) readers.push(uid);
  }
  return readers;
}

test('a direct chat is open to its two riders, even before its first message', async () => {
  await seed(CAST);
  expect(await readersOf('direct_ann_friend')).toEqual(['ann', 'friend']);
  expect(await readersOf('direct_ann_hidden')).toEqual(['ann']);
  expect(await readersOf('meetup_ann')).toEqual([]);
});

test("a group's chat closes to whoever leaves it", async () => {
  await seed({ ...CAST, 'conversations/clan_owls': { memberIds: ['ann', 'stranger'] } });
  expect(await readersOf('clan_owls')).toEqual(['ann', 'stranger']);
  await seed({ 'conversations/clan_owls': { memberIds: ['ann'] } });
  expect(await readersOf('clan_owls')).toEqual(['ann']);
});
