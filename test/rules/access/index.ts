import type { CollectionName } from '@/domain/collections';

import { GROUP_RIDE } from './groupRide';
import { TRUST } from './trust';
import { ACCOUNT } from './account';
import { MARKET } from './market';
import { CLANS } from './clans';
import { MEETUPS } from './meetups';
import { CHAT } from './chat';
import { WORLD } from './world';
import { GARAGE } from './garage';
import { FEED } from './feed';
import { INBOX } from './inbox';
import { LIVE } from './live';
import { PRIVACY } from './privacy';
import { RIDERS } from './riders';
import { RIDES } from './rides';
import { ROUTES } from './routes';
import type { Row } from './row';
import { SERVER } from './server';
import { SOCIAL } from './social';

export const ACCESS_TABLE: Record<CollectionName, Row> = {
  ...FEED,
  ...INBOX,
  ...LIVE,
  ...PRIVACY,
  ...RIDERS,
  ...RIDES,
  ...ROUTES,
  ...SERVER,
  ...SOCIAL,
  ...GROUP_RIDE,
  ...TRUST,
  ...ACCOUNT,
  ...MARKET,
  ...CLANS,
  ...MEETUPS,
  ...CHAT,
  ...WORLD,
  ...GARAGE,
};
