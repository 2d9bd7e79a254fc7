import auth from './auth.json';
import chat from './chat.json';
import clans from './clans.json';
import common from './common.json';
import deletion from './deletion.json';
import feed from './feed.json';
import garage from './garage.json';
import groupRide from './groupRide.json';
import inbox from './inbox.json';
import map from './map.json';
import market from './market.json';
import media from './media.json';
import meetups from './meetups.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import ranking from './ranking.json';
import ride from './ride.json';
import routes from './routes.json';
import settings from './settings.json';
import sharing from './sharing.json';
import social from './social.json';
import subscription from './subscription.json';
import world from './world.json';

export const texts = {
  auth,
  chat,
  clans,
  common,
  deletion,
  feed,
  garage,
  groupRide,
  inbox,
  map,
  market,
  media,
  meetups,
  onboarding,
  profile,
  ranking,
  ride,
  routes,
  settings,
  sharing,
  social,
  subscription,
  world,
};
