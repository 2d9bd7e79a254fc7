import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';

import { MapPanel, PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { LiveMap } from '@/components/map/LiveMap';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SIZE, SPACE } from '@/constants/layout';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useColors } from '@/lib/hooks/useTheme';
import type { CurrentRide } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

import { Dashboard } from './Dashboard';
import { HoldButton } from './HoldButton';
import { RideNotice } from './RideNotice';

interface Props {
  readonly ride: CurrentRide;
  onMinimise(): void;
}

export function Recorder({ ride, onMinimise }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const { recorder } = useSession();
  const color = useColors().line;
  const roughPlace = useOwnPlace();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const recording = ride.status === 'recording';
  const trusted = recording && ride.signal === 'good' ? ride.progress.position : null;

  return (
    <>
      <LiveMap
        riding
        place={trusted ?? roughPlace ?? ride.progress.position}
        lines={ride.trail.map((paths, piece) => ({
          id: `ride-${piece}`,
          paths,
          color,
          width: SIZE.line,
        }))}
        covered={PANEL_OVERLAP}
        leading={
          <IconButton
            label={t('minimise')}
            icon={ChevronDownIcon}
            look="floating"
            size="glove"
            onPress={onMinimise}
          />
        }
      />
      <MapPanel>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.readings}>
          <RideNotice ride={ride} />
          <Dashboard ride={ride} />
        </ScrollView>
        <View style={styles.controls}>
          <View style={styles.half}>
            <Button
              size="glove"
              label={t(recording ? 'pause' : 'resume')}
              icon={recording ? PauseIcon : PlayIcon}
              look={recording ? 'tonal' : 'go'}
              onPress={recording ? recorder.pause : recorder.resume}
            />
          </View>
          <View style={styles.half}>
            <HoldButton label={t('holdToFinish')} onHeld={recorder.finish} />
          </View>
        </View>
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { gap: SPACE.md },
  controls: { flexDirection: 'row', gap: SPACE.md },
  half: { flex: 1 },
});
