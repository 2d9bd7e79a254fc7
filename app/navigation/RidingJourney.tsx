import type { ReactElement } from 'react';

import { useRideArrivals } from '@/lib/hooks/useRideArrivals';
import { useLiveTies } from '@/lib/hooks/useTies';

import { EditAreaScreen } from '../privacy/EditAreaScreen';
import { PrivateAreasScreen } from '../privacy/PrivateAreasScreen';
import { CurrentRideScreen } from '../ride/CurrentRideScreen';
import { PastRideScreen } from '../ride/PastRideScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { BlockedRidersScreen } from '../social/BlockedRidersScreen';
import { FindRidersScreen } from '../social/FindRidersScreen';
import { ReportScreen } from '../social/ReportScreen';
import { RiderScreen } from '../social/RiderScreen';
import { Screen, Stack } from './Stack';
import { Tabs } from './Tabs';

export function RidingJourney(): ReactElement {
  useRideArrivals();
  useLiveTies();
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
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Terms" component={TermsScreen} />
    </Stack>
  );
}
