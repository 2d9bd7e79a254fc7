import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useColors, useIsCramped } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { mirrored } from './mirrored';
import { Text } from './Text';

export const OnwardIcon: Icon = mirrored(ChevronRightIcon, ChevronLeftIcon);

interface Props {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: Icon;
  /** In place of the icon. */
  readonly picture?: ReactNode;
  readonly value?: string;
  /** Makes the row one choice among several. */
  readonly chosen?: boolean;
  /** A control, for a row that is not itself pressed. */
  readonly children?: ReactNode;
  onPress?(): void;
}

export function Row(props: Props): ReactElement {
  const { title, detail, icon: Glyph, picture, value, chosen, children, onPress } = props;
  const styles = useStyles();
  const colors = useColors();
  const cramped = useIsCramped();
  const content = (
    <>
      {Glyph ? !cramped && <Glyph size={SIZE.icon} color={colors.tint} /> : picture}
      <View style={styles.words}>
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text type="small" color="secondText">
            {detail}
          </Text>
        )}
        {value !== undefined && cramped && <Text color="secondText">{value}</Text>}
      </View>
      {value !== undefined && !cramped && (
        <Text color="secondText" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={onPress}
    >
      {content}
      {chosen !== undefined && <View style={[styles.radio, chosen && styles.chosen]} />}
      {chosen === undefined && <OnwardIcon size={SIZE.smallIcon} color={colors.secondText} />}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  radio: {
    width: SIZE.icon,
    height: SIZE.icon,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chosen: { borderWidth: SIZE.dot, borderColor: colors.tint },
  pressed: { backgroundColor: colors.highlight },
}));
