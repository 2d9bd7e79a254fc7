import * as fc from 'fast-check';

import { unreadIn, withLatest, withMark } from '../chatList';
import { directId, groupId, groupOf, partnerIn } from '../conversation';

test('a conversation is named after its two riders, or after its group', () => {
  const id = directId('bob', 'ann');
  expect(id).toBe(directId('ann', 'bob'));
  expect(['ann', 'bob', 'cy'].map((rider) => partnerIn(id, rider))).toEqual(['bob', 'ann', null]);
  for (const odd of ['direct_bob_ann', 'direct_ann_ann', 'clan_bob'])
    expect(partnerIn(odd, 'ann')).toBeNull();
  expect([groupOf(groupId('clan', 'a-1')), groupOf(id)]).toEqual([
    { kind: 'clan', id: 'a-1' },
    null,
  ]);
});

test('a mark never moves back, and no count is negative', () => {
  const marks = withMark({ a: 5 }, { conversationId: 'a', messageCount: 3 });
  expect([7, 4].map((messageCount) => unreadIn({ id: 'a', messageCount }, marks))).toEqual([2, 0]);
  expect(unreadIn({ id: 'b', messageCount: 2 }, marks)).toBe(2);
});

test("as messages come, the pages read so far stay the start of the server's list", () => {
  const SIZE = 3;
  const property = fc.property(fc.array(fc.nat(15)), (written) => {
    let all = Array.from({ length: 12 }, (_, n) => ({ id: `chat-${n}`, lastMessageAt: -n }));
    const pageAt = (from: number) => ({ rows: all.slice(from, from + SIZE), next: [from] });
    let pages = withLatest([pageAt(0), pageAt(SIZE)], pageAt(0));

    for (const [time, n] of written.entries()) {
      const id = `chat-${n}`;
      all = [{ id, lastMessageAt: time + 1 }, ...all.filter((chat) => chat.id !== id)];
      pages = withLatest(pages, pageAt(0));
      const rows = pages.flatMap((page) => page.rows);
      expect(rows).toEqual(all.filter(({ lastMessageAt }) => lastMessageAt > -2 * SIZE));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a chat that the rider has left goes from the list', () => {
  const page = (...times: number[]) => ({
    rows: times.map((lastMessageAt) => ({ id: `at-${lastMessageAt}`, lastMessageAt })),
    next: [0],
  });
  expect(withLatest([page(9, 8), page(7, 6)], page(9, 7))).toEqual([page(9, 7), page(6)]);
});
