import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CloudArrowUpIcon from 'react-native-heroicons/outline/CloudArrowUpIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { timeOfDay } from '@/domain/ride/timeOfDay';
import { useFormat } from '@/lib/hooks/useFormat';
import type { PastRide } from '@/lib/hooks/useRides';

import { LineSketch } from './LineSketch';

interface Props {
  readonly ride: PastRide;
  onPress(): void;
}

export function RideRow({ ride, onPress }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const name = t(`names.${timeOfDay(ride.startedAt)}`);
  const when = format.moment(ride.startedAt);
  const distance = format.distance(ride.distanceKm).text;
  const unsent = ride.unsent && t('history.unsent');
  const uncounted = ride.flag && t('history.uncounted');

  return (
    <Press
      label={[name, distance, when, unsent, uncounted].filter(Boolean).join(', ')}
      style={styles.press}
      onPress={onPress}
    >
      <Card style={styles.row}>
        <LineSketch line={ride.line} />
        <View style={styles.words}>
          <View style={styles.spread}>
            <Text type="label">{name}</Text>
            <Text type="label" color="tint">
              {distance}
            </Text>
          </View>
          <View style={styles.spread}>
            <Text type="small" color="secondText">
              {when}
            </Text>
            <Text type="small" color="secondText">
              {format.duration(ride.durationS)}
            </Text>
          </View>
          {unsent && <Chip icon={CloudArrowUpIcon} tone="tint" label={unsent} />}
          {uncounted && <Chip icon={FlagIcon} tone="warning" label={uncounted} />}
        </View>
      </Card>
    </Press>
  );
}

const styles = StyleSheet.create({
  press: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    paddingEnd: SPACE.lg,
  },
  words: { flex: 1, gap: SPACE.hair },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
