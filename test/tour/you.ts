import { dialog, page, sheet, type Stop, view } from './stop';

const ROUTES = page(
  'Routes',
  'Routes',
  'Sunday loop',
  page(
    'Route',
    /^Green wave to work/,
    'Ride it',
    page('EditRoute', ['Route options', 'Edit'], 'Edit route'),
  ),
  view('Routes-nearby', 'Nearby', 'Coffee run', page('Route-public', /^Coffee run/, 'Ride it')),
);

const WORLD = page(
  'World',
  'My World',
  'Cells explored',
  sheet('World-cell', ['Hide a place', 'Choose or long-press a cell'], 'Make private'),
  sheet('World-exploring', 'Explore in the background', 'Never live'),
  page('DrawArea', ['Hide a place', 'Draw an area'], 'Save area'),
);

const MEETUPS = page(
  'Meetups',
  'Meetups',
  'Sunset ride',
  page('Meetup', /^Sunset ride/, 'Sam Whitfield'),
  page('Meetup-underWay', /^Lunchtime lap/, 'Ride with the group'),
  page(
    'EditMeetup',
    'Plan a meetup',
    'Create meetup',
    page('MeetupRoute', 'Add a route', 'Sunday loop'),
  ),
);

const CLANS = page(
  'Clans',
  'Clans',
  'Your clan',
  page(
    'Clan',
    'River Rollers Your clan',
    'Sam Whitfield',
    page('ManageClan', /^Manage clan/, 'Lucia Ferrer', page('EditClan', 'Edit clan', 'Tag')),
  ),
  // Early on a Monday, no clan has a place yet.
  view('Clans-week', 'This week', /^([\d.,]+ km$|A new week)/),
);

const FOLLOWS = page(
  'Follows',
  '1 follower',
  'Sam Whitfield',
  page('Rider', /^Sam Whitfield/, 'Your clan', page('Report', 'Report', 'Send report')),
);

const SETTINGS = page(
  'Settings',
  'Settings',
  'Units',
  sheet('Paywall', 'Voltflock Plus', 'Subscribe'),
  page('Passkeys', 'Passkeys', 'No passkeys yet'),
  sheet('Settings-language', 'Language English', 'Deutsch'),
  page(
    'PrivateAreas',
    'Private areas',
    'No private areas yet',
    page('EditArea', 'Add a private area', 'Save area'),
  ),
  page('BlockedRiders', 'Blocked riders', 'Nobody is blocked'),
  page('TrackingHealth', 'Tracking health', 'Location services'),
  page('Contact', 'Contact us', 'Question'),
  page('Terms', 'Community terms', 'Ride safely'),
  dialog('Settings-signOut', 'Sign out', 'Sign out?'),
  page('DeleteAccount', 'Delete account', 'Your data is erased'),
);

export const YOU: Stop = view(
  'You',
  'You',
  '1 follower',
  sheet('You-badges', /^Badges/, 'Finish a ride that counts'),
  page('PastRide', /ride, 7\./, 'Export GPX'),
  page('EditProfile', 'Edit profile', 'Bio'),
  FOLLOWS,
  ROUTES,
  WORLD,
  MEETUPS,
  CLANS,
  page('Ranking', ['Ranking', 'All time'], /^[\d.,]+ km$/),
  page(
    'Garage',
    'Garage',
    'Tubeless tyres',
    page('EditScooter', ['Scooter options', 'Edit'], 'Edit scooter'),
  ),
  SETTINGS,
);
