import { z } from 'zod';

import { ACCOUNT_INPUTS, type AccountOutputs } from './account/callables';
import { CHAT_INPUTS, type ChatOutputs } from './chat/callables';
import { CLAN_INPUTS, type ClanOutputs } from './clans/callables';
import { FEED_INPUTS, type FeedOutputs } from './feed/callables';
import { GARAGE_INPUTS, type GarageOutputs } from './garage/callables';
import { GROUP_RIDE_INPUTS, type GroupRideOutputs } from './groupRide/callables';
import { idSchema } from './id';
import { INBOX_INPUTS, type InboxOutputs } from './inbox/callables';
import { LIVE_LIMITS } from './live/limits';
import type { Sighting } from './live/sighting';
import { MARKET_INPUTS, type MarketOutputs } from './market/callables';
import { MEDIA_INPUTS, type MediaOutputs } from './media/callables';
import { MEETUP_INPUTS, type MeetupOutputs } from './meetups/callables';
import { hiddenEndsSchema } from './privacy/hiddenEnds';
import { RANKING_INPUTS, type RankingOutputs } from './ranking/callables';
import type { Verdict } from './ride/ride';
import { rideUploadSchema } from './ride/upload';
import { handlePrefixSchema, handleSchema } from './rider/names';
import { LANGUAGES, type Preferences } from './rider/preferences';
import { newRiderSchema, profileChangeSchema, type Rider } from './rider/rider';
import { ROUTE_INPUTS, type RouteOutputs } from './routes/callables';
import { codeSchema, emailSchema } from './signIn/signIn';
import { reportSchema } from './social/report';
import { TIE_CHANGES } from './social/ties';
import { TRUST_INPUTS, type TrustOutputs } from './trust/callables';
import { WORLD_INPUTS, type WorldOutputs } from './world/callables';

/** What each callable takes. The app's calls and the server's checks are both typed from this. */
export const CALLABLE_INPUTS = {
  requestSignInCode: z.strictObject({ email: emailSchema, lang: z.enum(LANGUAGES).optional() }),
  verifySignInCode: z.strictObject({ email: emailSchema, code: codeSchema }),
  checkHandle: z.strictObject({ handle: handleSchema }),
  createRider: newRiderSchema,
  updateProfile: profileChangeSchema,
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
  hideEnds: z.strictObject({ circles: hiddenEndsSchema }),
  ...MEDIA_INPUTS,
  ...FEED_INPUTS,
  ...ROUTE_INPUTS,
  ...INBOX_INPUTS,
  ...GARAGE_INPUTS,
  ...RANKING_INPUTS,
  ...WORLD_INPUTS,
  ...CHAT_INPUTS,
  ...MEETUP_INPUTS,
  ...CLAN_INPUTS,
  ...MARKET_INPUTS,
  ...ACCOUNT_INPUTS,
  ...TRUST_INPUTS,
  ...GROUP_RIDE_INPUTS,
} as const;

export type RiderTotals = Pick<Rider, 'totalKm' | 'rankLevel' | 'rideCount'>;

export interface CallableOutputs
  extends
    MediaOutputs,
    FeedOutputs,
    RouteOutputs,
    InboxOutputs,
    GarageOutputs,
    RankingOutputs,
    WorldOutputs,
    ChatOutputs,
    MeetupOutputs,
    ClanOutputs,
    MarketOutputs,
    AccountOutputs,
    TrustOutputs,
    GroupRideOutputs {
  requestSignInCode: null;
  verifySignInCode: { token: string };
  checkHandle: { available: boolean };
  createRider: { rider: Rider; preferences: Preferences };
  updateProfile: { rider: Rider };
  submitRide: Pick<Verdict, 'outcome' | 'flag' | 'distanceKm'> & { totals: RiderTotals };
  deleteRide: { totals: RiderTotals };
  openLive: { liveId: string };
  closeLive: null;
  readPositions: { shown: { liveId: string; sighting: Sighting }[] };
  tellTime: { now: number };
  changeTie: null;
  searchRiders: { riders: Rider[] };
  report: null;
  hideEnds: null;
}

export type CallableName = keyof typeof CALLABLE_INPUTS;
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLE_INPUTS)[Name]>;
export type CheckedInput<Name extends CallableName> = z.output<(typeof CALLABLE_INPUTS)[Name]>;

/**
 * The deployed function that answers a callable, given `{ name, input }`. Sharing one means that a
 * rare action finds a warm instance. Judging a ride needs far more memory, so it has its own.
 */
export const functionFor = (name: CallableName): 'api' | 'rideApi' =>
  name === 'submitRide' || name === 'submitExploration' ? 'rideApi' : 'api';
