import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import FlagIcon from 'react-native-heroicons/solid/FlagIcon';

import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { GROUP_LIMITS } from '@/domain/groupRide/limits';
import type { LineUp } from '@/domain/groupRide/lineUp';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

interface Props extends LineUp {
  readonly ownId: string;
  readonly organiserId: string;
}

/** Riders in one step share a dot, so that two hundred of them draw no more than this. */
const STEPS = 40;
const [DOT, PIN, SLOT] = [SPACE.md, SIZE.icon, SIZE.glove];

/** The group from its tail to its front, with the organiser's flag and the rider's own tag. */
export function OrderTrack({ order, spreadM, ownId, organiserId }: Props): ReactElement {
  const { t } = useTranslation('groupRide');
  const styles = useStyles();
  const colors = useColors();
  // Stretched over the whole track, a tight bunch would look strung out.
  const lengthM = Math.max(spreadM, GROUP_LIMITS.togetherM);
  const stepOf = (behindM: number): number =>
    Math.round(STEPS * (0.5 + (spreadM / 2 - behindM) / lengthM));
  const at = (step: number): ViewStyle => ({ start: `${(100 * step) / STEPS}%` });
  const dots = new Map(order.map(({ behindM, standing }) => [stepOf(behindM), standing]));
  const own = order.find(({ riderId }) => riderId === ownId);
  const organiser = order.find(({ riderId }) => riderId === organiserId);

  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.rail} />
      {[...dots].map(([step, standing]) => (
        <View key={step} style={[styles.slot, at(step)]}>
          <View style={[styles.dot, standing === 'dropped' && styles.dropped]} />
        </View>
      ))}
      {organiser && (
        <View style={[styles.slot, styles.above, at(stepOf(organiser.behindM))]}>
          <FlagIcon size={SIZE.smallIcon} color={colors.tint} />
        </View>
      )}
      {own && (
        <View style={[styles.slot, at(stepOf(own.behindM))]}>
          <Text
            type="tiny"
            color="page"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.own}
          >
            {t('you')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: PIN + SIZE.smallIcon, marginHorizontal: SPACE.lg },
  rail: {
    position: 'absolute',
    start: -SPACE.lg,
    end: -SPACE.lg,
    bottom: (PIN - SPACE.xs) / 2,
    height: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  slot: {
    position: 'absolute',
    bottom: 0,
    width: SLOT,
    height: PIN,
    marginStart: -SLOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  above: { bottom: PIN, height: SIZE.smallIcon },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.pill, backgroundColor: colors.tint },
  dropped: { borderWidth: 3, borderColor: colors.danger, backgroundColor: colors.card },
  own: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.small,
    backgroundColor: colors.text,
  },
}));
