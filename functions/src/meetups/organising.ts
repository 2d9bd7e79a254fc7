import type { Transaction } from 'firebase-admin/firestore';

import type { CheckedInput } from '@/domain/callables';
import { groupId } from '@/domain/chat/conversation';
import { districtOf } from '@/domain/geo/district';
import { isSamePlace, mayMeetAt, mayStartAt } from '@/domain/meetups/form';
import { isOver, type Meetup, nextStepAfter, statusAt } from '@/domain/meetups/meetup';

import { newConversation } from '../chat/conversations';
import type { Handler } from '../core/callable';
import { collection, PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { type Viewer, viewerOf } from '../core/viewer';
import { callingMember } from '../groups/member';
import { readSecrets } from '../privacy/secrets';
import { shareRoute } from '../routes/sharedRoutes';
import { findSource } from '../routes/sources';
import { seat } from './attending';
import {
  closeGathering,
  closeRoute,
  readGathering,
  requireOpen,
  requireOrganised,
  storeGathering,
  tellAttendees,
} from './gathering';

type Plan = CheckedInput<'saveMeetup'>;

/** The shared line keeps an end at the meeting point, so it is made again when that moves. */
async function routeFor(
  server: Server,
  transaction: Transaction,
  organiser: Viewer,
  plan: Plan,
  before?: Meetup,
) {
  const oldId = before?.routeId ?? null;
  const isSameRoute = plan.savedRouteId === before?.savedRouteId;
  if (isSameRoute && isSamePlace(plan.place, before.place)) return oldId;

  const oldRef = oldId ? collection(server.db, 'sharedRoutes').doc(oldId) : null;
  // Moving the point must not bring back a route that a moderator has hidden.
  if (isSameRoute && oldRef && (await transaction.get(oldRef)).data()?.hidden) {
    closeRoute(server, transaction, before);
    return oldId;
  }

  let routeId = null;
  if (plan.savedRouteId) {
    const saved = await findSource(server, transaction, organiser, {
      kind: 'route',
      id: plan.savedRouteId,
    });
    const old =
      isSameRoute &&
      oldId &&
      (await findSource(server, transaction, organiser, { kind: 'sharedRoute', id: oldId }));
    const found = saved ?? (old && { ...old, shareable: true });
    if (!found) throw refusal('gone');
    routeId = await shareRoute(server, transaction, organiser.uid, found, {
      meetingPoint: plan.place,
    });
  }
  if (oldRef) transaction.delete(oldRef);
  if (before) closeRoute(server, transaction, before);
  return routeId;
}

function scheduleFor(
  { clock }: Server,
  plan: Plan,
  before?: Meetup,
): Pick<Meetup, 'status' | 'nextStepAt'> {
  const now = clock.now();
  if (!mayStartAt(plan.startsAt, before?.startsAt, now)) throw refusal('meetup_time');
  if (plan.startsAt === before?.startsAt)
    return { status: before.status, nextStepAt: before.nextStepAt };
  return { status: 'scheduled', nextStepAt: nextStepAfter(plan, now) };
}

export const saveMeetup: Handler<'saveMeetup'> = (server, plan, caller) => {
  const { db, clock } = server;
  return db.runTransaction(async (transaction) => {
    const organiser = await callingMember(db, transaction, caller);
    const gathering = await readGathering(db, transaction, plan.id);
    const before = gathering ? requireOrganised(gathering, organiser.uid).meetup : undefined;
    if (before) requireOpen(server, before);
    if (before && plan.capacity < before.attendeeIds.length) throw refusal('capacity_too_low');
    const { areas } = await readSecrets(db, transaction, organiser.uid);
    if (!mayMeetAt(plan.place, before?.place, areas))
      throw refusal('invalid_input', 'The meeting point is inside a private area');

    const schedule = scheduleFor(server, plan, before);
    const routeId = await routeFor(server, transaction, organiser, plan, before);
    const first = { organiserId: organiser.uid, attendeeIds: [], hidden: false };
    const meetup = {
      ...first,
      ...before,
      ...plan,
      ...schedule,
      routeId,
      district: districtOf(plan.place),
    };

    if (!gathering) {
      const about = {
        id: groupId('meetup', plan.id),
        kind: 'meetup',
        memberIds: [],
        title: plan.title,
      } as const;
      return {
        meetup: seat(
          server,
          transaction,
          { meetup, chat: newConversation(about, clock.now()) },
          organiser,
        ),
      };
    }
    const hasMoved = plan.startsAt !== before?.startsAt || !isSamePlace(plan.place, before.place);
    if (hasMoved) tellAttendees(server, transaction, meetup, 'meetupChanged');
    // Who had arrived or was dropped says nothing about a ride that has yet to start.
    if (hasMoved && plan.startsAt > clock.now())
      transaction.delete(collection(db, 'groupRides').doc(plan.id));
    return { meetup: storeGathering(db, transaction, { ...gathering, meetup }) };
  }, PATIENT);
};

export const cancelMeetup: Handler<'cancelMeetup'> = async (server, { id }, caller) => {
  const { db } = server;
  const { uid } = await viewerOf(db, caller);
  return db.runTransaction(async (transaction) => {
    const gathering = requireOrganised(await readGathering(db, transaction, id), uid);
    const { meetup } = gathering;
    return {
      meetup: isOver(statusAt(meetup, server.clock.now()))
        ? meetup
        : closeGathering(server, transaction, gathering, 'cancelled'),
    };
  }, PATIENT);
};
