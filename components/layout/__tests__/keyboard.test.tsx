import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useFollowingEnd } from '@/components/chat/useFollowingEnd';

import { useFieldInView } from '../useFieldInView';

const sized = (height: number) => ({ nativeEvent: { layout: { height } } }) as never;
const scrolled = (y: number) =>
  ({
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 700 },
    },
  }) as never;

test('a page scrolls to a field that the keyboard covers, and follows its new lines', () => {
  let fieldHeight = 100;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_: unknown, tell: (...box: number[]) => void) => tell(0, 500, 300, fieldHeight),
  } as never);
  const scrollTo = jest.fn();
  const ref = { current: { scrollTo, getNativeScrollRef: () => ({}) } as never };
  const page = renderHook(() => useFieldInView(ref)).result.current;

  page.onLayout!(sized(700));
  page.onContentSizeChange!(390, 900);
  expect(scrollTo).not.toHaveBeenCalled();
  page.onLayout!(sized(400));
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 244 });
  page.onScroll!(scrolled(100));
  fieldHeight += 20;
  page.onContentSizeChange!(390, 920);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 120 });
});

test('a thread stays at its end as the keyboard opens, unless the rider has scrolled back', () => {
  const scrollToEnd = jest.fn();
  const ref = { current: { getNativeScrollRef: () => ({ scrollToEnd }) } as never };
  const thread = renderHook(() => useFollowingEnd(ref, undefined)).result.current;

  thread.onScroll!(scrolled(1300));
  thread.onLayout!(sized(400));
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
  thread.onScroll!(scrolled(600));
  thread.onLayout!(sized(700));
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
