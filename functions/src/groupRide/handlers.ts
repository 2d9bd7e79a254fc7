import type { GROUP_RIDE_INPUTS } from '@/domain/groupRide/callables';

import type { Handlers } from '../core/callable';

export const GROUP_RIDE_HANDLERS: Pick<Handlers, keyof typeof GROUP_RIDE_INPUTS> = {};
