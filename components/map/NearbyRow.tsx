import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { Row } from '@/components/ui/Row';
import { SIZE } from '@/constants/layout';
import { useFormat } from '@/lib/hooks/useFormat';
import { useRider } from '@/lib/hooks/useRiders';
import { useIsFriend } from '@/lib/hooks/useTies';
import type { NearbyRider } from '@/lib/stores/ridersOnMap';

export interface Choosing {
  /** Distances are from the rider, not from the middle of their city. */
  readonly located: boolean;
  onChoose(riderId: string): void;
}

export function NearbyRow({
  rider,
  located,
  onChoose,
}: Choosing & { readonly rider: NearbyRider }): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { riderId, quietForS } = rider;
  const name = useRider(riderId).data?.displayName;
  const pace =
    quietForS === null ? format.speed(rider.speedKmh).text : t('lastSeen', { seconds: quietForS });
  return (
    <Row
      picture={<RiderAvatar riderId={riderId} name={name} size={SIZE.touch} />}
      title={name ?? t('rider')}
      detail={useIsFriend(riderId) ? t('friendAnd', { pace }) : pace}
      value={located ? format.gap(rider.distanceM) : undefined}
      onPress={() => onChoose(riderId)}
    />
  );
}
