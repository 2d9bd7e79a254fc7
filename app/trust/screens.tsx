import { Screen } from '../navigation/Stack';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export const TRUST_SCREENS = <Screen name="DeleteAccount" component={DeleteAccountScreen} />;
