import auth from './auth.json';
import common from './common.json';
import map from './map.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import ride from './ride.json';
import settings from './settings.json';
import sharing from './sharing.json';
import social from './social.json';

export const texts = {
  auth,
  common,
  map,
  onboarding,
  profile,
  ride,
  settings,
  sharing,
  social,
};
