import { CLAN_LIMITS } from '@/domain/clans/clan';

import type { Handler } from '../core/callable';
import { ownedRef, PATIENT, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import { actorOf, viewerOf } from '../core/viewer';
import { readMember } from '../groups/member';
import { notify } from '../inbox/notify';
import { hasNoBlockWith } from '../social/blockers';
import { admit, clanNews, readProposals, readRoster, release } from './roster';

export const proposeMember: Handler<'proposeMember'> = async (
  server,
  { clanId, riderId },
  caller,
) => {
  const { db, clock } = server;
  const actor = await actorOf(db, caller);
  const isAsking = actor.uid === riderId;
  const status = isAsking ? 'requested' : 'invited';
  const ref = ownedRef(db, 'clanRequests', clanId, riderId);

  return db.runTransaction(async (transaction) => {
    const member = await readMember(db, transaction, riderId);
    const roster = await readRoster(db, transaction, clanId);
    const [earlier] = await readAll(transaction, ref);
    if (!roster || roster.clan.hidden) throw refusal('gone');
    const { clan } = roster;
    if (!isAsking && clan.leaderId !== actor.uid) throw refusal('not_allowed');
    if (clan.memberIds.includes(riderId)) return { status: 'active' };

    const otherId = isAsking ? clan.leaderId : riderId;
    if (member?.access.status !== 'active' || !(await hasNoBlockWith(db, actor, otherId))) {
      throw refusal(isAsking ? 'gone' : 'rider_unavailable');
    }
    if (member.access.clanId) throw refusal(isAsking ? 'in_a_clan' : 'rider_in_clan');
    if (clan.memberCount >= CLAN_LIMITS.mostMembers) throw refusal('clan_full');
    if (earlier?.status === status) return { status };

    if (earlier) {
      admit(server, transaction, roster, member, await readProposals(db, transaction, riderId));
      if (!isAsking)
        notify(server, transaction, riderId, { ...clanNews('clanAccepted', clan, riderId), actor });
      return { status: 'active' };
    }
    transaction.create(ref, {
      id: ref.id,
      clanId,
      userId: riderId,
      status,
      createdAt: clock.now(),
    });
    notify(server, transaction, otherId, {
      ...clanNews(isAsking ? 'clanRequest' : 'clanInvite', clan, riderId),
      actor,
    });
    return { status };
  }, PATIENT);
};

export const dropMember: Handler<'dropMember'> = async (server, { clanId, riderId }, caller) => {
  const { db } = server;
  const { uid } = await viewerOf(db, caller);
  return db.runTransaction(async (transaction) => {
    const member = await readMember(db, transaction, riderId);
    const roster = await readRoster(db, transaction, clanId);
    if (uid !== riderId && roster?.clan.leaderId !== uid) throw refusal('not_allowed');

    if (member && roster?.clan.memberIds.includes(riderId))
      await release(server, transaction, roster, member);
    transaction.delete(ownedRef(db, 'clanRequests', clanId, riderId));
    if (!roster) return null;
    const { clan } = roster;
    transaction
      .delete(
        ownedRef(db, 'notifications', clan.leaderId, clanNews('clanRequest', clan, riderId).id),
      )
      .delete(ownedRef(db, 'notifications', riderId, clanNews('clanInvite', clan, riderId).id));
    return null;
  }, PATIENT);
};
