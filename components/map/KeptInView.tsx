import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { Floating } from '@/components/ui/Floating';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { useRider } from '@/lib/hooks/useRiders';

interface Props {
  readonly riderId: string;
  readonly visible: boolean;
  onStop(): void;
}

export function KeptInView({ riderId, visible, onStop }: Props): ReactElement {
  const { t } = useTranslation('map');
  const name = useRider(riderId).data?.displayName ?? t('rider');
  return (
    <Floating radius={SIZE.touch / 2} style={styles.pill}>
      <Text type="smallLabel" numberOfLines={2} aria-live="polite" style={styles.words}>
        {t(visible ? 'keep.keeping' : 'keep.lost', { name })}
      </Text>
      <IconButton label={t('keep.stop')} icon={XMarkIcon} look="bare" onPress={onStop} />
    </Floating>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.lg },
  words: { flex: 1 },
});
