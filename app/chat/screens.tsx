import { Screen } from '../navigation/Stack';
import { CALL_OPTIONS, CallScreen } from './CallScreen';
import { ChatScreen } from './ChatScreen';
import { SendRouteScreen } from './SendRouteScreen';

export const CHAT_SCREENS = (
  <>
    <Screen name="Chat" component={ChatScreen} />
    <Screen name="SendRoute" component={SendRouteScreen} />
    <Screen name="Call" component={CallScreen} options={CALL_OPTIONS} />
  </>
);
