import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useColors } from '@/lib/hooks/useTheme';

import { Text } from './Text';

interface Props {
  readonly title?: string;
  readonly body: string;
  /** Small buttons. */
  readonly children?: ReactNode;
}

/** Something the rider should know, in place on the screen. */
export function Callout({ title, body, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.callout}>
      <View style={styles.message} role="alert" aria-live="polite">
        <ExclamationTriangleIcon size={SIZE.icon} color={colors.warning} />
        <View style={styles.words}>
          {title !== undefined && <Text type="label">{title}</Text>}
          <Text type="small">{body}</Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  callout: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.warningWash },
  message: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.hair },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACE.sm,
  },
}));
