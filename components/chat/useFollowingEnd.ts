import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SIZE } from '@/constants/layout';

type List<Row> = RefObject<FlashListRef<Row> | null>;

// The list's own `scrollToEnd` throws if the screen closes before its timer fires.
function scrollToEnd<Row>(list: List<Row>): void {
  list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
}

/**
 * Keeps a thread at its end while rows grow or the keyboard takes room; the list itself follows
 * only new rows. Scrolling back lets go, and `justWritten` takes hold again.
 */
export function useFollowingEnd<Row>(
  list: List<Row>,
  justWritten: string | undefined,
): Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'> {
  const following = useRef(true);
  const lastOffset = useRef(0);

  useEffect(() => {
    if (!justWritten) return;
    following.current = true;
    scrollToEnd(list);
  }, [justWritten, list]);

  const follow = (): void => void (following.current && scrollToEnd(list));
  return {
    onContentSizeChange: follow,
    onLayout: follow,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (below < SIZE.touch) following.current = true;
      else if (contentOffset.y < lastOffset.current) following.current = false;
      lastOffset.current = contentOffset.y;
    },
  };
}
