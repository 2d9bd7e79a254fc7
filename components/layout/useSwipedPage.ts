import { useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { useDirection } from '@/lib/hooks/useLanguage';

/** Which page a sideways scroll view shows, counted in the order of reading. */
export function useSwipedPage(
  count: number,
  width: number,
): [page: number, onScroll: ScrollViewProps['onScroll']] {
  const [page, setPage] = useState(0);
  // Android measures a scroll from the left edge, also where the first page is on the right.
  const countsBackwards = useDirection() === 'rtl' && Platform.OS === 'android';
  return [
    page,
    ({ nativeEvent }) => {
      const last = count - 1;
      const passed = Math.min(last, Math.round(Math.abs(nativeEvent.contentOffset.x) / width));
      setPage(countsBackwards ? last - passed : passed);
    },
  ];
}
