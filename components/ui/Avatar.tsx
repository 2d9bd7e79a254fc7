import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import UserIcon from 'react-native-heroicons/solid/UserIcon';

import { Picture } from '@/components/media/Picture';
import { AVATAR_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import type { Media } from '@/domain/media/media';
import { initialsOf } from '@/domain/rider/initials';
import { useColors } from '@/lib/hooks/useTheme';

import { Text } from './Text';

interface Props {
  /** Picks the colour, which stays the same on every screen and phone. */
  readonly riderId: string;
  readonly name: string;
  readonly size: number;
  readonly picture?: Media | null;
}

const LETTER_SHARE = 0.38;

export function Avatar({ riderId, name, size, picture }: Props): ReactElement {
  const sum = [...riderId].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const backgroundColor = AVATAR_COLORS[sum % AVATAR_COLORS.length];
  const initials = initialsOf(name);
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          type="title"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * LETTER_SHARE, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <UserIcon size={size / 2} color={colors.onFill} />
      )}
      {picture && <Picture media={picture} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
