import { z } from 'zod';

import { idSchema } from './id';
import { LIVE_LIMITS } from './live/limits';
import type { Sighting } from './live/sighting';
import type { Verdict } from './ride/ride';
import { rideUploadSchema } from './ride/upload';
import { handlePrefixSchema, handleSchema } from './rider/names';
import type { Preferences } from './rider/preferences';
import { newRiderSchema, type Rider } from './rider/rider';
import { codeSchema, emailSchema } from './signIn/signIn';
import { reportSchema } from './social/report';
import { TIE_CHANGES } from './social/ties';

/** What each callable takes. The app's calls and the server's checks are both typed from this. */
export const CALLABLE_INPUTS = {
  requestSignInCode: z.strictObject({ email: emailSchema }),
  verifySignInCode: z.strictObject({ email: emailSchema, code: codeSchema }),
  checkHandle: z.strictObject({ handle: handleSchema }),
  createRider: newRiderSchema,
  submitRide: rideUploadSchema,
  deleteRide: z.strictObject({ id: idSchema }),
  /**
   * `appearanceId` is made by the phone for each unbroken spell of being visible. Opening with the
   * same one again returns the same live id; any other replaces it and deletes what it published.
   */
  openLive: z.strictObject({ appearanceId: idSchema }),
  /** Deletes what that appearance published, and refuses its late writes. */
  closeLive: z.strictObject({ appearanceId: idSchema }),
  /** Leaves out what is gone and what the caller may not see, without saying which. */
  readPositions: z.strictObject({
    liveIds: z.array(idSchema).min(1).max(LIVE_LIMITS.mostReadAtOnce),
  }),
  tellTime: z.strictObject({}),
  changeTie: z.strictObject({ riderId: idSchema, change: z.enum(TIE_CHANGES) }),
  searchRiders: z.strictObject({ prefix: handlePrefixSchema }),
  report: reportSchema,
} as const;

export type RiderTotals = Pick<Rider, 'totalKm' | 'rankLevel' | 'rideCount'>;

export interface CallableOutputs {
  requestSignInCode: null;
  verifySignInCode: { token: string };
  checkHandle: { available: boolean };
  createRider: { rider: Rider; preferences: Preferences };
  submitRide: Pick<Verdict, 'outcome' | 'flag' | 'distanceKm'> & { totals: RiderTotals };
  deleteRide: { totals: RiderTotals };
  openLive: { liveId: string };
  closeLive: null;
  readPositions: { shown: { liveId: string; sighting: Sighting }[] };
  tellTime: { now: number };
  changeTie: null;
  searchRiders: { riders: Rider[] };
  report: null;
}

export type CallableName = keyof typeof CALLABLE_INPUTS;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLE_INPUTS)[Name]>;
export type CheckedInput<Name extends CallableName> = z.output<(typeof CALLABLE_INPUTS)[Name]>;
