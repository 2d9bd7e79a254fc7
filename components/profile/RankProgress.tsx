import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { rankAt, RANKS } from '@/domain/rider/ranks';
import type { Rider } from '@/domain/rider/rider';
import { useFormat } from '@/lib/hooks/useFormat';
import { themedStyles } from '@/lib/hooks/useTheme';

/** How far it is to the next rank; nothing at the top one. */
export function RankProgress({ rider }: { readonly rider: Rider }): ReactElement | null {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const format = useFormat();
  const next = RANKS[rider.rankLevel + 1];
  if (!next) return null;

  const { fromKm } = rankAt(rider.rankLevel);
  const share = (rider.totalKm - fromKm) / (next.fromKm - fromKm);
  const distance = format.roughDistance(next.fromKm - rider.totalKm).text;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.ridden, { width: `${share * 100}%` }]} />
      </View>
      <Text type="small" color="secondText">
        {t('toNextRank', { distance, rank: t(`ranks.${next.name}`) })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { gap: SPACE.sm },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.highlight },
  ridden: {
    height: SPACE.sm,
    minWidth: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gold,
  },
}));
