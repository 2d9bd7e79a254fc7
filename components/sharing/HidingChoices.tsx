import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import type { LatLng } from '@/domain/geo/point';
import { useMayHideAround } from '@/lib/hooks/usePrivateAreas';

interface Props {
  readonly here: LatLng | null;
  onHide(here: LatLng): void;
  /** The map for picking a place is about to open. */
  onPick?(): void;
  onShow(): void;
}

/** Sharing starts only after one of these. */
export function HidingChoices({ here, onHide, onPick, onShow }: Props): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const mayHide = useMayHideAround(here);

  function pickHome(): void {
    onPick?.();
    navigation.navigate('EditArea', { thenShare: true });
  }

  return (
    <View style={styles.choices}>
      {mayHide && !here && (
        <Text type="small" color="secondText" centred>
          {t('choices.unlocated')}
        </Text>
      )}
      {mayHide && (
        <Button
          label={t('choices.hideHere')}
          disabled={!here}
          onPress={() => here && onHide(here)}
        />
      )}
      <Button label={t('choices.pickHome')} look="tonal" onPress={pickHome} />
      <Button label={t('choices.showHere')} look="plain" size="small" onPress={onShow} />
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm } });
