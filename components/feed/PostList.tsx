import type { ViewToken } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import type { SeenPost } from '@/domain/feed/post';
import { useIsOnScreen } from '@/lib/hooks/useIsOnScreen';

import { PostCard } from './PostCard';

interface Props extends Pick<PagedListProps<SeenPost>, 'paged' | 'header' | 'empty' | 'ref'> {
  readonly offersFollow?: boolean;
}

const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 60 };
const SCREENS_READ_AHEAD = 2;

const shapeOf = ({ media, track }: SeenPost): string => `${media[0]?.kind}/${track !== null}`;

export function PostList({ offersFollow, ...list }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const onScreen = useIsOnScreen();
  const [playingId, setPlayingId] = useState<string>();
  const pickVideo = ({ viewableItems }: { viewableItems: ViewToken<SeenPost>[] }): void =>
    setPlayingId(viewableItems.find(({ item }) => item?.media[0]?.kind === 'video')?.item.id);

  return (
    <PagedList
      {...list}
      failedTitle={t('loadFailed')}
      getItemType={shapeOf}
      viewabilityConfig={MOSTLY_VISIBLE}
      onViewableItemsChanged={pickVideo}
      onEndReachedThreshold={SCREENS_READ_AHEAD}
      renderRow={(post) => (
        <PostCard
          post={post}
          inView={onScreen && post.id === playingId}
          offersFollow={offersFollow}
        />
      )}
    />
  );
}
