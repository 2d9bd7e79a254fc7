import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';

import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { MarkerPress } from './MarkerPress';

interface Props {
  readonly count: number;
  readonly hasFriend: boolean;
  onPress(): void;
}

/** The count sits on the rim, where the rider's own dot does not cover it. */
export function CrowdMarker({ count, hasFriend, onPress }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <MarkerPress
      label={t('crowd', { count })}
      style={[styles.crowd, hasFriend && styles.friend]}
      onPress={onPress}
    >
      <UserGroupIcon size={SIZE.tabIcon} color={useColors().onFill} />
      <View style={styles.count}>
        <Text type="tiny" color="onBright" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </MarkerPress>
  );
}

const useStyles = themedStyles((colors) => ({
  crowd: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
    boxShadow: SHADOW.marker,
  },
  friend: { borderColor: colors.gold },
  count: {
    position: 'absolute',
    top: -SPACE.md,
    end: -SPACE.md,
    minWidth: SIZE.icon,
    height: SIZE.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
    boxShadow: SHADOW.marker,
  },
}));
