import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useIsRoomy } from '@/lib/hooks/useTheme';

import type { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  readonly icon: Icon;
  readonly tone?: Tone;
  readonly title: string;
  readonly body: string;
  /** A control at the end of the row. */
  readonly children?: ReactNode;
}

/** An icon with a title and a sentence. */
export function Point({ icon, tone, title, body, children }: Props): ReactElement {
  const roomy = useIsRoomy();
  return (
    <View style={styles.row}>
      {(roomy || tone) && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words} aria-live="polite">
        <Text type="label">{title}</Text>
        <Text type="small" color="secondText">
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
