import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { Button } from '@/components/ui/Button';
import { RADIUS } from '@/constants/layout';
import { useRideStatus } from '@/lib/hooks/useCurrentRide';
import { useStartRide } from '@/lib/hooks/useStartRide';
import { useIsRoomy } from '@/lib/hooks/useTheme';

import { LocationNeededSheet } from './LocationNeededSheet';

export function StartRideButton(): ReactElement | null {
  const { t } = useTranslation('ride');
  const navigation = useNavigation();
  const roomy = useIsRoomy();
  const start = useStartRide(() => navigation.navigate('CurrentRide'));
  if (useRideStatus() !== null) return null;

  return (
    <>
      <Button
        label={t('start')}
        icon={roomy ? BoltIcon : undefined}
        style={styles.button}
        onPress={start.mutate}
      />
      {start.data && <LocationNeededSheet access={start.data} onClose={start.reset} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '60%', borderRadius: RADIUS.pill },
});
