import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { LocationNeededSheet } from '@/components/ride/LocationNeededSheet';
import { Button } from '@/components/ui/Button';
import type { Track } from '@/domain/routes/track';
import { useStartRide } from '@/lib/hooks/useStartRide';
import { idUnderWay } from '@/lib/stores/currentRide';
import { useSession } from '@/providers/contexts';

/** Opens the recorder with the line as its guide, on a new ride or the one under way. */
export function RideItButton({ line }: Pick<Track, 'line'>): ReactElement {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { guide, recorder } = useSession();
  const start = useStartRide(() => {
    guide.setState({ rideId: idUnderWay(recorder.ride.getState()), line });
    navigation.navigate('CurrentRide', undefined, { pop: true });
  });
  return (
    <>
      <Button label={t('rideIt')} icon={BoltIcon} onPress={start.mutate} />
      {start.data && <LocationNeededSheet access={start.data} onClose={start.reset} />}
    </>
  );
}
