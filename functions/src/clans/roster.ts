import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { type Conversation, groupId } from '@/domain/chat/conversation';
import type { Clan } from '@/domain/clans/clan';
import type { NotificationKind } from '@/domain/inbox/notification';
import { pathTo } from '@/domain/links';
import { mediaIn } from '@/domain/media/media';

import { conversationRef, storeGroupChat } from '../chat/conversations';
import { buildQuery } from '../core/buildQuery';
import { collection, readAll } from '../core/documents';
import type { Server } from '../core/services';
import { queue } from '../errands/errand';
import { type Member, regroup } from '../groups/member';
import { type News, notify } from '../inbox/notify';
import { dropMedia } from '../media/ownMedia';
import { award } from '../riders/badges';

/** A clan and its chat, which only ever change together. */
export interface Roster {
  readonly clan: Clan;
  readonly chat: Conversation;
}

export async function readRoster(
  db: Firestore,
  transaction: Transaction,
  id: string,
): Promise<Roster | null> {
  const [clan, chat] = await readAll(
    transaction,
    collection(db, 'clans').doc(id),
    conversationRef(db, groupId('clan', id)),
  );
  return clan && chat ? { clan, chat } : null;
}

export function storeRoster(
  db: Firestore,
  transaction: Transaction,
  roster: Roster,
  change: Partial<Clan>,
): Clan {
  const changed = { ...roster.clan, ...change };
  const clan = { ...changed, memberCount: changed.memberIds.length };
  transaction.set(collection(db, 'clans').doc(clan.id), clan);
  storeGroupChat(db, transaction, roster.chat, { title: clan.name, memberIds: clan.memberIds });
  return clan;
}

export const clanNews = (kind: NotificationKind, { id, name }: Clan, riderId: string): News => ({
  id: `${kind}-${id}-${riderId}`,
  kind,
  link: pathTo('clans', id),
  detail: name,
});

/** Tells the others' ties, and brings feeds and the week's km in step. */
function reshuffle(
  server: Server,
  transaction: Transaction,
  clan: Clan,
  uid: string,
  clanmates: FieldValue,
): void {
  const otherIds = clan.memberIds.filter((id) => id !== uid);
  for (const id of otherIds)
    transaction.update(collection(server.db, 'ties').doc(id), { clanmates });
  queue(server, transaction, 'sumClanWeek', { clanId: clan.id });
  if (otherIds.length > 0) queue(server, transaction, 'syncClanHomes', { riderId: uid, otherIds });
}

/** A rider's requests and invitations, to and from any clan. */
export async function readProposals(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<DocumentReference[]> {
  const { docs } = await transaction.get(buildQuery(db, 'requestsOfRider', { userId }));
  return docs.map(({ ref }) => ref);
}

/** All of the rider's proposals end, so that no old request can pull them into a clan later. */
export function admit(
  server: Server,
  transaction: Transaction,
  roster: Roster,
  member: Member,
  proposals: readonly DocumentReference[],
): Clan {
  const { db } = server;
  const { clan } = roster;
  for (const ref of proposals) transaction.delete(ref);
  regroup(db, transaction, member, { clanId: clan.id, clanmates: clan.memberIds });
  award(server, transaction, member, ['firstClan']);
  reshuffle(server, transaction, clan, member.uid, FieldValue.arrayUnion(member.uid));
  return storeRoster(db, transaction, roster, { memberIds: [...clan.memberIds, member.uid] });
}

/** Only an active rider can lead: a hidden one could neither admit nor remove anybody. */
export async function firstActive(
  db: Firestore,
  transaction: Transaction,
  riderIds: readonly string[],
): Promise<string | undefined> {
  for (const id of riderIds) {
    const [access] = await readAll(transaction, collection(db, 'access').doc(id));
    if (access?.status === 'active') return id;
  }
  return undefined;
}

/**
 * A leader is followed by the longest-standing active member, and the last to go takes the clan
 * along. It reads before it writes.
 */
export async function release(
  server: Server,
  transaction: Transaction,
  roster: Roster,
  member: Member,
): Promise<void> {
  const { db } = server;
  const { clan, chat } = roster;
  const memberIds = clan.memberIds.filter((id) => id !== member.uid);
  const leaderId =
    clan.leaderId === member.uid
      ? ((await firstActive(db, transaction, memberIds)) ?? memberIds[0])
      : clan.leaderId;
  regroup(db, transaction, member, { clanId: null, clanmates: [] });
  storeRoster(db, transaction, roster, { memberIds, leaderId: leaderId ?? clan.leaderId });

  if (leaderId) {
    reshuffle(server, transaction, clan, member.uid, FieldValue.arrayRemove(member.uid));
    if (leaderId !== clan.leaderId)
      notify(server, transaction, leaderId, clanNews('clanLead', clan, leaderId));
    return;
  }
  // The emptied chat keeps the id taken. A new clan under it could read the old one's posts.
  transaction
    .delete(collection(db, 'clans').doc(clan.id))
    .update(conversationRef(db, chat.id), { title: '', last: null });
  dropMedia(server, transaction, mediaIn(clan.emblem));
  queue(server, transaction, 'clearChat', { conversationId: chat.id });
  queue(server, transaction, 'clearClan', { clanId: clan.id });
}
