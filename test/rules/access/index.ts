import type { CollectionName } from '@/domain/collections';

import { ACCOUNT } from './account';
import { CHAT } from './chat';
import { CLANS } from './clans';
import { FEED } from './feed';
import { GARAGE } from './garage';
import { GROUP_RIDE } from './groupRide';
import { INBOX } from './inbox';
import { LIVE } from './live';
import { MARKET } from './market';
import { MEETUPS } from './meetups';
import { PRIVACY } from './privacy';
import { RIDERS } from './riders';
import { RIDES } from './rides';
import { ROUTES } from './routes';
import type { Row } from './row';
import { SERVER } from './server';
import { SOCIAL } from './social';
import { TRUST } from './trust';
import { WORLD } from './world';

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
