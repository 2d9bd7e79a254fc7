import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';

import { Button } from '@/components/ui/Button';
import { RADIUS, SHADOW, SPACE } from '@/constants/layout';
import type { SeenPost } from '@/domain/feed/post';
import type { Timeline } from '@/domain/feed/timeline';
import { ShownContext } from '@/lib/hooks/useIsOnScreen';
import { useHasNewer, useHoldStill } from '@/lib/hooks/useTimeline';

import { PostList } from './PostList';

interface Props extends Omit<ComponentProps<typeof PostList>, 'ref' | 'onReadOn'> {
  readonly timeline: Timeline;
}

const NO_LIST = { current: null };

/** A list of posts that offers newer ones, without moving what is being read. */
export function LiveFeed({ timeline, ...posts }: Props): ReactElement {
  const { t } = useTranslation('feed');
  const list = useRef<FlashListRef<SeenPost>>(null);
  const hasNewer = useHasNewer(timeline, posts.paged);
  const holdStill = useHoldStill(timeline);
  useScrollToTop(use(ShownContext) ? list : NO_LIST);

  function showNewer(): void {
    list.current?.scrollToTop({ animated: false });
    void posts.paged.refresh();
  }

  return (
    <>
      <PostList ref={list} onReadOn={holdStill} {...posts} />
      <View aria-live="polite" style={styles.offer}>
        {hasNewer && (
          <Button
            label={t('newPosts')}
            icon={ArrowUpIcon}
            size="small"
            style={styles.pill}
            onPress={showNewer}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { position: 'absolute', top: SPACE.sm, alignSelf: 'center' },
  pill: { borderRadius: RADIUS.pill, boxShadow: SHADOW.floating },
});
