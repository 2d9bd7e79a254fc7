import { FEED_LIMITS } from '../limits';
import { findHandles, mentionedHandles } from '../mentions';

test.each([
  ['@ann', ['ann']],
  ['With @Ann, @bob_1 and (@ANN).', ['ann', 'bob_1']],
  ["@ann's ride\n@bob!", ['ann', 'bob']],
  ['ありがとう＠annさん', ['ann']],
  ['ann@example.com, josé@example.com', []],
  ['https://example.com/@ann', []],
  ['@ann@example.social', []],
  ['@José', []],
  [`@ab @${'a'.repeat(21)} @@ann`, []],
])('%j mentions %j', (text, handles) => {
  expect(mentionedHandles(text)).toEqual(handles);
});

test('a handle is found where it was written', () => {
  const text = '🛴 @Ann @bob';
  expect(findHandles(text).map(({ start, end }) => text.slice(start, end))).toEqual([
    '@Ann',
    '@bob',
  ]);
});

test('handles past the limit stay plain words', () => {
  const handles = Array.from({ length: FEED_LIMITS.mostMentions + 1 }, (_, at) => `rider${at}`);
  expect(mentionedHandles(`@${handles.join(' @')}`)).toEqual(handles.slice(0, -1));
});
