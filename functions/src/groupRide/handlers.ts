import type { GROUP_RIDE_INPUTS } from '@/domain/groupRide/callables';

import type { Handlers } from '../core/callable';
import { readGroupRide } from './readGroupRide';
import { signalGroup } from './signalGroup';

export const GROUP_RIDE_HANDLERS: Pick<Handlers, keyof typeof GROUP_RIDE_INPUTS> = {
  readGroupRide: [readGroupRide, 'unpaced'],
  signalGroup: [signalGroup, 'seldom'],
};
