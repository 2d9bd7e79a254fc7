import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';

import { LiveMap } from '@/components/map/LiveMap';
import { NearbySheet } from '@/components/map/NearbySheet';
import { SIZE, SPACE } from '@/constants/layout';
import { useTrail } from '@/lib/hooks/useCurrentRide';
import { useLiveMap } from '@/lib/hooks/useLiveMap';
import { useOwnPlace } from '@/lib/hooks/useLocation';

export function MapScreen(): ReactElement {
  const live = useLiveMap(useOwnPlace(), false);
  const lift = useBottomTabBarHeight() + SPACE.sm;
  const [peek, setPeek] = useState(SIZE.field + 2 * SPACE.md);
  return (
    <>
      <LiveMap live={live} trail={useTrail()} covered={lift + peek} />
      <NearbySheet live={live} lift={lift} peek={peek} onPeek={setPeek} />
    </>
  );
}
