import { Screen } from '../navigation/Stack';
import { EditRouteScreen } from '../routes/EditRouteScreen';
import { EditProfileScreen } from '../social/EditProfileScreen';
import { FollowsScreen } from '../social/FollowsScreen';
import { RankingScreen } from '../social/RankingScreen';
import { EditScooterScreen } from './EditScooterScreen';
import { GarageScreen } from './GarageScreen';
import { PaywallScreen } from './PaywallScreen';

export const GARAGE_SCREENS = (
  <>
    <Screen name="Garage" component={GarageScreen} />
    <Screen name="EditScooter" component={EditScooterScreen} />
    <Screen name="EditRoute" component={EditRouteScreen} />
    <Screen name="EditProfile" component={EditProfileScreen} />
    <Screen name="Follows" component={FollowsScreen} />
    <Screen name="Ranking" component={RankingScreen} />
    <Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
  </>
);
