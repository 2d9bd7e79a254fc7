import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { RiderProfile } from '@/components/profile/RiderProfile';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/lib/hooks/useFormat';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

interface Props {
  readonly riderId: string;
  /** Missing once the rider has left the map. */
  readonly live: NearbyRider | undefined;
  readonly located: boolean;
  onClose(): void;
}

function Whereabouts({ live, located }: Pick<Props, 'live' | 'located'>): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  if (!live) return <Point icon={SignalSlashIcon} {...t('gone', { returnObjects: true })} />;

  const { quietForS } = live;
  const speed = format.speed(live.speedKmh).text;
  const distance = format.roughDistance(live.distanceM / 1000).text;
  return (
    <Point
      icon={SignalIcon}
      tone={quietForS === null ? 'live' : 'warning'}
      title={quietForS === null ? t('ridingNow') : t('lastSeen', { seconds: quietForS })}
      body={located ? t('awayAtSpeed', { distance, speed }) : speed}
    />
  );
}

export function RiderSheet({ riderId, onClose, ...whereabouts }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet title={t('profile')} onClose={onClose}>
      <RiderProfile riderId={riderId} />
      <Whereabouts {...whereabouts} />
    </Sheet>
  );
}
