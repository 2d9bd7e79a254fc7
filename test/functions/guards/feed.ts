import { FEED_LIMITS } from '@/domain/feed/limits';
import { WORLD } from '@/domain/feed/timeline';

import { draft } from '../posting';
import type { Guards } from './guard';

export const FEED = {
  readFeed: {
    input: { timeline: WORLD, after: null },
    wrong: [{ timeline: { kind: 'all', of: 'ann' } }, { after: [1, 'a/b'] }],
  },
  publishPost: { input: draft(), wrong: [{ text: ' ' }, { audience: 'meetup' }] },
  editPost: {
    input: { id: 'post-1', text: 'Better', alts: [] },
    wrong: [{ text: 'a'.repeat(FEED_LIMITS.longestPost + 1) }],
  },
  deletePost: { input: { id: 'post-1' } },
  setLike: { input: { postId: 'post-1', liked: true }, wrong: [{ liked: 2 }] },
  addComment: {
    input: { id: 'comment-1', postId: 'post-1', parentId: null, text: `${'a'.repeat(496)}👍🏽` },
    wrong: [{ text: `${'a'.repeat(497)}👍🏽` }, { text: '\n' }],
  },
  deleteComment: { input: { id: 'comment-1', postId: 'post-1' } },
} satisfies Guards;
