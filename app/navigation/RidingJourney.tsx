import type { ReactElement } from 'react';

import { useKeptCurrent } from '@/lib/hooks/useKeptCurrent';

import { ContactScreen } from '../account/ContactScreen';
import { PasskeysScreen } from '../account/PasskeysScreen';
import { TrackingHealthScreen } from '../account/TrackingHealthScreen';
import { CallScreen } from '../chat/CallScreen';
import { ChatScreen } from '../chat/ChatScreen';
import { SendRouteScreen } from '../chat/SendRouteScreen';
import { ClanScreen } from '../clans/ClanScreen';
import { ClansScreen } from '../clans/ClansScreen';
import { EditClanScreen } from '../clans/EditClanScreen';
import { ManageClanScreen } from '../clans/ManageClanScreen';
import { AttachTrackScreen } from '../feed/AttachTrackScreen';
import { ComposeScreen } from '../feed/ComposeScreen';
import { EditPostScreen } from '../feed/EditPostScreen';
import { PostScreen } from '../feed/PostScreen';
import { EditScooterScreen } from '../garage/EditScooterScreen';
import { GarageScreen } from '../garage/GarageScreen';
import { InboxScreen } from '../inbox/InboxScreen';
import { EditListingScreen } from '../market/EditListingScreen';
import { ListingScreen } from '../market/ListingScreen';
import { MyListingsScreen } from '../market/MyListingsScreen';
import { NewListingScreen } from '../market/NewListingScreen';
import { CameraScreen } from '../media/CameraScreen';
import { ViewerScreen } from '../media/ViewerScreen';
import { EditMeetupScreen } from '../meetups/EditMeetupScreen';
import { MeetupRouteScreen } from '../meetups/MeetupRouteScreen';
import { MeetupScreen } from '../meetups/MeetupScreen';
import { MeetupsScreen } from '../meetups/MeetupsScreen';
import { EditAreaScreen } from '../privacy/EditAreaScreen';
import { PrivateAreasScreen } from '../privacy/PrivateAreasScreen';
import { RankingScreen } from '../ranking/RankingScreen';
import { CurrentRideScreen } from '../ride/CurrentRideScreen';
import { PastRideScreen } from '../ride/PastRideScreen';
import { EditRouteScreen } from '../routes/EditRouteScreen';
import { RouteScreen } from '../routes/RouteScreen';
import { RoutesScreen } from '../routes/RoutesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { BlockedRidersScreen } from '../social/BlockedRidersScreen';
import { EditProfileScreen } from '../social/EditProfileScreen';
import { FindRidersScreen } from '../social/FindRidersScreen';
import { FollowsScreen } from '../social/FollowsScreen';
import { ReportScreen } from '../social/ReportScreen';
import { RiderScreen } from '../social/RiderScreen';
import { PaywallScreen } from '../subscription/PaywallScreen';
import { DeleteAccountScreen } from '../trust/DeleteAccountScreen';
import { WorldScreen } from '../world/WorldScreen';
import { FADES_IN, STAYS } from './screenOptions';
import { Screen, Stack } from './Stack';
import { Tabs } from './Tabs';

/** With inline requires, `getComponent` leaves a screen's code unread until it opens. */
export function RidingJourney(): ReactElement {
  useKeptCurrent();
  return (
    <Stack>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Contact" getComponent={() => ContactScreen} />
      <Screen name="Passkeys" getComponent={() => PasskeysScreen} />
      <Screen name="TrackingHealth" getComponent={() => TrackingHealthScreen} />
      <Screen name="Call" getComponent={() => CallScreen} options={STAYS} />
      <Screen name="Chat" getComponent={() => ChatScreen} />
      <Screen name="SendRoute" getComponent={() => SendRouteScreen} />
      <Screen name="Clan" getComponent={() => ClanScreen} />
      <Screen name="Clans" getComponent={() => ClansScreen} />
      <Screen name="EditClan" getComponent={() => EditClanScreen} />
      <Screen name="ManageClan" getComponent={() => ManageClanScreen} />
      <Screen name="AttachTrack" getComponent={() => AttachTrackScreen} />
      <Screen name="Compose" getComponent={() => ComposeScreen} />
      <Screen name="EditPost" getComponent={() => EditPostScreen} />
      <Screen name="Post" getComponent={() => PostScreen} />
      <Screen name="EditScooter" getComponent={() => EditScooterScreen} />
      <Screen name="Garage" getComponent={() => GarageScreen} />
      <Screen name="Inbox" getComponent={() => InboxScreen} />
      <Screen name="EditListing" getComponent={() => EditListingScreen} />
      <Screen name="Listing" getComponent={() => ListingScreen} />
      <Screen name="MyListings" getComponent={() => MyListingsScreen} />
      <Screen name="NewListing" getComponent={() => NewListingScreen} />
      <Screen name="Camera" getComponent={() => CameraScreen} options={STAYS} />
      <Screen name="Viewer" getComponent={() => ViewerScreen} options={FADES_IN} />
      <Screen name="EditMeetup" getComponent={() => EditMeetupScreen} />
      <Screen name="MeetupRoute" getComponent={() => MeetupRouteScreen} />
      <Screen name="Meetup" getComponent={() => MeetupScreen} />
      <Screen name="Meetups" getComponent={() => MeetupsScreen} />
      <Screen name="DrawArea" getComponent={() => EditAreaScreen} options={STAYS} />
      <Screen name="EditArea" getComponent={() => EditAreaScreen} options={STAYS} />
      <Screen name="PrivateAreas" getComponent={() => PrivateAreasScreen} />
      <Screen name="Ranking" getComponent={() => RankingScreen} />
      <Screen name="CurrentRide" getComponent={() => CurrentRideScreen} options={STAYS} />
      <Screen name="PastRide" getComponent={() => PastRideScreen} />
      <Screen name="EditRoute" getComponent={() => EditRouteScreen} />
      <Screen name="Route" getComponent={() => RouteScreen} />
      <Screen name="Routes" getComponent={() => RoutesScreen} />
      <Screen name="Settings" getComponent={() => SettingsScreen} />
      <Screen name="Terms" getComponent={() => TermsScreen} />
      <Screen name="BlockedRiders" getComponent={() => BlockedRidersScreen} />
      <Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Screen name="FindRiders" getComponent={() => FindRidersScreen} />
      <Screen name="Follows" getComponent={() => FollowsScreen} />
      <Screen name="Report" getComponent={() => ReportScreen} />
      <Screen name="Rider" getComponent={() => RiderScreen} />
      <Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Screen name="World" getComponent={() => WorldScreen} />
    </Stack>
  );
}
