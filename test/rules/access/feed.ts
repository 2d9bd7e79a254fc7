import { post, postIdOf } from '../documents';
import { ONLOOKERS, OWNERS, type Rows } from './row';

export const FEED = {
  posts: {
    id: postIdOf,
    data: post,
    listedBy: ['authorId', 'audience', 'hidden'],
    allowed: { get: ['owner', ...ONLOOKERS] },
  },
  timelines: {
    id: (owner) => `home_${owner}_post-1`,
    data: (of) => ({ kind: 'home', of, postId: 'post-1', authorId: 'friend', createdAt: 1 }),
    listedBy: ['kind', 'of'],
    allowed: { list: OWNERS },
  },
  likes: {
    id: (owner) => `${owner}_post-1`,
    data: (userId) => ({ userId, postId: 'post-1', liked: true }),
    allowed: { list: OWNERS },
  },
  comments: {
    id: (owner) => `comment-of-${owner}`,
    data: (authorId) => ({ authorId, postId: postIdOf(authorId), text: 'Nice', removed: false }),
    listedBy: ['postId'],
    needs: (owner) => ({ [`posts/${postIdOf(owner)}`]: post(owner) }),
    allowed: { list: ['owner', ...ONLOOKERS] },
  },
} satisfies Rows;
