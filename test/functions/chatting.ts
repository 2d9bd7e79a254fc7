import type { CallableInput } from '@/domain/callables';
import { groupId } from '@/domain/chat/conversation';

import { type TestAccount, uniqueName } from '../support/backend';

/** In this process or over HTTP. */
type Rider = Pick<TestAccount, 'uid' | 'call'>;
type Written = CallableInput<'sendMessage'>;

export const messageTo = (conversationId: string, changes?: Partial<Written>): Written => ({
  id: uniqueName(),
  conversationId,
  text: 'On my way',
  photo: null,
  routeId: null,
  listingId: null,
  ...changes,
});

export async function say(sender: Rider, conversationId: string, changes?: Partial<Written>) {
  return (await sender.call('sendMessage', messageTo(conversationId, changes))).message;
}

export async function ring(caller: Rider, callee: Rider, id = uniqueName()) {
  return (await caller.call('startCall', { id, calleeId: callee.uid })).call;
}

export async function admit(leader: Rider, clanId: string, member: Rider) {
  for (const rider of [member, leader])
    await rider.call('proposeMember', { clanId, riderId: member.uid });
}

/** Founds the Night Owls, for the sake of their chat. */
export async function clanChatOf(leader: Rider, ...members: Rider[]) {
  const clanId = uniqueName();
  await leader.call('saveClan', { id: clanId, name: 'Night Owls', tag: 'OWL', emblem: null });
  for (const member of members) await admit(leader, clanId, member);
  return { clanId, id: groupId('clan', clanId) };
}
