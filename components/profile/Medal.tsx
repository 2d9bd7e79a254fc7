import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CalendarDaysIcon from 'react-native-heroicons/solid/CalendarDaysIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import GlobeAltIcon from 'react-native-heroicons/solid/GlobeAltIcon';
import UserGroupIcon from 'react-native-heroicons/solid/UserGroupIcon';
import Svg, { Path } from 'react-native-svg';

import type { Icon } from '@/components/ui/Icon';
import { SIZE } from '@/constants/layout';
import type { BadgeCode } from '@/domain/rider/badges';
import { useColors } from '@/lib/hooks/useTheme';

const HEXAGON = 'M18 2.5 31.4 10.25v15.5L18 33.5 4.6 25.75v-15.5z';

const ICONS: Record<BadgeCode, Icon> = {
  firstRide: BoltIcon,
  hundredKm: FireIcon,
  explorer: GlobeAltIcon,
  firstMeetup: CalendarDaysIcon,
  firstClan: UserGroupIcon,
};

interface Props {
  readonly code: BadgeCode;
  readonly earned: boolean;
}

/** Solid gold once it is earned, and an outline until then. */
export function Medal({ code, earned }: Props): ReactElement {
  const colors = useColors();
  const Glyph = ICONS[code];
  const paint = earned
    ? { fill: colors.gold, stroke: colors.gold, strokeWidth: 4 }
    : { fill: 'none', stroke: colors.outline, strokeWidth: 1 };
  return (
    <View aria-hidden>
      <Svg width={SIZE.marker} height={SIZE.marker} viewBox="0 0 36 36">
        <Path d={HEXAGON} strokeLinejoin="round" {...paint} />
      </Svg>
      <View style={styles.face}>
        <Glyph size={SIZE.smallIcon} color={earned ? colors.onBright : colors.outline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
