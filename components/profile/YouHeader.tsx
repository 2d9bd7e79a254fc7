import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { usePlacesToGo } from '@/components/map/usePlacesToGo';
import { FailedSends } from '@/components/outbox/FailedSends';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { useSession } from '@/providers/contexts';

import { Badges } from './Badges';
import { OwnLinks } from './OwnLinks';
import { RankProgress } from './RankProgress';
import { RiderProfile } from './RiderProfile';

/** All of the You tab that lies above the ride history. */
export function YouHeader(): ReactElement {
  const { t } = useTranslation(['ride', 'profile', 'clans', 'ranking', 'garage']);
  const { navigate } = useNavigation();
  const { riderId } = useSession();
  const places = [
    ...usePlacesToGo(),
    { label: t('clans:title'), icon: UserGroupIcon, onPress: () => navigate('Clans') },
    { label: t('ranking:title'), icon: TrophyIcon, onPress: () => navigate('Ranking') },
    { label: t('garage:title'), icon: WrenchIcon, onPress: () => navigate('Garage', { riderId }) },
  ];
  const edit = (
    <IconButton
      label={t('profile:edit')}
      icon={PencilIcon}
      onPress={() => navigate('EditProfile')}
    />
  );
  return (
    <>
      <FailedSends />
      <Card>
        <RiderProfile riderId={riderId} trailing={edit}>
          {(rider) => (
            <>
              <RankProgress rider={rider} />
              <Badges badges={rider.badges} />
              <OwnLinks />
            </>
          )}
        </RiderProfile>
      </Card>
      <Tiles items={places} />
      <Text type="heading" role="heading">
        {t('history.title')}
      </Text>
    </>
  );
}
