import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { SIZE } from '@/constants/layout';

/** Room for the hint or the error beneath a field. */
const NOTE_HEIGHT = SIZE.touch;

/** Keeps the field that is being typed in above the keyboard, which iOS does for single lines only. */
export function useFieldInView(page: RefObject<ScrollView | null>): ScrollViewProps {
  const offset = useRef(0);
  const viewHeight = useRef(0);
  const contentHeight = useRef(0);

  function reveal(furthest = Infinity): void {
    const scroller = page.current?.getNativeScrollRef();
    if (!scroller) return;
    // This ignores how far the page is scrolled, and gives no answer for a field outside it.
    TextInput.State.currentlyFocusedInput()?.measureLayout(scroller, (_x, top, _width, height) => {
      const covered = top + height + NOTE_HEIGHT - offset.current - viewHeight.current;
      const step = Math.min(covered, furthest);
      if (step > 0) page.current?.scrollTo({ y: offset.current + step });
    });
  }

  if (Platform.OS !== 'ios') return {};
  return {
    onFocus: () => reveal(),
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewHeight.current = nativeEvent.layout.height;
      reveal();
    },
    // Only by the new line, since the cursor may be far from the end of a long text.
    onContentSizeChange(_, height) {
      reveal(height - contentHeight.current);
      contentHeight.current = height;
    },
  };
}
