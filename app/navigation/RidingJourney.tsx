import type { ReactElement } from 'react';

import { useKeptCurrent } from '@/lib/hooks/useKeptCurrent';

import { TRUST_SCREENS } from '../trust/screens';
import { ACCOUNT_SCREENS } from '../account/screens';
import { MARKET_SCREENS } from '../market/screens';
import { CLANS_SCREENS } from '../clans/screens';
import { MEETUPS_SCREENS } from '../meetups/screens';
import { CHAT_SCREENS } from '../chat/screens';
import { WORLD_SCREENS } from '../world/screens';
import { GARAGE_SCREENS } from '../garage/screens';
import { AttachTrackScreen } from '../feed/AttachTrackScreen';
import { ComposeScreen } from '../feed/ComposeScreen';
import { EditPostScreen } from '../feed/EditPostScreen';
import { PostScreen } from '../feed/PostScreen';
import { InboxScreen } from '../inbox/InboxScreen';
import { CAMERA_OPTIONS, CameraScreen } from '../media/CameraScreen';
import { VIEWER_OPTIONS, ViewerScreen } from '../media/ViewerScreen';
import { EditAreaScreen } from '../privacy/EditAreaScreen';
import { PrivateAreasScreen } from '../privacy/PrivateAreasScreen';
import { CurrentRideScreen } from '../ride/CurrentRideScreen';
import { PastRideScreen } from '../ride/PastRideScreen';
import { RouteScreen } from '../routes/RouteScreen';
import { RoutesScreen } from '../routes/RoutesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { BlockedRidersScreen } from '../social/BlockedRidersScreen';
import { FindRidersScreen } from '../social/FindRidersScreen';
import { ReportScreen } from '../social/ReportScreen';
import { RiderScreen } from '../social/RiderScreen';
import { Screen, Stack } from './Stack';
import { Tabs } from './Tabs';

export function RidingJourney(): ReactElement {
  useKeptCurrent();
  return (
    <Stack>
      <Screen name="Tabs" component={Tabs} />
      <Screen
        name="CurrentRide"
        component={CurrentRideScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Screen name="PastRide" component={PastRideScreen} />
      <Screen name="EditArea" component={EditAreaScreen} options={{ gestureEnabled: false }} />
      <Screen name="PrivateAreas" component={PrivateAreasScreen} />
      <Screen name="Rider" component={RiderScreen} />
      <Screen name="Report" component={ReportScreen} />
      <Screen name="FindRiders" component={FindRidersScreen} />
      <Screen name="BlockedRiders" component={BlockedRidersScreen} />
      <Screen name="Compose" component={ComposeScreen} />
      <Screen name="AttachTrack" component={AttachTrackScreen} />
      <Screen name="Post" component={PostScreen} />
      <Screen name="EditPost" component={EditPostScreen} />
      <Screen name="Route" component={RouteScreen} />
      <Screen name="Routes" component={RoutesScreen} />
      <Screen name="Inbox" component={InboxScreen} />
      <Screen name="Viewer" component={ViewerScreen} options={VIEWER_OPTIONS} />
      <Screen name="Camera" component={CameraScreen} options={CAMERA_OPTIONS} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Terms" component={TermsScreen} />
      {GARAGE_SCREENS}
      {WORLD_SCREENS}
      {CHAT_SCREENS}
      {MEETUPS_SCREENS}
      {CLANS_SCREENS}
      {MARKET_SCREENS}
      {ACCOUNT_SCREENS}
      {TRUST_SCREENS}
    </Stack>
  );
}
