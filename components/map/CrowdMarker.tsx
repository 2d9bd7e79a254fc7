import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW, SIZE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

interface Props {
  readonly count: number;
  readonly hasFriend: boolean;
  onPress(): void;
}

export function CrowdMarker({ count, hasFriend, onPress }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Press
      label={t('crowd', { count })}
      style={[styles.crowd, hasFriend && styles.friend]}
      onPress={onPress}
    >
      <Text type="label" color="onFill" allowFontScaling={false}>
        {count}
      </Text>
    </Press>
  );
}

const useStyles = themedStyles((colors) => ({
  crowd: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2.5,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
    boxShadow: SHADOW.marker,
  },
  friend: { borderColor: colors.gold },
}));
