import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { isFull, isOver, type Meetup, MEETUP_LIMITS, statusAt } from '@/domain/meetups/meetup';

import { storeGroupChat } from '../chat/conversations';
import type { Handler } from '../core/callable';
import { PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { callingMember, type Member, readMember, regroup } from '../groups/member';
import { award } from '../riders/badges';
import { hasNoBlockWith } from '../social/blockers';
import {
  type Gathering,
  readGathering,
  requireOpen,
  requireOrganised,
  storeGathering,
} from './gathering';
import { shownTo } from './shownTo';

export function seat(
  server: Server,
  transaction: Transaction,
  { meetup, chat }: Gathering,
  member: Member,
): Meetup {
  const { db } = server;
  const { meetupIds } = member.access;
  if (meetupIds.length >= MEETUP_LIMITS.mostMeetups) throw refusal('too_many_meetups');
  regroup(db, transaction, member, { meetupIds: [...meetupIds, meetup.id] });
  award(server, transaction, member, ['firstMeetup']);
  const attendeeIds = [...meetup.attendeeIds, member.uid];
  return storeGathering(db, transaction, { chat, meetup: { ...meetup, attendeeIds } });
}

export function unseat(
  db: Firestore,
  transaction: Transaction,
  { meetup, chat }: Gathering,
  member: Member,
  barredIds?: readonly string[],
): Meetup {
  regroup(db, transaction, member, {
    meetupIds: member.access.meetupIds.filter((id) => id !== meetup.id),
  });
  const attendeeIds = meetup.attendeeIds.filter((id) => id !== member.uid);
  return storeGathering(db, transaction, { chat, meetup: { ...meetup, attendeeIds } }, barredIds);
}

export const joinMeetup: Handler<'joinMeetup'> = (server, { id }, caller) => {
  const { db } = server;
  return db.runTransaction(async (transaction) => {
    const member = await callingMember(db, transaction, caller);
    const gathering = await readGathering(db, transaction, id);
    if (!gathering) throw refusal('gone');
    const { meetup, chat } = gathering;
    if (meetup.attendeeIds.includes(member.uid))
      return { meetup: await shownTo(db, member, meetup) };

    if (meetup.hidden || !(await hasNoBlockWith(db, member, meetup.organiserId)))
      throw refusal('gone');
    if (chat.barredIds.includes(member.uid)) throw refusal('meetup_barred');
    requireOpen(server, meetup);
    if (isFull(meetup)) throw refusal('meetup_full');
    return { meetup: await shownTo(db, member, seat(server, transaction, gathering, member)) };
  }, PATIENT);
};

/** Until the meetup is over, its organiser cannot leave, only cancel. */
export const leaveMeetup: Handler<'leaveMeetup'> = ({ db, clock }, { id }, caller) =>
  db.runTransaction(async (transaction) => {
    const member = await callingMember(db, transaction, caller);
    const gathering = await readGathering(db, transaction, id);
    if (!gathering?.chat.memberIds.includes(member.uid)) return null;
    const { meetup, chat } = gathering;
    if (meetup.organiserId === member.uid && !isOver(statusAt(meetup, clock.now())))
      throw refusal('not_allowed');

    if (meetup.attendeeIds.includes(member.uid)) {
      unseat(db, transaction, gathering, member);
    } else {
      // Only the chat outlasts the organiser's account.
      const memberIds = chat.memberIds.filter((uid) => uid !== member.uid);
      storeGroupChat(db, transaction, chat, { memberIds });
    }
    return null;
  }, PATIENT);

export const removeAttendee: Handler<'removeAttendee'> = async (
  { db },
  { id, riderId },
  caller,
) => {
  const { uid } = await viewerOf(db, caller);
  if (riderId === uid) throw refusal('not_allowed');
  return db.runTransaction(async (transaction) => {
    const member = await readMember(db, transaction, riderId);
    const gathering = requireOrganised(await readGathering(db, transaction, id), uid);
    const { meetup, chat } = gathering;
    if (!meetup.attendeeIds.includes(uid)) throw refusal('not_allowed');
    if (!member || !meetup.attendeeIds.includes(riderId)) return { meetup };
    return { meetup: unseat(db, transaction, gathering, member, [...chat.barredIds, riderId]) };
  }, PATIENT);
};
