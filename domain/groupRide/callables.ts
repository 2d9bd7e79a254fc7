import type { QueryShapes } from '../queryShape';

export const GROUP_RIDE_INPUTS = {} as const;

export type GroupRideOutputs = Record<keyof typeof GROUP_RIDE_INPUTS, null>;

export const GROUP_RIDE_QUERIES = {} as const satisfies QueryShapes;
