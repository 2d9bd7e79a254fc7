import { MEDIA_INPUTS } from '@/domain/media/callables';

import { createAccountApi, type AccountApi } from './account';
import { type AuthApi, createAuthApi } from './auth';
import type { Backend } from './backend';
import { createChatApi, type ChatApi } from './chat';
import { createClansApi, type ClansApi } from './clans';
import { type Calls, callsTo, connectAs } from './connection';
import { createFeedApi, type FeedApi } from './feed';
import { createGarageApi, type GarageApi } from './garage';
import { createGroupRideApi, type GroupRideApi } from './groupRide';
import { createInboxApi, type InboxApi } from './inbox';
import { createMarketApi, type MarketApi } from './market';
import { createMeetupsApi, type MeetupsApi } from './meetups';
import { createPreferencesApi, type PreferencesApi } from './preferences';
import { createPresenceApi, type PresenceApi } from './presence';
import { createPrivateAreasApi, type PrivateAreasApi } from './privateAreas';
import { createRankingApi, type RankingApi } from './ranking';
import { createRidersApi, type RidersApi } from './riders';
import { createRidesApi, type RidesApi } from './rides';
import { createRoutesApi, type RoutesApi } from './routes';
import { createSightingsApi, type SightingsApi } from './sightings';
import { createSocialApi, type SocialApi } from './social';
import { createTrustApi, type TrustApi } from './trust';
import { createWorldApi, type WorldApi } from './world';

export interface RiderApi {
  readonly riders: RidersApi;
  readonly preferences: PreferencesApi;
  readonly privateAreas: PrivateAreasApi;
  readonly rides: RidesApi;
  readonly presence: PresenceApi;
  readonly sightings: SightingsApi;
  readonly social: SocialApi;
  readonly media: Calls<keyof typeof MEDIA_INPUTS>;
  readonly feed: FeedApi;
  readonly routes: RoutesApi;
  readonly garage: GarageApi;
  readonly ranking: RankingApi;
  readonly world: WorldApi;
  readonly chat: ChatApi;
  readonly meetups: MeetupsApi;
  readonly clans: ClansApi;
  readonly market: MarketApi;
  readonly account: AccountApi;
  readonly trust: TrustApi;
  readonly groupRide: GroupRideApi;
  readonly inbox: InboxApi;
}

export interface Api {
  readonly auth: AuthApi;
  asRider(riderId: string): RiderApi;
}

export function createApi(backend: Backend): Api {
  return {
    auth: createAuthApi(backend),
    asRider(riderId) {
      const connection = connectAs(backend, riderId);
      return {
        riders: createRidersApi(connection),
        preferences: createPreferencesApi(connection),
        privateAreas: createPrivateAreasApi(connection),
        rides: createRidesApi(connection),
        presence: createPresenceApi(connection),
        sightings: createSightingsApi(connection),
        social: createSocialApi(connection),
        media: callsTo(connection, MEDIA_INPUTS),
        feed: createFeedApi(connection),
        routes: createRoutesApi(connection),
        garage: createGarageApi(connection),
        ranking: createRankingApi(connection),
        world: createWorldApi(connection),
        chat: createChatApi(connection),
        meetups: createMeetupsApi(connection),
        clans: createClansApi(connection),
        market: createMarketApi(connection),
        account: createAccountApi(connection),
        trust: createTrustApi(connection),
        groupRide: createGroupRideApi(connection),
        inbox: createInboxApi(connection),
      };
    },
  };
}
