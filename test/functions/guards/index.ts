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
import type { Guards } from './guard';
import { INBOX } from './inbox';
import { LIVE } from './live';
import { MEDIA } from './media';
import { PRIVACY } from './privacy';
import { RIDERS } from './riders';
import { RIDES } from './rides';
import { ROUTES } from './routes';
import { SIGN_IN } from './signIn';
import { SOCIAL } from './social';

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
