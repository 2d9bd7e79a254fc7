import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMapScheme } from '@/components/map/useMapScheme';
import { Text } from '@/components/ui/Text';
import { CELL_COLORS } from '@/constants/colors';
import { SIZE, SPACE } from '@/constants/layout';
import { BANDS } from '@/domain/world/drawing';

export function Legend(): ReactElement {
  const { t } = useTranslation('world');
  const colors = CELL_COLORS[useMapScheme()];
  const visited = BANDS.map(({ shade, least }, index) => {
    const most = (BANDS[index + 1]?.least ?? Infinity) - 1;
    const span = most === Infinity ? 'from' : most === least ? 'exactly' : 'between';
    return { shade, label: t(`legend.${span}`, { least, most }) };
  });
  const keys = [...visited, { shade: 'private', label: t('legend.private') } as const];

  return (
    <View accessible style={styles.legend}>
      <Text type="small" color="secondText">
        {t('legend.visits')}
      </Text>
      {keys.map(({ shade, label }) => (
        <View key={shade} style={styles.key}>
          <View style={[styles.swatch, { backgroundColor: colors[shade] }]} />
          <Text type="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: SIZE.tinyIcon, height: SIZE.tinyIcon, borderRadius: SPACE.xs },
});
