import { Screen } from '../navigation/Stack';
import { EditAreaScreen } from '../privacy/EditAreaScreen';
import { WorldScreen } from './WorldScreen';

export const WORLD_SCREENS = (
  <>
    {/* From iOS 26 a swipe anywhere goes back, which would take every pan from the map. */}
    <Screen name="World" component={WorldScreen} options={{ fullScreenGestureEnabled: false }} />
    <Screen name="DrawArea" component={EditAreaScreen} options={{ gestureEnabled: false }} />
  </>
);
