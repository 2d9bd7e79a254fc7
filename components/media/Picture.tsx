import { Image, type ImageStyle } from 'expo-image';
import { type ReactElement, useState } from 'react';
import type { StyleProp } from 'react-native';

import { FADE_MS } from '@/constants/motion';
import { isBlurHash } from '@/domain/media/blur';
import type { Media } from '@/domain/media/media';
import { useOnline } from '@/lib/hooks/useOnline';
import { useSession } from '@/providers/contexts';

interface Props {
  readonly media: Media;
  readonly size?: 'card' | 'full';
  readonly style?: StyleProp<ImageStyle>;
  onError?(): void;
}

/** A photo, or a video's poster. It fills its frame, and a rougher copy shows while it loads. */
export function Picture({ media, size = 'card', style, onError }: Props): ReactElement {
  const { shelf } = useSession();
  const online = useOnline();
  const [failedUri, setFailedUri] = useState<string>();
  const card = { uri: shelf.uriOf(media.cardUrl) };
  const source = size === 'full' && media.kind === 'image' ? { uri: shelf.uriOf(media.url) } : card;
  const blur = isBlurHash(media.blur) ? { blurhash: media.blur } : null;
  return (
    <Image
      // One that failed is loaded anew, and again whenever the phone comes back online.
      key={String(failedUri === source.uri && online)}
      source={source}
      recyclingKey={source.uri}
      placeholder={source === card ? blur : card}
      placeholderContentFit="cover"
      cachePolicy={source === card ? 'memory-disk' : 'disk'}
      transition={FADE_MS}
      accessible={media.alt !== ''}
      accessibilityLabel={media.alt}
      draggable={false}
      style={style}
      onError={() => {
        setFailedUri(source.uri);
        if (failedUri === source.uri || !online) onError?.();
      }}
    />
  );
}
