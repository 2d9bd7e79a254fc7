import type { Guards } from './guard';

export const GROUP_RIDE = {
  readGroupRide: { input: { meetupId: 'any' }, wrong: [{ meetupId: 'a/b' }] },
  signalGroup: { input: { meetupId: 'any', kind: 'wait' }, wrong: [{ kind: 'faster' }] },
} satisfies Guards;
