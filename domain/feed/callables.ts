import { z } from 'zod';

import { idSchema } from '../id';
import { mediaSchema } from '../media/media';
import { cursorSchema, type Page } from '../page';
import { type Comment, newCommentSchema } from './comment';
import { FEED_LIMITS } from './limits';
import { newPostSchema, type Post, postTextSchema, type SeenPost } from './post';
import { timelineSchema } from './timeline';

export const FEED_INPUTS = {
  readFeed: z.strictObject({ timeline: timelineSchema, after: cursorSchema }),
  publishPost: newPostSchema,
  /** `alts` describe the post's media, in their order. */
  editPost: z.strictObject({
    id: idSchema,
    text: postTextSchema,
    alts: z.array(mediaSchema.shape.alt).max(FEED_LIMITS.mostPhotos),
  }),
  deletePost: z.strictObject({ id: idSchema }),
  setLike: z.strictObject({ postId: idSchema, liked: z.boolean() }),
  addComment: newCommentSchema,
  deleteComment: z.strictObject({ id: idSchema, postId: idSchema }),
} as const;

export interface FeedOutputs {
  readFeed: Page<SeenPost>;
  /** Null if the post has been deleted or hidden since it was first sent. */
  publishPost: { post: Post | null };
  editPost: { post: Post };
  deletePost: null;
  setLike: Pick<Post, 'likeCount'>;
  addComment: Pick<Post, 'commentCount'> & { comment: Comment };
  /** Null where the caller can no longer read the post. */
  deleteComment: { commentCount: number | null };
}
