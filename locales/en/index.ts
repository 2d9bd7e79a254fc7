import auth from './auth.json';
import common from './common.json';
import feed from './feed.json';
import inbox from './inbox.json';
import map from './map.json';
import media from './media.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import ride from './ride.json';
import routes from './routes.json';
import settings from './settings.json';
import sharing from './sharing.json';
import social from './social.json';

export const english = {
  auth,
  common,
  feed,
  inbox,
  map,
  media,
  onboarding,
  profile,
  ride,
  routes,
  settings,
  sharing,
  social,
};
