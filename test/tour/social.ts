import { awaiting, leftBy, page, sheet, type Step, type Stop, typing, view } from './stop';

const POST = /^Found a way to work/;
const ownPost: Step = ({ page }) =>
  page.getByRole('article').filter({ hasText: 'Found a way' }).getByLabel('1 comment').click();

export const FEED: Stop = view(
  'Feed',
  'Feed',
  POST,
  page(
    'Post',
    ownPost,
    'Stealing this for Monday.',
    sheet('Viewer', ['Photo', awaiting('Close')], null),
    sheet('Post-menu', 'Comment options', 'Report'),
    page('EditPost', ['Post options', 'Edit'], 'Edit post'),
  ),
  page(
    'Compose',
    'New post',
    'Camera',
    page('AttachTrack', 'Add a ride or route', /^7\.\d+ km/),
    sheet('Camera', ['Camera', awaiting('Take photo')], null),
  ),
  page('Inbox', /^Notifications/, /followed you/),
  view('Feed-discover', 'Discover', 'World'),
);

export const CHATS: Stop = view(
  'Chats',
  /^Chats/,
  /See you at the bridge/,
  page(
    'Chat',
    /^Sam Whitfield/,
    /^Are you coming on Saturday/,
    sheet('Chat-attach', 'Attach', 'Route'),
    page('SendRoute', ['Attach', 'Send a route'], 'Sunday loop'),
    leftBy('Hang up')('Call', 'Call', 'Calling…'),
  ),
  page('Chat-clan', /^River Rollers/, /^Clan · 2/),
  page('FindRiders', ['New chat', typing('Handle', 'sam_')], 'Sam Whitfield'),
);

export const MARKET: Stop = view(
  'Market',
  'Market',
  'Commuter scooter',
  page('Listing', /Commuter scooter/, 'Sam Whitfield'),
  page('NewListing', 'New listing', 'Publish'),
  page(
    'MyListings',
    'My listings',
    /^Plum helmet/,
    page(
      'Listing-own',
      /Plum helmet/,
      'Mark as sold',
      page('EditListing', ['Listing options', 'Edit'], 'Edit listing'),
    ),
  ),
);
