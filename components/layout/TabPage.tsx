import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SIZE, SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { themedStyles } from '@/lib/hooks/useTheme';

import { OfflineBanner } from './OfflineBanner';

interface Props {
  readonly title: string;
  /** Icon buttons. */
  readonly actions?: ReactNode;
  /** Stays under the title, as a filter does. */
  readonly pinned?: ReactNode;
  /** A list, which runs on under the tab bar. */
  readonly children: ReactNode;
}

export function TabPage({ title, actions, pinned, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.page, { paddingTop: useEdges().top }]}>
      <View style={styles.head}>
        <View style={styles.top}>
          <Text
            type="display"
            role="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.grown}
          >
            {title}
          </Text>
          {actions}
        </View>
        <OfflineBanner />
        {pinned}
      </View>
      <View style={styles.grown}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.grouped },
  head: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: SIZE.header },
  grown: { flex: 1 },
}));
