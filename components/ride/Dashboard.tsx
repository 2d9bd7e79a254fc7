import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import SignalIcon from 'react-native-heroicons/solid/SignalIcon';
import SignalSlashIcon from 'react-native-heroicons/solid/SignalSlashIcon';

import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Figure } from '@/components/ui/Figure';
import { SPACE } from '@/constants/layout';
import { useFormat } from '@/lib/hooks/useFormat';
import type { CurrentRide } from '@/lib/stores/currentRide';

/** The figures of a ride under way, to be read at a glance. */
export function Dashboard({ ride }: { readonly ride: CurrentRide }): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const { status, signal, progress } = ride;
  const recording = status === 'recording';
  const speed = format.speed(progress.speedKmh);

  return (
    <View style={styles.dashboard}>
      <View style={styles.row}>
        <Chip
          label={t(`status.${status}`)}
          icon={recording ? BoltIcon : PauseIcon}
          tone={recording ? 'live' : 'gold'}
        />
        {recording && (
          <Chip
            label={t(`signal.${signal}`)}
            icon={signal === 'lost' ? SignalSlashIcon : SignalIcon}
            tone={signal === 'good' ? 'tint' : 'warning'}
          />
        )}
      </View>
      {recording && !ride.idle && (
        <Figure
          type="hero"
          centred
          label={t('figures.speed')}
          value={signal === 'good' ? speed.value : t('figures.unknown')}
          unit={speed.unit}
        />
      )}
      <Columns>
        <Figure
          type="largeFigure"
          centred
          label={t('figures.distance')}
          {...format.runningDistance(progress.distanceM / 1000)}
        />
        <Figure
          type="largeFigure"
          centred
          label={t('figures.time')}
          value={format.duration(ride.elapsedS)}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  dashboard: { gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
});
