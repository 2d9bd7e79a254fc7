import type { Media } from '../../media/media';
import { NO_TIES } from '../../social/ties';
import { FEED_INPUTS } from '../callables';
import { FEED_LIMITS } from '../limits';
import { reachesHome, WORLD } from '../timeline';

const PHOTO: Media = { kind: 'image', url: 'a', cardUrl: 'b', w: 4, h: 3, blur: '', alt: '' };
const VIDEO: Media = { ...PHOTO, kind: 'video' };
const EMPTY = { id: 'post-1', text: '', media: [], track: null, audience: 'everyone' };

test('a comment is counted in UTF-16 units', () => {
  const accepts = (text: string) =>
    FEED_INPUTS.addComment.safeParse({ id: 'c', postId: 'p', parentId: null, text }).success;
  expect(accepts(`${'a'.repeat(496)}👍🏽`)).toBe(true);
  expect(accepts(`${'a'.repeat(497)}👍🏽`)).toBe(false);
  expect(accepts(' \n')).toBe(false);
});

test.each([
  ['the longest text', { text: 'a'.repeat(FEED_LIMITS.longestPost) }, true],
  ['a longer text', { text: 'a'.repeat(FEED_LIMITS.longestPost + 1) }, false],
  ['nothing visible', { text: ' \u200b' }, false],
  ['a ride alone', { track: { kind: 'ride', id: 'ride-1' } }, true],
  ['a line of its own', { track: { kind: 'ride', id: 'ride-1', line: ['??'] } }, false],
  ['the most photos', { media: Array(FEED_LIMITS.mostPhotos).fill(PHOTO) }, true],
  ['one photo more', { media: Array(FEED_LIMITS.mostPhotos + 1).fill(PHOTO) }, false],
  ['a video', { media: [VIDEO] }, true],
  ['a video and a photo', { media: [VIDEO, PHOTO] }, false],
  ['its own count of likes', { text: 'Hi', likeCount: 9 }, false],
])('a post with %s', (_, changes, accepted) => {
  expect(FEED_INPUTS.publishPost.safeParse({ ...EMPTY, ...changes }).success).toBe(accepted);
});

test.each([
  ['home_ann_post-1', true],
  ['-post', true],
  ['__name__', false],
  ['posts/post-1', false],
])('a cursor may name %s: %s', (name, accepted) => {
  const { success } = FEED_INPUTS.readFeed.safeParse({ timeline: WORLD, after: [1, name] });
  expect(success).toBe(accepted);
});

test('Following holds oneself, followed riders and clanmates who are not blocked', () => {
  const ties = { ...NO_TIES, following: ['bob'], clanmates: ['cy', 'dee'], blocking: ['dee'] };
  const authors = ['ann', 'bob', 'cy', 'dee', 'eve'];
  expect(authors.filter((id) => reachesHome(id, 'ann', ties))).toEqual(['ann', 'bob', 'cy']);
});
