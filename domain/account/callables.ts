import type { QueryShapes } from '../queryShape';

export const ACCOUNT_INPUTS = {} as const;

export type AccountOutputs = Record<keyof typeof ACCOUNT_INPUTS, null>;

export const ACCOUNT_QUERIES = {} as const satisfies QueryShapes;
