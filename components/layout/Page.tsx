import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';
import { useColors } from '@/lib/hooks/useTheme';

import { Banners } from './Banners';

interface Props {
  readonly top?: ReactNode;
  /** Stays in view, above the keyboard too. */
  readonly footer?: ReactNode;
  /** For pages made of cards. */
  readonly grouped?: boolean;
  readonly children: ReactNode;
}

/** A scrolling screen that keeps clear of the system bars and the keyboard. */
export function Page({ top, footer, grouped, children }: Props): ReactElement {
  const colors = useColors();
  const edges = useEdges();
  const gutter = grouped ? SPACE.lg : SPACE.xl;
  const backgroundColor = grouped ? colors.grouped : colors.page;
  return (
    // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor, paddingTop: edges.top }]}
    >
      {top}
      <View style={[styles.banners, { paddingHorizontal: gutter }]}>
        <Banners />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: edges.bottom }]}>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  banners: { gap: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.xl, paddingVertical: SPACE.md },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
