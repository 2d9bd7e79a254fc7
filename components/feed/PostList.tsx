import type { ViewToken } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, type PagedListProps } from '@/components/ui/PagedList';
import type { SeenPost } from '@/domain/feed/post';
import { useIsOnScreen } from '@/lib/hooks/useIsOnScreen';

import { PostCard } from './PostCard';

interface Props extends Pick<PagedListProps<SeenPost>, 'paged' | 'header' | 'empty' | 'ref'> {
  readonly offersFollow?: boolean;
  /** The rider has scrolled, and the first post is out of view. */
  onReadOn?(): void;
}

const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 60 };
const SCREENS_READ_AHEAD = 2;

const shapeOf = ({ media, track }: SeenPost): string => `${media[0]?.kind}/${track !== null}`;

export function PostList({ offersFollow, onReadOn, ...list }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const onScreen = useIsOnScreen();
  // Places, not posts: the list says nothing when a refresh puts other posts in the same places.
  const [inView, setInView] = useState<readonly number[]>([]);
  const playingId = inView
    .map((index) => list.paged.rows[index])
    .find((post) => post?.media[0]?.kind === 'video')?.id;

  function noteInView({ viewableItems }: { viewableItems: ViewToken<SeenPost>[] }): void {
    const places = viewableItems.flatMap(({ index }) => index ?? []);
    setInView(places);
    if (places.length > 0 && !places.includes(0)) onReadOn?.();
  }

  return (
    <PagedList
      {...list}
      failedTitle={t('loadFailed')}
      getItemType={shapeOf}
      viewabilityConfig={MOSTLY_VISIBLE}
      onViewableItemsChanged={noteInView}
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
