import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { groupId } from '@/domain/chat/conversation';
import { namesOf } from '@/domain/clans/clan';
import { mediaIn } from '@/domain/media/media';
import { weekOf } from '@/domain/ranking/ranking';
import { prefixesOf } from '@/domain/search';

import { conversationRef, newConversation } from '../chat/conversations';
import type { Handler } from '../core/callable';
import { PATIENT, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { callingMember } from '../groups/member';
import { notify } from '../inbox/notify';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';
import { hasNoBlockWith } from '../social/blockers';
import {
  admit,
  clanNews,
  firstActive,
  readProposals,
  readRoster,
  type Roster,
  storeRoster,
} from './roster';

export const saveClan: Handler<'saveClan'> = (server, form, caller) => {
  const { db, clock } = server;
  const written = { ...form, prefixes: prefixesOf(namesOf(form)) };
  const emblems = mediaIn(form.emblem);

  return db.runTransaction(async (transaction) => {
    const leader = await callingMember(db, transaction, caller);
    const roster = await readRoster(db, transaction, form.id);
    // An emblem that stays may be an earlier leader's upload.
    if (!isDeepStrictEqual(form.emblem, roster?.clan.emblem))
      requireOwnMedia(server, leader.uid, emblems);

    if (roster) {
      if (roster.clan.leaderId !== leader.uid) throw refusal('not_allowed');
      dropMedia(server, transaction, mediaIn(roster.clan.emblem), emblems);
      return { clan: storeRoster(db, transaction, roster, written) };
    }
    if (leader.access.clanId) throw refusal('in_a_clan');
    const now = clock.now();
    const clan = {
      ...written,
      leaderId: leader.uid,
      memberIds: [],
      memberCount: 0,
      week: weekOf(now),
      weeklyKm: 0,
      hidden: false,
    };
    const chat = newConversation(
      { id: groupId('clan', form.id), kind: 'clan', memberIds: [], title: form.name },
      now,
    );
    const [formerChat] = await readAll(transaction, conversationRef(db, chat.id));
    if (formerChat) throw refusal('gone');
    const proposals = await readProposals(db, transaction, leader.uid);
    return { clan: admit(server, transaction, { clan, chat }, leader, proposals) };
  }, PATIENT);
};

function appoint(server: Server, transaction: Transaction, roster: Roster, leaderId: string): void {
  const clan = storeRoster(server.db, transaction, roster, { leaderId });
  notify(server, transaction, leaderId, clanNews('clanLead', clan, leaderId));
}

/** For when a member has been hidden or restored. */
export function keepLeaderActive(server: Server, clanId: string): Promise<void> {
  const { db } = server;
  return db.runTransaction(async (transaction) => {
    const roster = await readRoster(db, transaction, clanId);
    if (!roster) return;
    const { leaderId, memberIds } = roster.clan;
    const activeId = await firstActive(db, transaction, [leaderId, ...memberIds]);
    if (activeId && activeId !== leaderId) appoint(server, transaction, roster, activeId);
  }, PATIENT);
}

export const handOverClan: Handler<'handOverClan'> = async (
  server,
  { clanId, riderId },
  caller,
) => {
  const { db } = server;
  const leader = await viewerOf(db, caller);
  return db.runTransaction(async (transaction) => {
    const roster = await readRoster(db, transaction, clanId);
    if (roster?.clan.leaderId === riderId) return null;
    if (roster?.clan.leaderId !== leader.uid) throw refusal('not_allowed');
    if (
      !roster.clan.memberIds.includes(riderId) ||
      !(await hasNoBlockWith(db, leader, riderId)) ||
      !(await firstActive(db, transaction, [riderId]))
    )
      throw refusal('rider_unavailable');
    appoint(server, transaction, roster, riderId);
    return null;
  }, PATIENT);
};
