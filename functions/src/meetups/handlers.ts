import type { MEETUP_INPUTS } from '@/domain/meetups/callables';

import type { Handlers } from '../core/callable';
import { joinMeetup, leaveMeetup, removeAttendee } from './attending';
import { findMeetups, readMeetup } from './findMeetups';
import { cancelMeetup, saveMeetup } from './organising';

export const MEETUP_HANDLERS: Pick<Handlers, keyof typeof MEETUP_INPUTS> = {
  findMeetups: [findMeetups, 'unpaced'],
  readMeetup: [readMeetup, 'unpaced'],
  saveMeetup: [saveMeetup, 'seldom'],
  cancelMeetup: [cancelMeetup, 'seldom'],
  joinMeetup: [joinMeetup, 'seldom'],
  leaveMeetup: [leaveMeetup, 'often'],
  removeAttendee: [removeAttendee, 'often'],
};
