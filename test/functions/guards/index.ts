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
};
