import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LiveMap } from '@/components/map/LiveMap';
import { StartRideButton } from '@/components/ride/StartRideButton';
import { useOwnPlace } from '@/lib/hooks/useLocation';

export function MapScreen(): ReactElement {
  return (
    <LiveMap place={useOwnPlace()} action={<StartRideButton />} covered={useBottomTabBarHeight()} />
  );
}
