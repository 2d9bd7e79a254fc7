import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Section } from './Section';

interface Props {
  readonly caption?: string;
  readonly children: ReactNode;
}

export function RowGroup({ caption, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Section caption={caption} style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginStart: SPACE.lg,
    backgroundColor: colors.hairline,
  },
}));
