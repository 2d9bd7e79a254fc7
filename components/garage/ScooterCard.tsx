import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WrenchIcon from 'react-native-heroicons/outline/WrenchIcon';

import { Gallery } from '@/components/media/Gallery';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { nameOfScooter, odometerKm, type Scooter } from '@/domain/garage/scooter';
import { useFormat } from '@/lib/hooks/useFormat';

interface Props {
  readonly scooter: Scooter;
  readonly menu: ReactNode;
  readonly children?: ReactNode;
}

export function ScooterCard({ scooter, menu, children }: Props): ReactElement {
  const { t } = useTranslation('garage');
  const format = useFormat();
  return (
    <Card role="article" style={styles.card}>
      <Gallery media={scooter.photos} />
      <View style={styles.facts}>
        <View style={styles.top}>
          <Text type="title" role="heading" style={styles.name}>
            {nameOfScooter(scooter)}
          </Text>
          {menu}
        </View>
        <Columns>
          <Figure label={t('odometer')} {...format.roughDistance(odometerKm(scooter))} />
          {scooter.year !== null && <Figure label={t('year')} value={String(scooter.year)} />}
        </Columns>
        {scooter.mods.length > 0 && (
          <View role="group" aria-label={t('mods')} style={styles.mods}>
            {scooter.mods.map((mod, index) => (
              <Chip key={index} icon={WrenchIcon} tone="tint" label={mod} />
            ))}
          </View>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  facts: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.sm },
  name: { flex: 1 },
  mods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
