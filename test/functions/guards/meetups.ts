import type { Guards } from './guard';

const place = { lat: 41.88, lng: -87.63 };
const one = { input: { id: 'meetup-1' }, wrong: [{ id: 'a/b' }] };

export const MEETUPS = {
  findMeetups: {
    input: { near: place, after: null },
    wrong: [{ near: { lat: 91, lng: 0 } }, { after: [1, 'a/b'] }],
  },
  saveMeetup: {
    input: {
      id: 'meetup-1',
      title: 'Sunset ride',
      description: '',
      startsAt: 1,
      place,
      savedRouteId: null,
      capacity: 2,
    },
    wrong: [
      { title: ' ' },
      { description: 'a'.repeat(1001) },
      { startsAt: '2030-01-01' },
      { place: null },
      ...[1, 2.5, 201].map((capacity) => ({ capacity })),
    ],
  },
  cancelMeetup: one,
  joinMeetup: one,
  leaveMeetup: one,
  readMeetup: one,
  removeAttendee: { input: { id: 'meetup-1', riderId: 'ben' }, wrong: [{ riderId: '' }] },
} satisfies Guards;
