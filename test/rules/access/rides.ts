import { ride } from '../documents';
import { OWNERS, type Rows } from './row';

export const RIDES = {
  rides: { id: (owner) => `${owner}_ride-1`, data: ride, allowed: { get: OWNERS, list: OWNERS } },
} satisfies Rows;
