import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Press } from '@/components/ui/Press';
import { OPACITY, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

interface Props {
  readonly action: 'takePhoto' | 'record' | 'stop';
  readonly disabled: boolean;
  onPress(): void;
}

export function Shutter({ action, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <Press
      label={t(`camera.${action}`)}
      disabled={disabled}
      style={[styles.ring, disabled && styles.disabled]}
      onPress={onPress}
    >
      <View style={[styles.core, styles[action]]} />
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: SIZE.shutter,
    height: SIZE.shutter,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: SPACE.xs,
    borderColor: colors.onFill,
  },
  core: { flex: 1, borderRadius: RADIUS.pill },
  takePhoto: { backgroundColor: colors.onFill },
  record: { backgroundColor: colors.dangerFill },
  stop: { margin: SPACE.md, borderRadius: RADIUS.small, backgroundColor: colors.dangerFill },
  disabled: { opacity: OPACITY.disabled },
}));
