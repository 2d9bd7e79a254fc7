import { FieldValue } from 'firebase-admin/firestore';

import { isOver, type Meetup, statusAt } from '@/domain/meetups/meetup';

import { conversationRef, storeGroupChat } from '../../chat/conversations';
import { dropAttachments } from '../../chat/messages';
import { readRoster, release } from '../../clans/roster';
import { buildQuery } from '../../core/buildQuery';
import { collection, readAll } from '../../core/documents';
import { queue } from '../../errands/errand';
import { keyOf, withoutRider } from '../../groupRide/attendance';
import { readMember } from '../../groups/member';
import { folderUrlOf } from '../../media/ownMedia';
import { unseat } from '../../meetups/attending';
import { closeGathering, readGathering } from '../../meetups/gathering';
import { NO_MESSAGE, rewriteMessage } from '../moderation/withholding';
import { changeEach, traces, updateEach } from './step';

/** For transactions that all change the rider's own documents. */
const ONE_BY_ONE = 1;

/** Nobody can read it. It keeps the id taken, since a new meetup under it would get the old chat. */
const NO_MEETUP = {
  hidden: true,
  organiserId: '',
  attendeeIds: [],
  title: '',
  description: '',
  place: { lat: 0, lng: 0 },
  routeId: null,
  savedRouteId: null,
} satisfies Partial<Meetup>;

export const cancelMeetups = changeEach(
  traces('meetupsOrganisedBy'),
  async ({ server, transaction, ref, stored }) => {
    const gathering = await readGathering(server.db, transaction, ref.id);
    if (gathering && !isOver(stored.status)) {
      const isPast = statusAt(stored, server.clock.now()) === 'finished';
      closeGathering(server, transaction, gathering, isPast ? 'finished' : 'cancelled');
    }
    transaction.update(ref, NO_MEETUP);
  },
  ONE_BY_ONE,
);

export const leaveMeetups = changeEach(
  traces('meetupsAttendedBy'),
  async ({ server, leaver: { riderId }, transaction, ref, stored }) => {
    const { db } = server;
    const rideRef = collection(db, 'groupRides').doc(ref.id);
    const [ride] = await readAll(transaction, rideRef);
    const member = await readMember(db, transaction, riderId);
    const gathering = await readGathering(db, transaction, ref.id);
    if (member && gathering) unseat(db, transaction, gathering, member);
    else transaction.update(ref, { attendeeIds: FieldValue.arrayRemove(riderId) });
    if (ride) transaction.set(rideRef, withoutRider(ride, keyOf(server, stored, riderId)));
  },
  ONE_BY_ONE,
);

export const leaveClan = changeEach(
  traces('clansWithMember'),
  async ({ server, leaver: { riderId }, transaction, ref }) => {
    const member = await readMember(server.db, transaction, riderId);
    const roster = await readRoster(server.db, transaction, ref.id);
    if (member && roster?.clan.memberIds.includes(riderId))
      await release(server, transaction, roster, member);
  },
);

/** An emblem stays in its uploader's folder, also after they have left the clan. */
export const dropEmblems = updateEach(
  async (server, { riderId }) => {
    const folder = await folderUrlOf(server, riderId);
    return buildQuery(server.db, 'clansByEmblem', {}).startAt(folder).endBefore(`${folder}~`);
  },
  { emblem: null },
);

/** A direct chat is named after both its riders, so all of it goes. */
export const leaveChats = changeEach(
  traces('conversations'),
  async ({ server, leaver: { riderId }, transaction, ref, stored }) => {
    const { db } = server;
    const memberIds = stored.memberIds.filter((id) => id !== riderId);
    if (stored.kind !== 'direct') return storeGroupChat(db, transaction, stored, { memberIds });

    const chat = { conversationId: ref.id };
    for (const withheld of (await transaction.get(buildQuery(db, 'withheldFromChat', chat))).docs) {
      const message = withheld.data();
      if ('photo' in message) dropAttachments(server, transaction.delete(withheld.ref), message);
    }
    for (const id of memberIds) {
      const marks = collection(db, 'readMarks').doc(id);
      transaction.set(marks, { [ref.id]: FieldValue.delete() }, { merge: true });
    }
    return queue(server, transaction.delete(ref), 'clearChat', chat);
  },
);

export const liftBars = changeEach(traces('chatsBarring'), ({ leaver, transaction, ref }) =>
  transaction.update(ref, { barredIds: FieldValue.arrayRemove(leaver.riderId) }),
);

export const eraseMessages = changeEach(
  traces('messagesOfRider'),
  async ({ server, transaction, stored }) => {
    const [chat] = await readAll(transaction, conversationRef(server.db, stored.conversationId));
    rewriteMessage(server, transaction, chat, stored, NO_MESSAGE);
  },
);
