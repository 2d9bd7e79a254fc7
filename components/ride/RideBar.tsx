import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';

import { VisibilityBanner } from '@/components/sharing/VisibilityBanner';
import { VISIBILITY_LOOKS } from '@/components/sharing/visibilityLooks';
import { IconDisc } from '@/components/ui/IconDisc';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import { useCurrentRide } from '@/lib/hooks/useCurrentRide';
import { useFormat } from '@/lib/hooks/useFormat';
import { useVisibility } from '@/lib/hooks/useSharing';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

/** Leads back to the ride from every tab, and says who can see it. */
export function RideBar(): ReactElement {
  const { t } = useTranslation('ride');
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const format = useFormat();
  const { visibility, told } = useVisibility();
  const ride = useCurrentRide();
  // The last position may outlast the ride, as when it ends offline.
  if (!ride) return <VisibilityBanner />;

  const summary = t('bar.summary', {
    status: t(`status.${ride.status}`),
    distance: format.runningDistance(ride.progress.distanceM / 1000).text,
    time: format.duration(ride.elapsedS),
  });
  const awaitsSaving = ride.status === 'finished' && visibility !== 'lingering';

  return (
    <Press
      label={t('bar.label', { summary })}
      style={styles.bar}
      onPress={() => navigation.navigate('CurrentRide')}
    >
      <IconDisc {...VISIBILITY_LOOKS[visibility]} />
      <View style={styles.words}>
        <Text type="label" color="onFill" numberOfLines={1} style={styles.summary}>
          {summary}
        </Text>
        <Text type="small" color="onFill" numberOfLines={1}>
          {awaitsSaving ? t('bar.unsaved') : told}
        </Text>
      </View>
      <ChevronUpIcon size={SIZE.icon} color={colors.onFill} />
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.glove,
    paddingStart: (SIZE.glove - SIZE.touch) / 2,
    paddingEnd: SPACE.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.fill,
    boxShadow: SHADOW.floating,
  },
  words: { flex: 1 },
  summary: { fontVariant: ['tabular-nums'] },
}));
