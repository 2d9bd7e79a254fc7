import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { type ReactElement, useState } from 'react';

import { LiveMap } from '@/components/map/LiveMap';
import { NearbySheet } from '@/components/map/NearbySheet';
import { useMeetupPins } from '@/components/meetups/useMeetupPins';
import { useRouteLayer } from '@/components/routes/useRouteLayer';
import { SIZE, SPACE } from '@/constants/layout';
import { useTrail } from '@/lib/hooks/useCurrentRide';
import { useLiveMap } from '@/lib/hooks/useLiveMap';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useMapLook } from '@/lib/hooks/useMapLook';
import { useMovingVicinity } from '@/lib/hooks/useVicinity';

export function MapScreen(): ReactElement {
  const place = useOwnPlace();
  useMovingVicinity(place);
  const live = useLiveMap(place, false);
  const lift = useBottomTabBarHeight() + SPACE.sm;
  const [peek, setPeek] = useState(SIZE.field + 2 * SPACE.md);
  const [look] = useMapLook();
  const routes = useRouteLayer(look.routes);
  const pins = [...routes.markers, ...useMeetupPins(look.meetups)];
  return (
    <>
      <LiveMap
        live={live}
        trail={useTrail()}
        lines={routes.lines}
        pins={pins}
        covered={lift + peek}
      />
      <NearbySheet live={live} lift={lift} peek={peek} onPeek={setPeek} />
    </>
  );
}
