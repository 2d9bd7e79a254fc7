import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useEdges } from '@/lib/hooks/useEdges';

import { gutterOf, PageFrame, type PageProps } from './PageFrame';
import { useFieldInView } from './useFieldInView';

/** A scrolling screen. */
export function Page({ children, ...frame }: PageProps): ReactElement {
  const page = useRef<ScrollView>(null);
  const fieldInView = useFieldInView(page);
  const { bottom } = useEdges();
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={page}
        {...fieldInView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: gutterOf(frame.grouped) },
          !frame.footer && { paddingBottom: bottom + SPACE.sm },
        ]}
      >
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.xl, paddingVertical: SPACE.md },
});
