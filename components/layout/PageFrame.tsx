import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { useColors } from '@/lib/hooks/useTheme';

import { Banners } from './Banners';

export interface PageProps {
  readonly top?: ReactNode;
  /** Stays in view, above the keyboard too. Without one, the content runs to the screen's edge. */
  readonly footer?: ReactNode;
  /** For pages made of cards. */
  readonly grouped?: boolean;
  readonly children: ReactNode;
}

export const gutterOf = (grouped: PageProps['grouped']): number => (grouped ? SPACE.lg : SPACE.xl);

/** A screen that keeps clear of the system bars and the keyboard, around content that scrolls itself. */
export function PageFrame({ top, footer, grouped, children }: PageProps): ReactElement {
  const colors = useColors();
  const edges = useEdges();
  const paddingHorizontal = gutterOf(grouped);
  const backgroundColor = grouped ? colors.grouped : colors.page;
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor, paddingTop: edges.top }]}
    >
      {top}
      <View style={[styles.banners, { paddingHorizontal }]}>
        <Banners />
      </View>
      <View style={styles.page}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingHorizontal, paddingBottom: edges.bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  banners: { gap: SPACE.xs },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
