import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

interface Props {
  readonly count: number;
  readonly index: number;
}

/** Which of a few pages or steps is showing. */
export function Dashes({ count, index }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stepOf', { step: index + 1, total: count })}
      style={styles.dashes}
    >
      {Array.from({ length: count }, (_, dash) => (
        <View key={dash} style={[styles.dash, dash === index && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dashes: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  dash: {
    width: SPACE.xl,
    height: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  current: { width: SPACE.huge, backgroundColor: colors.tint },
}));
