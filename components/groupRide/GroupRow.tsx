import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { useRiderName } from '@/components/social/useRiderName';
import { Row } from '@/components/ui/Row';
import { SIZE } from '@/constants/layout';
import type { GroupRider } from '@/domain/groupRide/summary';
import { useFormat } from '@/lib/hooks/useFormat';
import { useSession } from '@/providers/contexts';

import { SignalBadge } from './SignalBadge';

interface Props {
  readonly rider: GroupRider & { readonly behindM?: number };
  readonly isOrganiser: boolean;
  onChoose(riderId: string): void;
}

function stateOf({ sighting, isOffRoute, standing }: GroupRider) {
  if (!sighting) return 'unseen';
  return isOffRoute ? 'offRoute' : standing;
}

export function GroupRow({ rider, isOrganiser, onChoose }: Props): ReactElement {
  const { t } = useTranslation('groupRide');
  const format = useFormat();
  const { riderId, signal, behindM } = rider;
  const name = useRiderName(riderId);
  const isOwn = useSession().riderId === riderId;
  const details = [
    signal && t(`signals.${signal.kind}`),
    isOrganiser && t('organiser'),
    t(`states.${stateOf(rider)}`),
  ];
  const behind = behindM ? t('list.behind', { distance: format.gap(behindM) }) : undefined;

  return (
    <Row
      picture={
        <View>
          <RiderAvatar riderId={riderId} name={name} size={SIZE.touch} />
          {signal && <SignalBadge kind={signal.kind} />}
        </View>
      }
      title={isOwn ? t('you') : name}
      detail={details.filter(Boolean).join(t('separator'))}
      value={behindM === 0 ? t('strip.front') : behind}
      onPress={isOwn ? undefined : () => onChoose(riderId)}
    />
  );
}
