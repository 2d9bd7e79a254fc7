import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import HomeIcon from 'react-native-heroicons/outline/HomeIcon';

import { Button } from '@/components/ui/Button';
import { Point } from '@/components/ui/Point';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { useOwnPlace } from '@/lib/hooks/useLocation';
import { useSharingSteps } from '@/lib/hooks/useSharing';

/** Sharing starts only after one of these choices. */
export function FirstShareSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const here = useOwnPlace({ exact: true });
  const { beginSharing } = useSharingSteps();

  function begin(home: LatLng | null): void {
    onClose();
    void beginSharing(home);
  }

  function pickHome(): void {
    onClose();
    navigation.navigate('PickArea', { thenShare: true });
  }

  return (
    <Sheet title={t('first.title')} onClose={onClose}>
      <Point icon={EyeIcon} title={t('first.who.title')} body={t('first.who.body', LIVE_LIMITS)} />
      <Point icon={HomeIcon} {...t('first.home', { returnObjects: true })} />
      <View style={styles.choices}>
        {!here && (
          <Text type="small" color="secondText" centred>
            {t('first.unlocated')}
          </Text>
        )}
        <Button label={t('first.hideHere')} disabled={!here} onPress={() => begin(here)} />
        <Button label={t('first.pickHome')} look="tonal" onPress={pickHome} />
        <Button label={t('first.showHere')} look="plain" size="small" onPress={() => begin(null)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm, marginTop: SPACE.sm } });
