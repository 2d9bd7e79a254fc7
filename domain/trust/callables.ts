import type { QueryShapes } from '../queryShape';

export const TRUST_INPUTS = {} as const;

export type TrustOutputs = Record<keyof typeof TRUST_INPUTS, null>;

export const TRUST_QUERIES = {} as const satisfies QueryShapes;
