import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';

import { BackButton } from './BackButton';

interface Props {
  readonly title?: string;
  /** In place of the Back button. */
  readonly leading?: ReactNode;
  /** An icon button. */
  readonly trailing?: ReactNode;
  /** In place of the title. */
  readonly children?: ReactNode;
}

export function TopBar({ title, leading, trailing, children }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {leading ?? <BackButton />}
      <View style={styles.middle}>
        {title === undefined ? (
          <FittedText>{children}</FittedText>
        ) : (
          <Text type="heading" role="heading" centred numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.lg,
  },
  middle: { flex: 1, marginHorizontal: SPACE.sm },
  trailing: { flexDirection: 'row', gap: SPACE.sm, minWidth: SIZE.touch },
});
