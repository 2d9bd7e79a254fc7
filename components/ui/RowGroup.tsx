import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  readonly caption?: string;
  readonly children: ReactNode;
}

export function RowGroup({ caption, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption !== undefined && (
        <Text type="caption" color="secondText" role="heading" style={styles.caption}>
          {caption}
        </Text>
      )}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: SPACE.sm },
  caption: { marginStart: SPACE.lg },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginStart: SPACE.lg,
    backgroundColor: colors.hairline,
  },
}));
