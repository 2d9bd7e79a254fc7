import type { CollectionName } from '@/domain/collections';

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
};
