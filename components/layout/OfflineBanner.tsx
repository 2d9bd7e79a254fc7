import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { useOnline } from '@/lib/hooks/useOnline';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

export function OfflineBanner({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <SignalSlashIcon size={SIZE.smallIcon} color={colors.page} />
      <Text type="smallLabel" color="page">
        {t('offline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
}));
