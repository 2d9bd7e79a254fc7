import { Screen } from '../navigation/Stack';
import { ContactScreen } from './ContactScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { TrackingHealthScreen } from './TrackingHealthScreen';

export const ACCOUNT_SCREENS = (
  <>
    <Screen name="Contact" component={ContactScreen} />
    <Screen name="Passkeys" component={PasskeysScreen} />
    <Screen name="TrackingHealth" component={TrackingHealthScreen} />
  </>
);
