import type { ReactElement } from 'react';

import { useRideArrivals } from '@/lib/hooks/useRideArrivals';

import { PickAreaScreen } from '../privacy/PickAreaScreen';
import { PrivateAreasScreen } from '../privacy/PrivateAreasScreen';
import { CurrentRideScreen } from '../ride/CurrentRideScreen';
import { PastRideScreen } from '../ride/PastRideScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TermsScreen } from '../settings/TermsScreen';
import { Screen, Stack } from './Stack';
import { Tabs } from './Tabs';

export function RidingJourney(): ReactElement {
  useRideArrivals();
  return (
    <Stack>
      <Screen name="Tabs" component={Tabs} />
      <Screen
        name="CurrentRide"
        component={CurrentRideScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Screen name="PastRide" component={PastRideScreen} />
      <Screen name="PickArea" component={PickAreaScreen} options={{ gestureEnabled: false }} />
      <Screen name="PrivateAreas" component={PrivateAreasScreen} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Terms" component={TermsScreen} />
    </Stack>
  );
}
