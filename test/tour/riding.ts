import { dialog, leftBy, sheet, type Step, type Stop, view } from './stop';

const friendRides: Step = (_, life) => life.friendRides('everyone');
const friendLeads: Step = (_, life) => life.friendRides('meetup');
const hurry: Step = (phone) => phone.world('setSpeed', 200);
const rideOn: Step = (phone) => phone.ride(0.6, 0);
const finish: Step = (phone) => phone.finishRide();
/** The summary may have been left out of the walk. */
const finishIfRiding: Step = async (phone) =>
  (await phone.button('Hold to finish').isVisible()) && phone.finishRide();

export const MAP: Stop = view(
  'Map',
  [friendRides, 'Map'],
  /riding near you/,
  sheet('Map-layers', 'Map layers', 'Heading up'),
  sheet('Map-explore', 'Explore', 'My World'),
  sheet('Map-audience', /^Who can see you/, 'This ride only'),
  sheet('Map-firstShare', 'Share live location', 'Before you go live'),
  leftBy(/riding near you/)('Map-nearby', [friendRides, /riding near you/], 'Sam Whitfield'),
  sheet('Map-rider', [friendRides, /riding near you/, /^Sam Whitfield Friend/], 'Keep in view'),
);

export const GROUP_RIDE: Stop = leftBy(finish, 'Done', (phone) => phone.open())(
  'CurrentRide-group',
  [
    'You',
    'Meetups',
    /^Lunchtime lap/,
    friendLeads,
    'Ride with the group',
    /^(Show me here|Share with this meetup)$/,
  ],
  'Need help',
  sheet('CurrentRide-groupList', /^Group ride: /, 'Ride on without the group'),
);

export const RIDE: Stop = leftBy(finishIfRiding, 'Discard', 'Discard ride')(
  'CurrentRide',
  ['Map', hurry, 'Start Ride', rideOn],
  'Recording',
  view(
    'CurrentRide-summary',
    finish,
    'Ride Summary',
    dialog('CurrentRide-discard', 'Discard', 'Discard this ride?'),
  ),
);
