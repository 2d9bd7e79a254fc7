import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { rankAt, RANKS } from '@/domain/rider/ranks';
import type { Rider } from '@/domain/rider/rider';
import { useFormat } from '@/lib/hooks/useFormat';

/** How far it is to the next rank; nothing at the top one. */
export function RankProgress({ rider }: { readonly rider: Rider }): ReactElement | null {
  const { t } = useTranslation('profile');
  const format = useFormat();
  const next = RANKS[rider.rankLevel + 1];
  if (!next) return null;

  const { fromKm } = rankAt(rider.rankLevel);
  const share = (rider.totalKm - fromKm) / (next.fromKm - fromKm);
  const distance = format.roughDistance(next.fromKm - rider.totalKm).text;
  return (
    <View style={styles.progress}>
      <ProgressBar share={share} color="gold" />
      <Text type="small" color="secondText">
        {t('toNextRank', { distance, rank: t(`ranks.${next.name}`) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.sm } });
