import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACE } from '@/constants/layout';

import type { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  readonly icon: Icon;
  readonly tone?: Tone;
  readonly title: string;
  readonly body: string;
  /** What to do next. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, tone, title, body, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} large />
      <View style={styles.words}>
        <Text type="title" role="heading" centred>
          {title}
        </Text>
        <Text color="secondText" centred>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  words: { gap: SPACE.xs, alignSelf: 'stretch' },
});
