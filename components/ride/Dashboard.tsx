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

interface Props {
  readonly ride: CurrentRide;
  /** One row of figures, with the status only when something is amiss. */
  readonly compact: boolean;
}

/** The figures of a ride under way, to be read at a glance. */
export function Dashboard({ ride, compact }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const { status, signal, progress } = ride;
  const recording = status === 'recording';
  const speed = format.speed(progress.speedKmh);
  const type = compact ? 'figure' : 'largeFigure';
  const speedometer = recording && !ride.idle && (
    <Figure
      type={compact ? type : 'hero'}
      centred
      label={t('figures.speed')}
      value={signal === 'good' ? speed.value : t('figures.unknown')}
      unit={speed.unit}
    />
  );

  return (
    <View style={styles.dashboard}>
      {!(compact && recording && signal === 'good') && (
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
      )}
      {!compact && speedometer}
      <Columns>
        {compact && speedometer}
        <Figure
          type={type}
          centred
          label={t('figures.distance')}
          {...format.runningDistance(progress.distanceM / 1000)}
        />
        <Figure
          type={type}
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
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.sm },
});
