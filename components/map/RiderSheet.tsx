import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignalIcon from 'react-native-heroicons/outline/SignalIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { RiderProfile } from '@/components/profile/RiderProfile';
import { RiderActions } from '@/components/social/RiderActions';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Point } from '@/components/ui/Point';
import { OnwardIcon } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/lib/hooks/useFormat';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

interface Props {
  readonly riderId: string;
  /** Missing once the rider has left the map. */
  readonly live: NearbyRider | undefined;
  readonly located: boolean;
  onKeep(): void;
  onClose(): void;
}

function Whereabouts({ live, located }: Pick<Props, 'live' | 'located'>): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  if (!live) return <Point icon={SignalSlashIcon} {...t('gone', { returnObjects: true })} />;

  const { quietForS } = live;
  const speed = format.speed(live.speedKmh).text;
  return (
    <Point
      icon={SignalIcon}
      tone={quietForS === null ? 'live' : 'warning'}
      title={quietForS === null ? t('ridingNow') : t('lastSeen', { seconds: quietForS })}
      body={located ? t('awayAtSpeed', { distance: format.gap(live.distanceM), speed }) : speed}
    />
  );
}

export function RiderSheet({ riderId, onKeep, onClose, ...whereabouts }: Props): ReactElement {
  const { t } = useTranslation(['map', 'profile']);
  const navigation = useNavigation();

  function openProfile(): void {
    onClose();
    navigation.navigate('Rider', { id: riderId });
  }

  return (
    <Sheet
      title={t('profile')}
      heading={<Whereabouts {...whereabouts} />}
      overMap
      onClose={onClose}
    >
      <RiderProfile
        riderId={riderId}
        trailing={<IconButton label={t('profile:full')} icon={OnwardIcon} onPress={openProfile} />}
      >
        {(rider) => (
          <RiderActions rider={rider} onLeave={onClose} onBlocked={onClose}>
            {whereabouts.live && <Button label={t('keep.action')} look="tonal" onPress={onKeep} />}
          </RiderActions>
        )}
      </RiderProfile>
    </Sheet>
  );
}
