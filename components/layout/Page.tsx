import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';

import { gutterOf, PageFrame, type PageProps } from './PageFrame';

/** A scrolling screen. */
export function Page({ children, ...frame }: PageProps): ReactElement {
  return (
    <PageFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutterOf(frame.grouped) }]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.xl, paddingVertical: SPACE.md },
});
