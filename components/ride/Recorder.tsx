import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import PauseIcon from 'react-native-heroicons/solid/PauseIcon';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';

import { GroupEnded } from '@/components/groupRide/GroupEnded';
import { GroupStrip } from '@/components/groupRide/GroupStrip';
import { SignalButtons } from '@/components/groupRide/SignalButtons';
import { MapPanel, PANEL_OVERLAP } from '@/components/layout/MapPanel';
import { LiveMap } from '@/components/map/LiveMap';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/layout';
import { useGroupMeetupId } from '@/lib/hooks/useGroupRide';
import { useLiveMap } from '@/lib/hooks/useLiveMap';
import { useOwnPlace } from '@/lib/hooks/useLocation';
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
  const inGroup = useGroupMeetupId() !== null;
  const roughPlace = useOwnPlace();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const recording = ride.status === 'recording';
  const { position, headingDeg } = ride.progress;
  const tracked = position && { ...position, heading: headingDeg };
  const live = useLiveMap(
    recording && ride.signal === 'good' ? (tracked ?? roughPlace) : (roughPlace ?? tracked),
    true,
  );

  return (
    <>
      <LiveMap
        live={live}
        trail={ride.trail}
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
      <FittedText>
        <MapPanel>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.readings}>
            <RideNotice ride={ride} />
            {inGroup ? <GroupStrip live={live} /> : <GroupEnded />}
            <Dashboard ride={ride} compact={inGroup} />
          </ScrollView>
          {inGroup && <SignalButtons />}
          <Columns>
            <Button
              size="glove"
              label={t(recording ? 'pause' : 'resume')}
              icon={recording ? PauseIcon : PlayIcon}
              look={recording ? 'tonal' : 'go'}
              style={styles.pause}
              onPress={recording ? recorder.pause : recorder.resume}
            />
            <HoldButton label={t('holdToFinish')} onHeld={recorder.finish} />
          </Columns>
        </MapPanel>
      </FittedText>
    </>
  );
}

const styles = StyleSheet.create({
  pause: { flexGrow: 1 },
  readings: { gap: SPACE.md },
});
