import type { CallableInput } from '@/domain/callables';
import type { Clan } from '@/domain/clans/clan';
import type { Meetup } from '@/domain/meetups/meetup';
import { DAY_MS } from '@/domain/time';

import { type TestAccount, uniqueName } from './backend';

/** In this process or over HTTP. */
type Rider = Pick<TestAccount, 'uid' | 'call'>;
type Plan = CallableInput<'saveMeetup'>;

export const planAt = (place: Plan['place'], changes?: Partial<Plan>): Plan => ({
  id: uniqueName(),
  title: 'Sunset ride',
  description: '',
  startsAt: Date.now() + DAY_MS,
  place,
  savedRouteId: null,
  capacity: 10,
  ...changes,
});

export async function organise(organiser: Rider, plan: Plan, ...others: Rider[]): Promise<Meetup> {
  let { meetup } = await organiser.call('saveMeetup', plan);
  for (const other of others) ({ meetup } = await other.call('joinMeetup', { id: plan.id }));
  return meetup;
}

export const propose = (by: Rider, { id }: Pick<Clan, 'id'>, rider: Rider = by) =>
  by.call('proposeMember', { clanId: id, riderId: rider.uid });

export const drop = (by: Rider, { id }: Pick<Clan, 'id'>, rider: Rider = by) =>
  by.call('dropMember', { clanId: id, riderId: rider.uid });

export async function foundClan(name: string, leader: Rider, ...members: Rider[]): Promise<Clan> {
  const form = { id: uniqueName(), name, tag: 'CREW', emblem: null };
  const { clan } = await leader.call('saveClan', form);
  for (const member of members) {
    await propose(member, clan);
    await propose(leader, clan, member);
  }
  return clan;
}
