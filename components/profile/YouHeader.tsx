import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useSession } from '@/providers/contexts';

import { FailedSends } from './FailedSends';
import { RankProgress } from './RankProgress';
import { RiderProfile } from './RiderProfile';

/** All of the You tab that lies above the ride history. */
export function YouHeader(): ReactElement {
  const { t } = useTranslation(['common', 'settings', 'ride', 'social']);
  const navigation = useNavigation();
  const { riderId } = useSession();
  return (
    <View style={styles.header}>
      <View style={styles.top}>
        <Text type="display" role="heading" style={styles.title}>
          {t('tabs.you')}
        </Text>
        <IconButton
          label={t('social:search.title')}
          icon={UserPlusIcon}
          onPress={() => navigation.navigate('FindRiders')}
        />
        <IconButton
          label={t('settings:title')}
          icon={Cog6ToothIcon}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <OfflineBanner />
      <Card>
        <RiderProfile riderId={riderId}>{(rider) => <RankProgress rider={rider} />}</RiderProfile>
      </Card>
      <FailedSends />
      <Text type="heading" role="heading" style={styles.history}>
        {t('ride:history.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  history: { marginTop: SPACE.sm },
});
