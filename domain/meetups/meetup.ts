import { z } from 'zod';

import { placeSchema } from '../geo/district';
import { idSchema } from '../id';
import { filled, lineOf, proseOf } from '../text';
import { DAY_MS, HOUR_MS } from '../time';

export const MEETUP_LIMITS = {
  longestMeetupTitle: 80,
  longestMeetupText: 1000,
  leastCapacity: 2,
  mostCapacity: 200,
  /** That one rider is going to. */
  mostMeetups: 30,
  furthestAheadMs: 366 * DAY_MS,
  remindBeforeMs: HOUR_MS,
  lastsMs: 6 * HOUR_MS,
  nearbyM: 30_000,
} as const;

export const meetupPlanSchema = z.strictObject({
  id: idSchema,
  title: filled(lineOf(MEETUP_LIMITS.longestMeetupTitle)),
  description: proseOf(MEETUP_LIMITS.longestMeetupText),
  startsAt: z.int().positive(),
  place: placeSchema,
  /** One of the organiser's saved routes. */
  savedRouteId: idSchema.nullable(),
  capacity: z.int().min(MEETUP_LIMITS.leastCapacity).max(MEETUP_LIMITS.mostCapacity),
});

export type MeetupStatus = 'scheduled' | 'ongoing' | 'finished' | 'cancelled';

/** `meetups/{id}`. */
export interface Meetup extends Readonly<z.output<typeof meetupPlanSchema>> {
  readonly organiserId: string;
  /** The shared route that was made of the saved one. */
  readonly routeId: string | null;
  /** In the order of joining, the organiser first. */
  readonly attendeeIds: readonly string[];
  /** Only in a reply: how many attendees it leaves out. */
  readonly unnamedSeats?: number;
  readonly status: MeetupStatus;
  /** What nearby riders find it by. Null once it is finished or cancelled. */
  readonly district: string | null;
  /** When it is next reminded of, starts or finishes. */
  readonly nextStepAt: number | null;
  readonly hidden: boolean;
}

export const endOf = ({ startsAt }: Pick<Meetup, 'startsAt'>): number =>
  startsAt + MEETUP_LIMITS.lastsMs;

/** The stored status can be a minute behind this. */
export function statusAt(meetup: Pick<Meetup, 'status' | 'startsAt'>, now: number): MeetupStatus {
  if (meetup.status === 'cancelled' || meetup.status === 'finished') return meetup.status;
  if (now >= endOf(meetup)) return 'finished';
  return now >= meetup.startsAt ? 'ongoing' : 'scheduled';
}

export const isOver = (status: MeetupStatus): boolean =>
  status === 'finished' || status === 'cancelled';
export const seatsTaken = ({ attendeeIds, unnamedSeats = 0 }: Meetup): number =>
  attendeeIds.length + unnamedSeats;
export const isFull = (meetup: Meetup): boolean => seatsTaken(meetup) >= meetup.capacity;

export function nextStepAfter(meetup: Pick<Meetup, 'startsAt'>, now: number): number | null {
  const steps = [meetup.startsAt - MEETUP_LIMITS.remindBeforeMs, meetup.startsAt, endOf(meetup)];
  return steps.find((at) => at > now) ?? null;
}
