import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { FailedSends } from '@/components/outbox/FailedSends';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { SPACE } from '@/constants/layout';
import { useSession } from '@/providers/contexts';

import { RankProgress } from './RankProgress';
import { RiderProfile } from './RiderProfile';

/** All of the You tab that lies above the ride history. */
export function YouHeader(): ReactElement {
  const { t } = useTranslation(['ride', 'feed', 'routes']);
  const { navigate } = useNavigation();
  const { riderId } = useSession();
  return (
    <>
      <Card>
        <RiderProfile riderId={riderId}>{(rider) => <RankProgress rider={rider} />}</RiderProfile>
      </Card>
      <FailedSends />
      <Tiles
        items={[
          {
            label: t('feed:posts'),
            icon: PhotoIcon,
            onPress: () => navigate('Rider', { id: riderId }),
          },
          { label: t('routes:title'), icon: MapIcon, onPress: () => navigate('Routes') },
        ]}
      />
      <Text type="heading" role="heading" style={styles.history}>
        {t('history.title')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ history: { marginTop: SPACE.sm } });
