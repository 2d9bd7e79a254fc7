import { ACCOUNT } from './account';
import { CHAT } from './chat';
import { CLANS } from './clans';
import { FEED } from './feed';
import { GARAGE } from './garage';
import { GROUP_RIDE } from './groupRide';
import type { Guards } from './guard';
import { INBOX } from './inbox';
import { LIVE } from './live';
import { MARKET } from './market';
import { MEDIA } from './media';
import { MEETUPS } from './meetups';
import { PRIVACY } from './privacy';
import { RIDERS } from './riders';
import { RIDES } from './rides';
import { ROUTES } from './routes';
import { SIGN_IN } from './signIn';
import { SOCIAL } from './social';
import { TRUST } from './trust';
import { WORLD } from './world';

export const GUARDS: Required<Guards> = {
  ...FEED,
  ...INBOX,
  ...LIVE,
  ...MEDIA,
  ...PRIVACY,
  ...RIDERS,
  ...RIDES,
  ...ROUTES,
  ...SIGN_IN,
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
