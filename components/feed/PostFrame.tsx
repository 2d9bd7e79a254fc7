import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gallery } from '@/components/media/Gallery';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/layout';
import type { Media } from '@/domain/media/media';

interface Props {
  readonly head: ReactNode;
  readonly words: ReactNode;
  readonly media: readonly Media[];
  readonly inView?: boolean;
  readonly children: ReactNode;
}

/** The layout that a post has before and after it is sent. */
export function PostFrame({ head, words, media, inView, children }: Props): ReactElement {
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.head}>{head}</View>
      {words}
      {media.length > 0 && (
        <View style={styles.edgeToEdge}>
          <Gallery media={media} inView={inView} />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, marginBottom: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.sm },
  edgeToEdge: { marginHorizontal: -SPACE.lg },
});
