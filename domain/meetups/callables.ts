import { z } from 'zod';

import { placeSchema } from '../geo/district';
import { idSchema } from '../id';
import { cursorSchema, type Page } from '../page';
import type { QueryShapes } from '../queryShape';
import { type Meetup, meetupPlanSchema } from './meetup';

const one = z.strictObject({ id: idSchema });

export const MEETUP_INPUTS = {
  findMeetups: z.strictObject({ near: placeSchema, after: cursorSchema }),
  readMeetup: one,
  saveMeetup: meetupPlanSchema,
  cancelMeetup: one,
  joinMeetup: one,
  leaveMeetup: one,
  removeAttendee: one.extend({ riderId: idSchema }),
} as const;

export interface MeetupOutputs {
  findMeetups: Page<Meetup>;
  readMeetup: { meetup: Meetup | null };
  saveMeetup: { meetup: Meetup };
  cancelMeetup: { meetup: Meetup };
  joinMeetup: { meetup: Meetup };
  leaveMeetup: null;
  removeAttendee: { meetup: Meetup };
}

export const MEETUP_QUERIES = {
  nearbyMeetups: {
    collection: 'meetups',
    where: { district: 'in', hidden: '==' },
    orderBy: { startsAt: 'asc', __name__: 'asc' },
  },
  dueMeetups: {
    collection: 'meetups',
    where: { nextStepAt: '<=' },
    orderBy: { nextStepAt: 'asc' },
  },
} as const satisfies QueryShapes;
