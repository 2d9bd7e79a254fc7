import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRiderName } from '@/components/social/useRiderName';
import { CardRow } from '@/components/ui/CardRow';
import { SIZE } from '@/constants/layout';
import { useIsShutOut, useRider } from '@/lib/hooks/useRiders';
import { useIsFriend } from '@/lib/hooks/useTies';

import { RiderAvatar } from './RiderAvatar';

export function FollowRow({ riderId }: { readonly riderId: string }): ReactElement | null {
  const { t } = useTranslation(['profile', 'social']);
  const { navigate } = useNavigation();
  const rider = useRider(riderId).data;
  const name = useRiderName(riderId);
  const isFriend = useIsFriend(riderId);
  if (useIsShutOut(riderId)) return null;
  return (
    <CardRow
      picture={<RiderAvatar riderId={riderId} name={name} size={SIZE.touch} />}
      title={name}
      value={isFriend ? t('social:friends') : undefined}
      detail={rider ? t('handleAndCity', { handle: rider.handle, city: rider.homeCity.name }) : ''}
      onPress={() => navigate('Rider', { id: riderId })}
    />
  );
}
