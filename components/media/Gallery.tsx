import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Media } from '@/domain/media/media';
import { themedStyles } from '@/lib/hooks/useTheme';

import { Carousel } from './Carousel';
import { Clip } from './Clip';

interface Props {
  readonly media: readonly Media[];
  /** A video may then play by itself. */
  readonly inView?: boolean;
}

const TALLEST = 4 / 5;
const WIDEST = 2;

/** A post's photos or video, as wide as its parent. Its height is known before anything loads. */
export function Gallery({ media, inView = false }: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  const [first] = media;
  if (!first) return null;

  const aspectRatio = Math.min(WIDEST, Math.max(TALLEST, first.w / first.h));
  const open = (index: number): void => navigation.navigate('Viewer', { media, index });
  return (
    <View
      style={[styles.frame, { aspectRatio }]}
      // A covered screen may report no width, which would lose the carousel's place.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {/* The keys keep a recycled card from inheriting another post's page or sound. */}
      {first.kind === 'video' ? (
        <Clip key={first.url} video={first} inView={inView} onOpen={() => open(0)} />
      ) : (
        <Carousel key={first.url} photos={media} width={width} onOpen={open} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.field },
}));
