import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';

import { SignalBadge } from '@/components/groupRide/SignalBadge';
import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import type { SignalKind } from '@/domain/groupRide/summary';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { MarkerPress } from './MarkerPress';

interface Props {
  readonly count: number;
  readonly hasFriend: boolean;
  readonly signal: SignalKind | null;
  onPress(): void;
}

/** The count sits on the rim, where the rider's own dot does not cover it. */
export function CrowdMarker({ count, hasFriend, signal, onPress }: Props): ReactElement {
  const { t } = useTranslation(['map', 'groupRide']);
  const styles = useStyles();
  const label = [t('crowd', { count }), signal && t(`groupRide:signals.${signal}`)];
  return (
    <MarkerPress
      label={label.filter(Boolean).join(', ')}
      style={[styles.crowd, hasFriend && styles.friend]}
      onPress={onPress}
    >
      <UserGroupIcon size={SIZE.tabIcon} color={useColors().onFill} />
      <View style={styles.count}>
        <Text type="tiny" color="onBright" allowFontScaling={false}>
          {count}
        </Text>
      </View>
      {signal && <SignalBadge kind={signal} />}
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
