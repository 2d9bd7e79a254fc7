import { upload } from '../uploads';
import type { Guards } from './guard';

export const RIDES = {
  submitRide: { input: upload({ seconds: 200 }) },
  deleteRide: { input: { id: 'ride-1' } },
} satisfies Guards;
