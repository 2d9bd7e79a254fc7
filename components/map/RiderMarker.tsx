import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignalBadge } from '@/components/groupRide/SignalBadge';
import { RiderAvatar } from '@/components/profile/RiderAvatar';
import { Text } from '@/components/ui/Text';
import { OPACITY, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/layout';
import type { SignalKind } from '@/domain/groupRide/summary';
import { useRider } from '@/lib/hooks/useRiders';
import { themedStyles } from '@/lib/hooks/useTheme';
import { useIsFriend } from '@/lib/hooks/useTies';

import { Beak } from './Beak';
import { MarkerPress } from './MarkerPress';

interface Props {
  readonly riderId: string;
  /** The heading, as it points on screen. */
  readonly degrees: number | null;
  readonly quietForS: number | null;
  readonly signal: SignalKind | null;
  readonly named: boolean;
  onPress(riderId: string): void;
}

export function RiderMarker(props: Props): ReactElement {
  const { riderId, degrees, quietForS, signal, named, onPress } = props;
  const { t } = useTranslation(['map', 'groupRide']);
  const styles = useStyles();
  const name = useRider(riderId).data?.displayName;
  const friend = useIsFriend(riderId);
  const quiet = quietForS !== null;
  const tag = quiet ? t('age', { seconds: quietForS }) : named && name;
  const label = [
    name ?? t('rider'),
    signal && t(`groupRide:signals.${signal}`),
    friend && t('friend'),
    quiet && t('lastSeen', { seconds: quietForS }),
  ];

  return (
    <MarkerPress
      label={label.filter(Boolean).join(', ')}
      style={styles.marker}
      onPress={() => onPress(riderId)}
    >
      {degrees !== null && !quiet && <Beak degrees={degrees} />}
      <View style={[styles.ring, friend && styles.friend, quiet && styles.quiet]}>
        <RiderAvatar riderId={riderId} name={name} size={SIZE.marker} />
      </View>
      {signal && <SignalBadge kind={signal} />}
      {tag ? (
        <View style={styles.below}>
          <Text type="tiny" numberOfLines={1} allowFontScaling={false} style={styles.tag}>
            {tag}
          </Text>
        </View>
      ) : null}
    </MarkerPress>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: { width: SIZE.field, height: SIZE.field, alignItems: 'center', justifyContent: 'center' },
  ring: {
    padding: 2.5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onFill,
    boxShadow: SHADOW.marker,
  },
  friend: { backgroundColor: colors.gold },
  quiet: { opacity: OPACITY.faded },
  below: {
    position: 'absolute',
    start: -SPACE.xl,
    end: -SPACE.xl,
    bottom: -SPACE.md,
    alignItems: 'center',
  },
  tag: {
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.floating,
    boxShadow: SHADOW.marker,
  },
}));
