import type { Rows } from './row';

export const MEETUPS = {
  meetups: {
    id: (owner) => `meetup-of-${owner}`,
    data: (organiserId) => ({ organiserId, attendeeIds: [organiserId], hidden: false }),
    listedBy: ['organiserId', 'hidden'],
    allowed: { get: ['owner'] },
  },
} satisfies Rows;
